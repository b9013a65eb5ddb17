// The browser's own elements. React Native's imitations take several components each, at every redraw.

import type { CSSProperties, MouseEvent, ReactNode } from 'react';
import { ScrollView as NativeScrollView, TextInput as NativeTextInput } from 'react-native';
import type { ScrollViewProps, TextInputProps, ViewProps } from './primitives';
import type { TextProps } from './Text';
import type { TouchableProps } from './Touchable';

/** As a flex box, a scroll view would lay all its content out twice at any change inside it. */
const LAID_OUT_ONCE = 'web:block web:[&>*]:min-h-full';
const CUT_AFTER = { 1: 'max-w-full truncate', 2: 'max-w-full line-clamp-2' };

/** React Native Web's way to give a component classes. */
function asStyle(className: string | undefined): object | undefined {
  return className === undefined ? undefined : { $$css: true, className };
}

export function ScrollView({ className = '', contentContainerClassName, ...props }: ScrollViewProps): ReactNode {
  return (
    <NativeScrollView
      style={asStyle(props.horizontal ? className : `${LAID_OUT_ONCE} ${className}`)}
      contentContainerStyle={asStyle(contentContainerClassName)}
      {...props}
    />
  );
}

export function TextInput({ className, style, ...props }: TextInputProps): ReactNode {
  return <NativeTextInput style={[asStyle(className), style]} {...props} />;
}

export function View({ className = '', testID, accessible, ...props }: ViewProps): ReactNode {
  return <div className={`view ${className}`} data-testid={testID} {...props} style={props.style as CSSProperties} />;
}

/** As on a phone, a tap leaves the focus and the keyboard where they are. */
function keepFocus(event: MouseEvent): void {
  event.preventDefault();
}

export function Pressable({ className, testID, onPress, ...props }: Omit<TouchableProps, 'label'>): ReactNode {
  return (
    <button
      type="button"
      data-testid={testID}
      className={`view touch-manipulation ${className}`}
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
