import type { Money } from '@insights/domain/money';
import { formatMoney } from '@insights/domain/money-format';
import type { ReactNode } from 'react';
import type { TextStyle } from 'react-native';
import { classes } from './classes';
import { Text, type TextProps } from './Text';

export const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

interface AmountProps extends Omit<TextProps, 'children' | 'style'> {
  amount: Money;
  currency: string;
}

/** Always the exact figure, and red when it is negative. */
export function Amount({ amount, currency, variant = 'strong', className, ...props }: AmountProps): ReactNode {
  return (
    <Text
      variant={variant}
      className={classes(amount < 0 && 'text-bad-ink', className)}
      style={TABULAR_FIGURES}
      {...props}
    >
      {formatMoney(amount, currency)}
    </Text>
  );
}
