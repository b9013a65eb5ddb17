import { TOTAL_LABELS, totalsOf, type Totals } from '@insights/domain/figures';
import type { Money } from '@insights/domain/money';
import type { DecimalMark } from '@insights/domain/money-parse';
import { useFormikContext } from 'formik';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Amount } from '@/components/ui/Amount';
import { Text } from '@/components/ui/Text';
import { figuresIn, firstUnreadable } from '@/lib/records/day-form';
import type { DayForm } from '@/lib/draft-queue/formats';

const TOTALS: (keyof Totals)[] = ['grossSales', 'netRevenue', 'ebitda', 'profitBeforeTax'];

/** The strip shares the screen with the keyboard, so it grows less than other text. */
const LARGEST_SCALE = 1.3;

interface TotalProps {
  label: string;
  amount: Money | undefined;
  currency: string;
}

const Total = memo(function Total({ label, amount, currency }: TotalProps): ReactNode {
  return (
    <View accessible testID={`total ${label}`} className="grow">
      <Text variant="caption" maxFontSizeMultiplier={LARGEST_SCALE} className="text-ink">
        {label}
      </Text>
      {amount === undefined ? (
        <Text variant="label">–</Text>
      ) : (
        <Amount
          variant="label"
          maxFontSizeMultiplier={LARGEST_SCALE}
          className="font-bold"
          amount={amount}
          currency={currency}
        />
      )}
    </View>
  );
});

/** Blank while an amount cannot be read, since a total without it would be wrong. */
export function LiveTotals({ currency, mark }: { currency: string; mark: DecimalMark }): ReactNode {
  const { values } = useFormikContext<DayForm>();
  const totals = firstUnreadable(values, mark) === undefined ? totalsOf(figuresIn(values, mark)) : undefined;
  return (
    <View className="flex-row flex-wrap  gap-x-2 gap-y-1 rounded-xl bg-quiet px-3 py-2">
      {TOTALS.map((total) => (
        <Total key={total} label={TOTAL_LABELS[total]} amount={totals?.[total]} currency={currency} />
      ))}
    </View>
  );
}
