import type { ReactNode } from 'react';
import { categoryColour } from '@/components/charts/strokes';
import { View } from '@/components/ui/primitives';

/** Its ring keeps it clear of a chosen chip's fill. */
export function CategoryDot({ slot }: { slot: number }): ReactNode {
  return <View className="h-3 w-3 rounded-full border border-card" style={{ backgroundColor: categoryColour(slot) }} />;
}
