import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, ScrollView, type RefreshControlProps } from 'react-native';
import { useColours } from '@/hooks/useColours';

/** For a list's `refreshControl`. It spins for a pull alone, not for a refresh in the background. */
export function usePullToRefresh(
  refresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colours = useColours();
  const [pulled, setPulled] = useState(false);
  if (!refresh) return undefined;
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

interface ScrollBodyProps {
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function ScrollBody({ onRefresh, children }: ScrollBodyProps): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      refreshControl={usePullToRefresh(onRefresh)}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={BODY_SPACING}
    >
      {children}
    </ScrollView>
  );
}
