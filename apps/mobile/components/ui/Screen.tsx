import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header, type HeaderProps } from './Header';
import { View } from './primitives';

/** A header over a page. A pushed screen keeps clear of the home bar; on a tab, the tab bar does. */
export function Screen({ children, ...header }: HeaderProps & { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{ paddingBottom: header.leave ? bottom : 0 }}>
      <Header {...header} />
      <View className="relative flex-1">{children}</View>
    </View>
  );
}
