import type { DayRange } from '@insights/domain/calendar';
import { toDecimal, type Money } from '@insights/domain/money';
import type { trendSchema } from '@insights/domain/schemas/reports';
import { buildTrend, type Trend } from '@insights/domain/trend-series';
import type * as z from 'zod';
import type { CompanyFacts } from '../access/gate';
import { categoriesOf } from '../companies/categories';
import { prepared, type Arg } from '../database/prepared';
import type { Db } from '../database/tables';
import { salesBySlotOf } from '../records/rows';
import { daysIn, type CompanyRange } from './day-ranges';

const selectSales = prepared((db, arg: Arg<CompanyRange>) =>
  daysIn(db, arg).select(['date', 'status', 'sales']).orderBy('date'),
);

export async function readTrend(db: Db, company: CompanyFacts, range: DayRange): Promise<Trend> {
  const rows = await selectSales(db, { companyId: company.id, ...range });
  return buildTrend(
    range,
    categoriesOf(company).map(({ name, removed, slot }) => ({ category: name, removed, slot })),
    rows.map((row) => ({ date: row.date, closed: row.status === 'closed', salesBySlot: salesBySlotOf(row) })),
  );
}

const toDecimals = (values: (Money | null)[]): (number | null)[] =>
  values.map((value) => (value === null ? null : toDecimal(value)));

/** What encoding `trendSchema` gives, without its several checks on each of up to two thousand amounts. */
export function encodeTrend(trend: Trend): z.input<typeof trendSchema> {
  const series = trend.series.map((line) => ({ ...line, values: toDecimals(line.values) }));
  return { ...trend, total: toDecimals(trend.total), series };
}
