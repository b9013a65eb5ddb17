import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';
import { classes } from '@/components/ui/classes';
import { View } from '@/components/ui/primitives';
import { TabCompanyContext, useActiveCompany } from '@/hooks/useActiveCompany';

// The navigator switches pointer events off and on, which would restyle all that inherits them.
const TAB = 'flex-1 web:[&>*]:pointer-events-auto';

/**
 * Keeps hidden tabs out of the way of the one on show. At a change of company they catch up behind it, and a browser,
 * which stacks them all, neither lays them out nor paints them.
 */
export function TabScope({ children }: { children: ReactNode }): ReactNode {
  const focused = useIsFocused();
  const company = useActiveCompany();
  const caughtUp = useDeferredValue(company);
  return (
    <View className={classes(TAB, focused ? 'web:[contain:strict]' : 'web:[content-visibility:hidden]')}>
      <TabCompanyContext value={focused ? company : caughtUp}>{children}</TabCompanyContext>
    </View>
  );
}
