import type { Day, DayRange } from '@insights/domain/calendar';
import { toDecimal, type Money } from '@insights/domain/money';
import type { trendSchema } from '@insights/domain/schemas/reports';
import { buildTrend, type Trend, type TrendDay } from '@insights/domain/trend-series';
import { sql } from 'kysely';
import type * as z from 'zod';
import type { CompanyFacts } from '../access/gate';
import { categoriesOf } from '../companies/categories';
import { prepared, type Arg } from '../database/prepared';
import type { Db, RecordRow } from '../database/tables';

const DAY_AS_JSON = sql<string>`'["' || date || '","' || status || '",' || sales || ']'`;

type DayAsJson = [date: Day, status: RecordRow['status'], salesBySlot: TrendDay['salesBySlot']];

// As one text, since the drivers take longer to hand over ninety rows than the database takes to find them.
const selectSales = prepared((db, arg: Arg<DayRange & { companyId: string }>) =>
  db
    .selectFrom('records')
    .select(sql<string | null>`string_agg(${DAY_AS_JSON}, ',')`.as('days'))
    .where('companyId', '=', arg('companyId'))
    .where('date', '>=', arg('from'))
    .where('date', '<=', arg('to')),
);

export async function readTrend(db: Db, company: CompanyFacts, range: DayRange): Promise<Trend> {
  const [found] = await selectSales(db, { companyId: company.id, ...range });
  const days = JSON.parse(`[${found?.days ?? ''}]`) as DayAsJson[];
  return buildTrend(
    range,
    categoriesOf(company).map(({ name, removed, slot }) => ({ category: name, removed, slot })),
    days.map(([date, status, salesBySlot]) => ({ date, closed: status === 'closed', salesBySlot })),
  );
}

const toDecimals = (values: (Money | null)[]): (number | null)[] =>
  values.map((value) => (value === null ? null : toDecimal(value)));

/** What encoding `trendSchema` gives, without its several checks on each of up to two thousand amounts. */
export function encodeTrend(trend: Trend): z.input<typeof trendSchema> {
  const series = trend.series.map((line) => ({ ...line, values: toDecimals(line.values) }));
  return { ...trend, total: toDecimals(trend.total), series };
}
