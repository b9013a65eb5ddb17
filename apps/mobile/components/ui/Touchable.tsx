import type { ReactNode } from 'react';
import { classes } from './classes';
import { Pressable } from './primitives';

export interface TouchableProps {
  /** What a screen reader says. */
  label: string;
  role?: 'button' | 'checkbox' | 'radio' | 'tab';
  'aria-busy'?: boolean;
  'aria-checked'?: boolean;
  'aria-selected'?: boolean;
  disabled?: boolean;
  className?: string;
  testID?: string;
  onPress?: () => void;
  children?: ReactNode;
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
