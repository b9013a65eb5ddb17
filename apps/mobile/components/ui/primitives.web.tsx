// The browser's own elements. React Native's imitations take several components each, at every redraw.
import type { CSSProperties, MouseEvent, ReactNode } from 'react';
import { classes } from './classes';
import type { TextProps } from './Text';
import type { TouchableProps } from './Touchable';

const LAID_OUT_AS_A_VIEW = 'relative z-0 flex min-h-0 min-w-0 shrink-0 touch-manipulation flex-col items-stretch';
const CUT_AFTER = { 1: 'max-w-full truncate', 2: 'max-w-full line-clamp-2' };

/** As on a phone, a tap leaves the focus and the keyboard where they are. */
function keepFocus(event: MouseEvent): void {
  event.preventDefault();
}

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

export function Text({ className, style, numberOfLines, role, testID, children, ...props }: TextProps): ReactNode {
  const lineHeight = style?.lineHeight && `${style.lineHeight}px`;
  return (
    <span
      dir="auto"
      role={role}
      aria-level={role === 'heading' ? 1 : undefined}
      aria-live={props['aria-live']}
      data-testid={testID}
      className={numberOfLines ? `${className} ${CUT_AFTER[numberOfLines]}` : className}
      style={style && ({ ...style, lineHeight } as CSSProperties)}
    >
      {children}
    </span>
  );
}
