import type { MonthlyReport, ReportKind } from '@insights/domain/monthly-report';
import { monthlySchema } from '@insights/domain/schemas/reports';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { ask, companyPath } from '@/lib/api';
import { companyKey } from '@/lib/query-cache';

/** Without a year it is the current one, under a key that still finds it offline once the next has begun. */
export function useMonthlyReport(companyId: string, report: ReportKind, year?: number): UseQueryResult<MonthlyReport> {
  return useQuery({
    queryKey: companyKey(companyId, 'monthly', report, year ?? 'current'),
    queryFn: () => ask(monthlySchema, { path: companyPath(companyId, '/monthly'), params: { report, year } }),
  });
}
