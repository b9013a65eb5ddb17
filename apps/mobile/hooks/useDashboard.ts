import { dashboardSchema, type Dashboard } from '@insights/domain/schemas/reports';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { ask, companyPath } from '@/lib/api';
import { companyKey } from '@/lib/query-cache';

export function useDashboard(companyId: string): UseQueryResult<Dashboard> {
  return useQuery({
    queryKey: companyKey(companyId, 'dashboard'),
    queryFn: () => ask(dashboardSchema, { path: companyPath(companyId, '/dashboard') }),
  });
}
