import type { MouseEvent, ReactNode } from 'react';
import { classes } from './classes';
import type { TouchableProps } from './Touchable';

const LAID_OUT_AS_A_VIEW = 'relative z-0 flex min-h-0 min-w-0 shrink-0 touch-manipulation flex-col items-stretch';

/** As on a phone, a tap leaves the focus and the keyboard where they are. */
function keepFocus(event: MouseEvent): void {
  event.preventDefault();
}

/** The browser's own button. React Native's draws itself again at each hover, focus, press and release. */
export function Pressable({ className, testID, onPress, ...props }: Omit<TouchableProps, 'label'>): ReactNode {
  return (
    <button
      type="button"
      data-testid={testID}
      className={classes(LAID_OUT_AS_A_VIEW, className)}
      onMouseDown={keepFocus}
      onClick={onPress}
      {...props}
    />
  );
}
