import type { CompanyList } from '@insights/domain/schemas/companies';
import { useQueryClient } from '@tanstack/react-query';
import { companyPath, send } from '@/lib/api';
import { forgetCompany } from '@/store/access-news';
import { COMPANIES_KEY } from '../useCompanies';
import { useUser } from '../useUser';

export function useLeaveCompany(): (companyId: string) => Promise<void> {
  const client = useQueryClient();
  const user = useUser();
  return async (companyId) => {
    await send({ method: 'DELETE', path: companyPath(companyId, `/members/${user.id}`) });
    // A list that was asked for earlier would bring the company back.
    await client.cancelQueries({ queryKey: COMPANIES_KEY });
    forgetCompany(user.id, companyId);
    client.setQueryData<CompanyList>(
      COMPANIES_KEY,
      (list) => list && { ...list, items: list.items.filter(({ id }) => id !== companyId) },
    );
  };
}
