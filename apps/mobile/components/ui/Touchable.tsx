import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { classes } from './classes';

export interface TouchableProps extends PressableProps {
  /** What a screen reader says. */
  label: string;
}

/** Everything that can be tapped is built on this, so each has a label, a role and a pressed look. */
export function Touchable({ label, role = 'button', className, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      aria-label={label}
      role={role}
      className={classes('active:opacity-70', props.disabled && 'opacity-50', className)}
      {...props}
    />
  );
}
