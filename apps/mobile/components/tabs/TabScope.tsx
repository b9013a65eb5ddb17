import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { ActiveCompanyContext, useActiveCompany } from '@/hooks/useActiveCompany';

/**
 * Keeps hidden tabs out of the way of the one on show. At a change of company they catch up behind it, and a browser,
 * which stacks them all, neither lays them out nor paints them.
 */
export function TabScope({ children }: { children: ReactNode }): ReactNode {
  const focused = useIsFocused();
  const company = useActiveCompany();
  const caughtUp = useDeferredValue(company);
  return (
    <View className={focused ? 'flex-1 web:[contain:strict]' : 'flex-1 web:[content-visibility:hidden]'}>
      <ActiveCompanyContext value={focused ? company : caughtUp}>{children}</ActiveCompanyContext>
    </View>
  );
}
