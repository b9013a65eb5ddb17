import { changeLabel } from '@insights/domain/change-label';
import type { Change } from '@insights/domain/kpis';
import type { ReactNode } from 'react';
import { TABULAR_FIGURES } from '@/components/ui/Amount';
import { classes } from '@/components/ui/classes';
import { Text, type TextProps } from '@/components/ui/Text';

const INKS = { up: 'text-good-ink', down: 'text-bad-ink', level: 'text-muted' };

interface ChangeTextProps extends Pick<TextProps, 'variant'> {
  change: Change;
  currency: string;
}

/** "Up 12%" in green or "Down 4%" in red. It can stand inside other text. */
export function ChangeText({ change, currency, variant = 'caption' }: ChangeTextProps): ReactNode {
  return (
    <Text variant={variant} className={classes('font-semibold', INKS[change.direction])} style={TABULAR_FIGURES}>
      {changeLabel(change, currency)}
    </Text>
  );
}
