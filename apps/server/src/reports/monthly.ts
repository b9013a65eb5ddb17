import { monthOf, type Month } from '@insights/domain/calendar';
import { financialYearRange } from '@insights/domain/financial-year';
import {
  buildMonthlyReport,
  REPORT_FIELDS,
  type MonthlyReport,
  type ReportKind,
} from '@insights/domain/monthly-report';
import type { CompanyFacts } from '../access/gate';
import { prepared, type Arg } from '../database/prepared';
import type { Db } from '../database/tables';

const selectMonths = prepared((db, arg: Arg<{ companyId: string; from: Month; to: Month }>) =>
  db
    .selectFrom('monthTotals')
    .select(['month', ...Object.values(REPORT_FIELDS)])
    .where('companyId', '=', arg('companyId'))
    .where('month', '>=', arg('from'))
    .where('month', '<=', arg('to'))
    .where('closedDays', '>', 0),
);

export async function readMonthly(
  db: Db,
  { id, fyStartMonth }: CompanyFacts,
  report: ReportKind,
  year: number,
): Promise<MonthlyReport> {
  const from = monthOf(financialYearRange(year - 1, fyStartMonth).from);
  const to = monthOf(financialYearRange(year, fyStartMonth).to);
  const rows = await selectMonths(db, { companyId: id, from, to });
  return buildMonthlyReport(year, fyStartMonth, new Map(rows.map((row) => [row.month, row[REPORT_FIELDS[report]]])));
}
