import { addMonths, monthOf, monthRange, type Day, type DayRange } from '@insights/domain/calendar';
import { financialYearLabel, financialYearOf, financialYearRange } from '@insights/domain/financial-year';
import type { Company } from '@insights/domain/schemas/companies';

export interface ExportPeriod {
  label: string;
  range: DayRange;
}

export function allRecords({ firstRecordDate }: Company, today: Day): ExportPeriod {
  return { label: 'All records', range: { from: firstRecordDate ?? today, to: today } };
}

/** The periods that an accountant asks for, leaving out those before the first record. */
export function exportPeriods(company: Company, today: Day): ExportPeriod[] {
  const { fyStartMonth } = company;
  const everything = allRecords(company, today);
  const thisYear = financialYearOf(today, fyStartMonth);
  const periods = [
    { label: 'This month', range: monthRange(monthOf(today)) },
    { label: 'Last month', range: monthRange(addMonths(monthOf(today), -1)) },
    ...[thisYear, thisYear - 1].map((year) => ({
      label: financialYearLabel(year, fyStartMonth),
      range: financialYearRange(year, fyStartMonth),
    })),
  ];
  return [
    everything,
    ...periods
      .filter(({ range }) => range.to >= everything.range.from)
      .map(({ label, range }) => ({ label, range: { ...range, to: range.to < today ? range.to : today } })),
  ];
}
