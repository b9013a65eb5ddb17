import type { ReactNode } from 'react';
import { classes } from './classes';
import { View, type ViewProps } from './primitives';
import { Touchable, type TouchableProps } from './Touchable';

// With a transform, a browser paints a card again only when it changes, and not when it is pushed down.
const SURFACE = 'rounded-2xl border border-line bg-card p-4 web:[transform:translate(0)]';

export function Card({ className, ...props }: ViewProps): ReactNode {
  return <View className={classes(SURFACE, className)} {...props} />;
}

export function TouchableCard({ className, ...props }: TouchableProps): ReactNode {
  return <Touchable className={classes(SURFACE, className)} {...props} />;
}
