import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactNode } from 'react';
import type { TextStyle } from 'react-native';
import { classes } from './classes';
import { Text as NativeText } from './primitives';

const textStyles = cva('text-ink', {
  variants: {
    variant: {
      figure: 'text-2xl font-bold',
      title: 'text-xl font-bold',
      section: 'text-lg font-semibold',
      strong: 'text-base font-semibold',
      body: 'text-base',
      label: 'text-sm font-medium',
      secondary: 'text-sm text-muted',
      caption: 'text-xs text-muted',
    },
  },
  defaultVariants: { variant: 'body' },
});

export interface TextProps extends VariantProps<typeof textStyles> {
  role?: 'heading' | 'alert' | 'status';
  'aria-live'?: 'polite';
  numberOfLines?: 1 | 2;
  selectable?: boolean;
  allowFontScaling?: boolean;
  maxFontSizeMultiplier?: number;
  className?: string;
  style?: TextStyle;
  testID?: string;
  children?: ReactNode;
}

export function Text({ variant, className, ...props }: TextProps): ReactNode {
  return <NativeText maxFontSizeMultiplier={2} className={classes(textStyles({ variant }), className)} {...props} />;
}
