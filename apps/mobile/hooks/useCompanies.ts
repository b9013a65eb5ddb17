import {
  companyListSchema,
  companySchema,
  type Company,
  type CompanyChange,
  type CompanyList,
  type NewCompany,
} from '@insights/domain/schemas/companies';
import { useQuery, useQueryClient, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { ask, companyPath } from '@/lib/api';
import { companyKey } from '@/lib/query-cache';

export const COMPANIES_KEY = ['companies'];

/** Loading the list is also what accepts a waiting invite. */
export function useCompanies(): UseQueryResult<CompanyList> {
  return useQuery({ queryKey: COMPANIES_KEY, queryFn: () => ask(companyListSchema, { path: '/companies' }) });
}

export function cachedCompanies(client: QueryClient): Company[] {
  return client.getQueryData<CompanyList>(COMPANIES_KEY)?.items ?? [];
}

/** After a write or a pull: fetches anew what is on show of this company, and marks the rest for later. */
export async function refreshCompany(client: QueryClient, companyId: string): Promise<void> {
  await Promise.all([
    client.invalidateQueries({ queryKey: companyKey(companyId) }),
    client.invalidateQueries({ queryKey: COMPANIES_KEY }),
  ]);
}

export function useRefreshCompany(companyId: string): () => Promise<void> {
  const client = useQueryClient();
  return () => refreshCompany(client, companyId);
}

interface CompanyWrites {
  create: (company: NewCompany) => Promise<Company>;
  change: (companyId: string, change: CompanyChange) => Promise<Company>;
}

export function useCompanyWrites(): CompanyWrites {
  const client = useQueryClient();
  const remember = (company: Company): Company => {
    client.setQueryData<CompanyList>(
      COMPANIES_KEY,
      (list) => list && { ...list, items: [...list.items.filter(({ id }) => id !== company.id), company] },
    );
    void refreshCompany(client, company.id);
    return company;
  };
  return {
    create: (body) => ask(companySchema, { method: 'POST', path: '/companies', body }).then(remember),
    change: (companyId, body) =>
      ask(companySchema, { method: 'PATCH', path: companyPath(companyId), body }).then(remember),
  };
}
