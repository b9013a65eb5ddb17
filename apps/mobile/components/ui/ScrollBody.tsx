import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { useColours } from '@/hooks/useColours';
import { ScrollView, type ScrollViewProps } from './primitives';

/** For a list's `refreshControl`. It spins for a pull alone, not for a refresh in the background. */
export function usePullToRefresh(
  refresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colours = useColours();
  const [pulled, setPulled] = useState(false);
  // In a browser it does nothing but wrap the list in a second one.
  if (!refresh || Platform.OS === 'web') return undefined;
  const onRefresh = (): void => {
    setPulled(true);
    void refresh().finally(() => setPulled(false));
  };
  return (
    <RefreshControl refreshing={pulled} onRefresh={onRefresh} tintColor={colours.brandInk} colors={[colours.brand]} />
  );
}

/** A FlatList takes `LIST_SPACING` instead. */
export const BODY_SPACING = 'grow gap-3 p-4';

interface ScrollBodyProps extends Pick<ScrollViewProps, 'ref'> {
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function ScrollBody({ onRefresh, ...props }: ScrollBodyProps): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      refreshControl={usePullToRefresh(onRefresh)}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={BODY_SPACING}
      {...props}
    />
  );
}
