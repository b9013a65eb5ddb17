import type { ReactNode } from 'react';
import { View } from './primitives';

const GAP = 12;

function Separator(): ReactNode {
  return <View style={{ height: GAP }} />;
}

/**
 * Spaces a FlatList as `ScrollBody` does. It uses no `gap`: when the edge of a list's window falls between two rows,
 * the list loses its place and draws every row from the first.
 */
export const LIST_SPACING = {
  contentContainerStyle: { flexGrow: 1, padding: 16 },
  ItemSeparatorComponent: Separator,
  ListHeaderComponentStyle: { marginBottom: GAP },
  ListFooterComponentStyle: { marginTop: GAP },
};
