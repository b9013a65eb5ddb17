import type { ReactNode } from 'react';
import { classes } from './classes';
import { Icon, type IconName } from './Icon';
import { TINTS, type Tone } from './tones';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  tone?: Tone;
  /** Leaves out the round ground. */
  bare?: boolean;
}

export function IconButton({ icon, tone = 'brand', bare = false, className, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable
      className={classes('h-11 w-11 items-center justify-center rounded-full', !bare && TINTS[tone].ground, className)}
      {...props}
    >
      <Icon name={icon} size={bare ? 24 : 20} colour={TINTS[tone].icon} />
    </Touchable>
  );
}
