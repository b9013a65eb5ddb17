import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { classes } from './classes';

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

export type TextProps = NativeTextProps & VariantProps<typeof textStyles>;

export function Text({ variant, className, ...props }: TextProps): ReactNode {
  return <NativeText maxFontSizeMultiplier={2} className={classes(textStyles({ variant }), className)} {...props} />;
}
