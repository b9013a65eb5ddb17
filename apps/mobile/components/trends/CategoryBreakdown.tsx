import { changeLabel } from '@insights/domain/change-label';
import type { Money } from '@insights/domain/money';
import { formatMoney } from '@insights/domain/money-format';
import { lineOf } from '@insights/domain/trend-lines';
import { rankCategories, totalOf, type CategorySales, type TrendPeriod } from '@insights/domain/trend-period';
import { matchedChange } from '@insights/domain/trend-summary';
import { moverSentence, shareLabel } from '@insights/domain/trend-wording';
import { memo, type ReactNode } from 'react';
import { categoryColour } from '@/components/charts/strokes';
import { Amount, TABULAR_FIGURES } from '@/components/ui/Amount';
import { Card } from '@/components/ui/Card';
import { classes } from '@/components/ui/classes';
import { Icon } from '@/components/ui/Icon';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CategoryDot } from './CategoryDot';
import { ChangeText } from './ChangeText';

interface CategoryRowProps {
  category: CategorySales;
  whole: Money;
  isolated: boolean;
  currency: string;
  onIsolate: (slot: number | null) => void;
}

const CategoryRow = memo(function CategoryRow(props: CategoryRowProps): ReactNode {
  const { category, whole, isolated, currency, onIsolate } = props;
  const { label } = lineOf(category);
  const amount = totalOf(category.values);
  const share = shareLabel(amount, whole);
  const change = matchedChange(category);
  const words = [label, formatMoney(amount, currency), share, change && changeLabel(change, currency)];
  return (
    <Touchable
      label={[...words, isolated && 'shown alone'].filter(Boolean).join(', ')}
      testID={`category ${label}`}
      className="gap-1.5 border-t border-line px-4 py-3"
      onPress={() => onIsolate(isolated ? null : category.slot)}
    >
      <View className="flex-row items-center gap-2">
        <CategoryDot slot={category.slot} />
        <Text variant="label" className={classes('flex-1', isolated && 'font-bold text-brand-ink')}>
          {label}
        </Text>
        {isolated && <Icon name="check" size={18} colour="brandInk" />}
        <Amount amount={amount} currency={currency} variant="label" className="font-semibold" />
      </View>
      <View className="h-1.5 overflow-hidden rounded-full bg-quiet">
        <View
          className="h-1.5 rounded-full"
          style={{ width: `${whole && (amount / whole) * 100}%`, backgroundColor: categoryColour(category.slot) }}
        />
      </View>
      <View className="flex-row justify-between gap-3">
        <Text variant="caption" style={TABULAR_FIGURES}>
          {share && `${share} of sales`}
        </Text>
        {change && <ChangeText change={change} currency={currency} />}
      </View>
    </Touchable>
  );
});

interface CategoryBreakdownProps extends Pick<CategoryRowProps, 'currency' | 'onIsolate'> {
  period: TrendPeriod;
  slot: number | null;
}

/** Every category, largest first. A tap shows one alone, and a second tap shows all again. */
export const CategoryBreakdown = memo(function CategoryBreakdown(props: CategoryBreakdownProps): ReactNode {
  const { period, slot, currency, onIsolate } = props;
  const whole = totalOf(period.total.values);
  const sentence = moverSentence(period, currency);
  return (
    <Card className="p-0">
      <View className="gap-1 p-4">
        <Text variant="strong" role="heading">
          By category
        </Text>
        {sentence !== null && <Text variant="secondary">{sentence}</Text>}
      </View>
      {rankCategories(period.categories).map((category) => (
        <CategoryRow
          key={category.slot}
          isolated={category.slot === slot}
          {...{ category, whole, currency, onIsolate }}
        />
      ))}
    </Card>
  );
});
