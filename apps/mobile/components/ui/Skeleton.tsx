import type { ReactNode } from 'react';
import { classes } from './classes';
import { View } from './primitives';

/** Grey blocks in the shape of what is loading; `className` sizes each. */
export function Skeleton({ count = 1, className }: { count?: number; className?: string }): ReactNode {
  return (
    <View role="progressbar" aria-label="Loading" className="gap-3">
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className={classes('h-20 rounded-2xl bg-line', className)} />
      ))}
    </View>
  );
}
