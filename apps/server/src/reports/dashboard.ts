import { countDays, firstDayOf, monthOf, type Day, type DayRange, type Month } from '@insights/domain/calendar';
import { AMOUNT_FIELDS, mapAmounts, totalsFrom, type AmountField, type Totals } from '@insights/domain/figures';
import { financialYearLabel, financialYearOf } from '@insights/domain/financial-year';
import { kpiWindows, lastYearWindow, type Kpi } from '@insights/domain/kpis';
import { sum, type Money } from '@insights/domain/money';
import type { Dashboard } from '@insights/domain/schemas/reports';
import { sql } from 'kysely';
import type { CompanyFacts } from '../access/gate';
import { prepared, type Arg } from '../database/prepared';
import type { Db } from '../database/tables';

interface Period {
  range: DayRange;
  closedDays: number;
  totals: Partial<Totals>;
}

interface Periods {
  year: Period;
  month: Period;
  latestClosed: Day | null;
}

interface YearToDate extends DayRange {
  companyId: string;
  firstMonth: Month;
  lastMonth: Month;
  lastMonthFrom: Day;
}

const SUMS = (['grossSales', ...AMOUNT_FIELDS] as const).map((field) =>
  sql<Money>`coalesce(sum(${sql.ref(field)}), 0)`.as(field),
);

// One statement for the whole months and the days after them, so that the two always agree.
const sumYearToDate = prepared((db, arg: Arg<YearToDate>) => {
  const wholeMonths = db
    .selectFrom('monthTotals')
    .select([sql.lit(0).as('isLastMonth'), sql<number>`coalesce(sum("closedDays"), 0)`.as('closedDays'), ...SUMS])
    .where('companyId', '=', arg('companyId'))
    .where('month', '>=', arg('firstMonth'))
    .where('month', '<', arg('lastMonth'));
  const closedDays = db
    .selectFrom('records')
    .where('companyId', '=', arg('companyId'))
    .where('date', '<=', arg('to'))
    .where('status', '=', 'closed');
  const latestClosed = closedDays
    .select('date')
    .where('date', '>=', arg('from'))
    .orderBy('date', 'desc')
    .limit(sql.lit(1));
  return closedDays
    .select([sql.lit<number>(1).as('isLastMonth'), db.fn.countAll<number>().as('closedDays'), ...SUMS])
    .select(latestClosed.as('latestClosed'))
    .where('date', '>=', arg('lastMonthFrom'))
    .unionAll(wholeMonths.select(sql.lit(null).as('latestClosed')));
});

/** `year` starts on a month's first day, and `month` is its last month. */
async function readPeriods(db: Db, companyId: string, year: DayRange, month: DayRange): Promise<Periods> {
  const lastMonth = monthOf(year.to);
  const months = { firstMonth: monthOf(year.from), lastMonth, lastMonthFrom: firstDayOf(lastMonth) };
  const parts = await sumYearToDate(db, { companyId, ...year, ...months });
  const yearSum = (field: 'closedDays' | 'grossSales' | AmountField): number => sum(parts.map((part) => part[field]));
  const last = parts.find(({ isLastMonth }) => isLastMonth);
  return {
    year: {
      range: year,
      closedDays: yearSum('closedDays'),
      totals: totalsFrom(yearSum('grossSales'), mapAmounts(yearSum)),
    },
    month: { range: month, closedDays: last?.closedDays ?? 0, totals: { grossSales: last?.grossSales } },
    latestClosed: last?.latestClosed ?? null,
  };
}

function kpiOf(total: keyof Totals, period: Period, yearBefore: Period | undefined): Kpi {
  const earlier = period.closedDays > 0 ? yearBefore : undefined;
  return {
    value: period.totals[total] ?? 0,
    range: period.range,
    closedDays: period.closedDays,
    previous: earlier?.closedDays ? (earlier.totals[total] ?? 0) : null,
    previousRange: earlier?.range ?? null,
    previousClosedDays: earlier?.closedDays ?? 0,
  };
}

export async function readDashboard(db: Db, { id, fyStartMonth }: CompanyFacts, today: Day): Promise<Dashboard> {
  const windows = kpiWindows(today, fyStartMonth);
  const { year, month, latestClosed } = await readPeriods(db, id, windows.year, windows.month);
  const lastYear = latestClosed
    ? await readPeriods(db, id, lastYearWindow(year.range, latestClosed), lastYearWindow(month.range, latestClosed))
    : undefined;
  return {
    today,
    financialYear: financialYearLabel(financialYearOf(today, fyStartMonth), fyStartMonth),
    daysNotClosed: countDays(month.range) - month.closedDays,
    netRevenue: kpiOf('netRevenue', year, lastYear?.year),
    ebitda: kpiOf('ebitda', year, lastYear?.year),
    profitBeforeTax: kpiOf('profitBeforeTax', year, lastYear?.year),
    mtdSales: kpiOf('grossSales', month, lastYear?.month),
    ytdSales: kpiOf('grossSales', year, lastYear?.year),
  };
}
