import { useState, type ReactNode } from 'react';
import { useColours } from '@/hooks/useColours';
import { classes } from './classes';
import { Icon, type IconName } from './Icon';
import { TextInput, View, type TextInputProps } from './primitives';
import { Text } from './Text';

export const FIELD_BOX = 'min-h-12 flex-row items-center gap-2 rounded-xl border border-field-line bg-card px-3';

const UNTOUCHABLE = { pointerEvents: 'none' } as const;

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  if (!message) return null;
  return (
    <Text variant="caption" role="alert" className="text-bad-ink">
      {message}
    </Text>
  );
}

export interface FieldFrameProps {
  label: string;
  /** Keeps the label for screen readers alone, where a heading already names the field. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  className?: string;
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hideLabel,
  error,
  hint,
  className,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactNode {
  return (
    <View className={classes('gap-1.5', className)}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      <FieldError message={error} />
      {!error && hint !== undefined && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

export interface FieldProps extends FieldFrameProps, TextInputProps {
  icon?: IconName;
  /** Text inside the box, before what is typed: a currency sign. */
  prefix?: string;
  /** Covers the box while it is not being typed in: an amount with its digits grouped. */
  atRest?: ReactNode;
}

export function Field({
  label,
  hideLabel,
  error,
  hint,
  className,
  icon,
  prefix,
  atRest,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactNode {
  const colours = useColours();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...{ label, hideLabel, error, hint, className }}>
      <View className={classes(FIELD_BOX, 'relative', focused && 'border-brand-ink', error && 'border-bad-ink')}>
        {icon && <Icon name={icon} />}
        {prefix !== undefined && <Text className="text-muted">{prefix}</Text>}
        <TextInput
          aria-label={label}
          placeholderTextColor={colours.muted}
          maxFontSizeMultiplier={2}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={classes(
            'min-w-0 flex-1 py-3 text-[16px] text-ink web:outline-none',
            input.multiline && 'min-h-20',
          )}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {!focused && atRest && (
          <View aria-hidden className="absolute inset-0 justify-center rounded-xl bg-card px-3" style={UNTOUCHABLE}>
            {atRest}
          </View>
        )}
      </View>
    </FieldFrame>
  );
}
