import type { ReactNode } from 'react';
import { classes } from './classes';
import { View, type ViewProps } from './primitives';
import { Touchable, type TouchableProps } from './Touchable';

// Isolated, so that a browser paints again only the card that changed.
const SURFACE = 'rounded-2xl border border-line bg-card p-4 web:isolate';

export function Card({ className, ...props }: ViewProps): ReactNode {
  return <View className={classes(SURFACE, className)} {...props} />;
}

export function TouchableCard({ className, ...props }: TouchableProps): ReactNode {
  return <Touchable className={classes(SURFACE, className)} {...props} />;
}
