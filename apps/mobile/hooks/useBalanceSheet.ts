import { connectorSecretSchema, snapshotSchema, type Snapshot } from '@insights/domain/schemas/snapshots';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { ask, companyPath } from '@/lib/api';
import { ApiError } from '@/lib/api-error';
import { companyKey } from '@/lib/query-cache';
import { COMPANIES_KEY } from './useCompanies';
import { useRefreshOnReturn } from './useRefreshOnReturn';

function noneYet(error: unknown): null {
  if (error instanceof ApiError && error.detail.code === 'not_found') return null;
  throw error;
}

/** Null until the connector's first sync. */
export function useLatestSnapshot(companyId: string): UseQueryResult<Snapshot | null> {
  const queryKey = companyKey(companyId, 'snapshot');
  useRefreshOnReturn(queryKey);
  return useQuery({
    queryKey,
    queryFn: () => ask(snapshotSchema, { path: companyPath(companyId, '/snapshots/latest') }).catch(noneYet),
    // Snapshots arrive from another machine, so each return to the tab looks again.
    staleTime: 0,
  });
}

/** The secret lives only as long as the screen that asked for it, and never reaches the device's storage. */
export function useNewConnectorSecret(companyId: string): UseMutationResult<string, Error, void> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: async () =>
      (await ask(connectorSecretSchema, { method: 'POST', path: companyPath(companyId, '/connector-secret') })).secret,
    // A failure may be a lost reply, so the list is loaded anew either way.
    onSettled: () => void client.invalidateQueries({ queryKey: COMPANIES_KEY }),
    gcTime: 0,
  });
}
