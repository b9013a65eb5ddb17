import type { Month } from '@insights/domain/calendar';
import { financialYearRange } from '@insights/domain/financial-year';
import type { Money } from '@insights/domain/money';
import {
  buildMonthlyReport,
  REPORT_FIELDS,
  type MonthlyReport,
  type ReportKind,
} from '@insights/domain/monthly-report';
import { sql } from 'kysely';
import type { CompanyFacts } from '../access/gate';
import { prepared, type Arg } from '../database/prepared';
import type { Db } from '../database/tables';
import { closedDaysIn, type CompanyRange } from './day-ranges';

type SumByMonth = (db: Db, range: CompanyRange) => Promise<{ month: Month; total: Money }[]>;

function sumByMonth(report: ReportKind): SumByMonth {
  return prepared((db, arg: Arg<CompanyRange>) =>
    closedDaysIn(db, arg)
      .select(({ fn }) => [
        sql<Month>`substr(date, 1, 7)`.as('month'),
        fn.sum<Money>(REPORT_FIELDS[report]).as('total'),
      ])
      .groupBy('month'),
  );
}

const SUMS: Record<ReportKind, SumByMonth> = {
  operating: sumByMonth('operating'),
  cost: sumByMonth('cost'),
  consumption: sumByMonth('consumption'),
};

export async function readMonthly(
  db: Db,
  { id, fyStartMonth }: CompanyFacts,
  report: ReportKind,
  year: number,
): Promise<MonthlyReport> {
  const { from } = financialYearRange(year - 1, fyStartMonth);
  const { to } = financialYearRange(year, fyStartMonth);
  const months = await SUMS[report](db, { companyId: id, from, to });
  return buildMonthlyReport(year, fyStartMonth, new Map(months.map(({ month, total }) => [month, total])));
}
