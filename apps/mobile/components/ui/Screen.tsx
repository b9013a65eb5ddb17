import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header, type HeaderProps } from './Header';

/** A header over a page. A pushed screen keeps clear of the home bar; on a tab, the tab bar does. */
export function Screen({ children, ...header }: HeaderProps & { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{ paddingBottom: header.leave ? bottom : 0 }}>
      <Header {...header} />
      <View className="flex-1">{children}</View>
    </View>
  );
}
