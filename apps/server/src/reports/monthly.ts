import type { Month } from '@insights/domain/calendar';
import { financialYearRange } from '@insights/domain/financial-year';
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

const sumByMonth = prepared((db, arg: Arg<CompanyRange>) =>
  closedDaysIn(db, arg)
    .select(sql<Month>`substr(date, 1, 7)`.as('month'))
    .select(({ fn }) => Object.values(REPORT_FIELDS).map((field) => fn.sum<number>(field).as(field)))
    .groupBy('month'),
);

export async function readMonthly(
  db: Db,
  { id, fyStartMonth }: CompanyFacts,
  report: ReportKind,
  year: number,
): Promise<MonthlyReport> {
  const { from } = financialYearRange(year - 1, fyStartMonth);
  const { to } = financialYearRange(year, fyStartMonth);
  const months = await sumByMonth(db, { companyId: id, from, to });
  return buildMonthlyReport(year, fyStartMonth, new Map(months.map((row) => [row.month, row[REPORT_FIELDS[report]]])));
}
