import type { Company } from '@insights/domain/schemas/companies';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { companyPath, onContact, type Contact } from '@/lib/api';
import { companyKey } from '@/lib/query-cache';
import { noteCompanies } from '@/store/access-news';
import { cachedCompanies, COMPANIES_KEY } from '../useCompanies';
import { useUser } from '../useUser';

/** A refusal or another role reloads the list at once. Any other reply reloads it if it has aged. */
function checkAccess(client: QueryClient, { path, status, companyRole }: Contact): void {
  const known = cachedCompanies(client).find(({ id }) => path.startsWith(companyPath(id)));
  const changed = known && (status === 403 || (companyRole !== undefined && companyRole !== known.role));
  // A load that is already under way may predate the change, so this one replaces it.
  if (changed) void client.invalidateQueries({ queryKey: COMPANIES_KEY });
  else if (status >= 200 && status < 300)
    void client.refetchQueries({ queryKey: COMPANIES_KEY, stale: true }, { cancelRefetch: false });
}

function dropLostFigures(client: QueryClient, before: Company[], companies: Company[]): void {
  const roles = new Map<unknown, string>(companies.map(({ id, role }) => [id, role]));
  client.removeQueries({ queryKey: ['company'], predicate: ({ queryKey }) => !roles.has(queryKey[1]) });
  if (before.some(({ id }) => !roles.has(id))) void client.resetQueries({ queryKey: ['notifications'] });

  // The screens that the new role may not open have closed by now, so what they loaded is inactive.
  for (const { id } of before.filter(({ id, role }) => role !== roles.get(id)))
    client.removeQueries({ queryKey: companyKey(id), type: 'inactive' });
}

/** Follows changes of access: the user is told, and what they may no longer see leaves the phone. */
export function useAccessWatch(companies: Company[] | undefined): void {
  const client = useQueryClient();
  const userId = useUser().id;
  const before = useRef<Company[]>([]);

  useEffect(() => onContact((contact) => checkAccess(client, contact)), [client]);

  useEffect(() => {
    if (!companies) return;
    dropLostFigures(client, before.current, companies);
    noteCompanies(userId, companies);
    before.current = companies;
  }, [client, userId, companies]);
}
