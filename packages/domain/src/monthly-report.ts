import { addMonths, type Month } from './calendar';
import type { AmountField } from './figures';
import { financialYearMonths } from './financial-year';
import type { Money } from './money';

export const REPORT_KINDS = ['operating', 'cost', 'consumption'] as const;

export type ReportKind = (typeof REPORT_KINDS)[number];

export const REPORT_FIELDS = {
  operating: 'operatingExpense',
  cost: 'directCost',
  consumption: 'consumption',
} as const satisfies Record<ReportKind, AmountField>;

/** Twelve of each, in financial-year order. Null is a month with no closed record. */
export interface MonthlyReport {
  months: Month[];
  current: (Money | null)[];
  previous: (Money | null)[];
}

export function buildMonthlyReport(
  year: number,
  fyStartMonth: number,
  totals: ReadonlyMap<Month, Money>,
): MonthlyReport {
  const months = financialYearMonths(year, fyStartMonth);
  return {
    months,
    current: months.map((month) => totals.get(month) ?? null),
    previous: months.map((month) => totals.get(addMonths(month, -12)) ?? null),
  };
}
