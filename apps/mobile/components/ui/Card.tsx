import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { classes } from './classes';
import { Touchable, type TouchableProps } from './Touchable';

const SURFACE = 'rounded-2xl border border-line bg-card p-4';

export function Card({ className, ...props }: ViewProps): ReactNode {
  return <View className={classes(SURFACE, className)} {...props} />;
}

export function TouchableCard({ className, ...props }: TouchableProps): ReactNode {
  return <Touchable className={classes(SURFACE, className)} {...props} />;
}
