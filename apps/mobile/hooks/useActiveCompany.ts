import { roleAllows, type Ability } from '@insights/domain/roles';
import type { Company } from '@insights/domain/schemas/companies';
import { createContext, use } from 'react';

export const ActiveCompanyContext = createContext<Company | null>(null);

/** A tab's company, which lags while the tab is hidden. React would redraw its readers at once if this were the same context. */
export const TabCompanyContext = createContext<Company | null>(null);

export function useActiveCompanyIfAny(): Company | null {
  return use(TabCompanyContext) ?? use(ActiveCompanyContext);
}

/** For screens behind `needs`, which shows them only while a company is active. */
export function useActiveCompany(): Company {
  const company = useActiveCompanyIfAny();
  if (!company) throw new Error('useActiveCompany needs an active company');
  return company;
}

/** Whether the user's role in the active company has this ability. */
export function useCan(ability: Ability): boolean {
  const company = useActiveCompanyIfAny();
  return company !== null && roleAllows(company.role, ability);
}
