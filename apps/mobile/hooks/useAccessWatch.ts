import type { Company } from '@insights/domain/schemas/companies';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { onContact } from '@/lib/api';
import { cachedCompanies, COMPANIES_KEY } from './useCompanies';

/** Follows changes of access: any reply that shows another role reloads the list, and a lost company's figures go. */
export function useAccessWatch(companies: Company[] | undefined): void {
  const client = useQueryClient();

  useEffect(
    () =>
      onContact(({ path, status, companyRole }) => {
        const known = cachedCompanies(client).find(({ id }) => path.startsWith(`/companies/${id}`));
        const changed = status === 403 || (companyRole !== undefined && companyRole !== known?.role);
        if (known && changed) void client.invalidateQueries({ queryKey: COMPANIES_KEY }, { cancelRefetch: false });
      }),
    [client],
  );

  useEffect(() => {
    if (!companies) return;
    client.removeQueries({
      queryKey: ['company'],
      predicate: ({ queryKey }) => !companies.some(({ id }) => id === queryKey[1]),
    });
  }, [client, companies]);
}
