import { countDays, type Day, type DayRange } from '@insights/domain/calendar';
import { AMOUNT_FIELDS, mapAmounts, totalsFrom, type Totals } from '@insights/domain/figures';
import { financialYearLabel, financialYearOf } from '@insights/domain/financial-year';
import { kpiWindows, lastYearWindow, type Kpi } from '@insights/domain/kpis';
import { exact } from '@insights/domain/money';
import type { Dashboard } from '@insights/domain/schemas/reports';
import type { CompanyFacts } from '../access/gate';
import { prepared, type Arg } from '../database/prepared';
import type { Db } from '../database/tables';
import { closedDaysIn, type CompanyRange } from './day-ranges';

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

// One statement for the year and its last month, so that the two always agree.
const sumClosedDays = prepared((db, arg: Arg<CompanyRange & { monthFrom: Day }>) =>
  closedDaysIn(db, arg).select(({ fn }) => [
    fn.countAll<number>().as('closedDays'),
    fn.max<Day | null>('date').as('latestClosed'),
    ...(['grossSales', ...AMOUNT_FIELDS] as const).map((field) => fn.sum<number | null>(field).as(field)),
    fn.countAll<number>().filterWhere('date', '>=', arg('monthFrom')).as('monthClosedDays'),
    fn.sum<number | null>('grossSales').filterWhere('date', '>=', arg('monthFrom')).as('monthSales'),
  ]),
);

async function readPeriods(db: Db, companyId: string, year: DayRange, month: DayRange): Promise<Periods> {
  const [sums] = await sumClosedDays(db, { companyId, ...year, monthFrom: month.from });
  const amounts = mapAmounts((field) => sums?.[field] ?? 0);
  return {
    year: { range: year, closedDays: sums?.closedDays ?? 0, totals: totalsFrom(exact(sums?.grossSales ?? 0), amounts) },
    month: { range: month, closedDays: sums?.monthClosedDays ?? 0, totals: { grossSales: sums?.monthSales ?? 0 } },
    latestClosed: sums?.latestClosed ?? null,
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
