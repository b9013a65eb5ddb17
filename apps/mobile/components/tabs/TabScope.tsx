import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';
import { ActiveCompanyContext, useActiveCompany } from '@/hooks/useActiveCompany';

/** At a change of company the tab on show is drawn first, and the others catch up behind it. */
export function TabScope({ children }: { children: ReactNode }): ReactNode {
  const company = useActiveCompany();
  const caughtUp = useDeferredValue(company);
  return <ActiveCompanyContext value={useIsFocused() ? company : caughtUp}>{children}</ActiveCompanyContext>;
}
