import { TOTAL_LABELS, totalsOf, type Totals } from '@insights/domain/figures';
import type { DecimalMark } from '@insights/domain/money-parse';
import { useFormikContext } from 'formik';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { Amount } from '@/components/ui/Amount';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import { figuresIn, firstUnreadable } from '@/lib/records/day-form';
import { toast } from '@/lib/toast';
import type { DayForm } from '@/lib/draft-queue/formats';

/** In pairs, so that a narrow phone wraps them two and two. */
const TOTALS = [
  ['grossSales', 'netRevenue'],
  ['ebitda', 'profitBeforeTax'],
] as const;

/** The strip shares the screen with the keyboard, so it grows less than other text. */
const LARGEST_SCALE = 1.3;

const TotalsContext = createContext<Totals | undefined>(undefined);

function Figure({ total, currency }: { total: keyof Totals; currency: string }): ReactNode {
  const amount = use(TotalsContext)?.[total];
  if (amount === undefined) return <Text variant="label">–</Text>;
  return (
    <Amount
      variant="label"
      maxFontSizeMultiplier={LARGEST_SCALE}
      className="font-bold"
      amount={amount}
      currency={currency}
    />
  );
}

/** A keystroke passes this by, and redraws the figures alone. */
function Strip({ currency }: { currency: string }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-1 rounded-xl bg-quiet px-3 py-2">
      {TOTALS.map((pair) => (
        <View key={pair[0]} className="max-w-full grow flex-row flex-wrap gap-x-2">
          {pair.map((total) => (
            <View key={total} accessible testID={`total ${TOTAL_LABELS[total]}`} className="grow">
              <Text variant="caption" maxFontSizeMultiplier={LARGEST_SCALE} className="text-ink">
                {TOTAL_LABELS[total]}
              </Text>
              <Figure total={total} currency={currency} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

/** Blank while an amount cannot be read, since a total without it would be wrong. */
export function LiveTotals({ currency, mark }: { currency: string; mark: DecimalMark }): ReactNode {
  const { values } = useFormikContext<DayForm>();
  const totals = firstUnreadable(values, mark) === undefined ? totalsOf(figuresIn(values, mark)) : undefined;
  // One left from the last screen would lie over the totals.
  useEffect(() => toast.clear(), []);
  return (
    <TotalsContext value={totals}>
      <Strip currency={currency} />
    </TotalsContext>
  );
}
