import { dayLabel, rangeLabel } from '@insights/domain/date-labels';
import { rangeOf, type CategorySales, type Comparison, type TrendPeriod } from '@insights/domain/trend-period';
import { summarise } from '@insights/domain/trend-summary';
import { matchedDaysLabel } from '@insights/domain/trend-wording';
import { counted } from '@insights/domain/wording';
import { memo, type ReactNode } from 'react';
import { Amount } from '@/components/ui/Amount';
import { Card } from '@/components/ui/Card';
import { ChipRow, type Choice } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import type { Choose } from '@/hooks/trends/useTrendChoice';
import { ChangeText } from './ChangeText';
import { subjectOf } from './drawing';

const COMPARISON_CHOICES: Choice<Comparison>[] = [
  { value: 'previous', label: 'Previous period' },
  { value: 'lastYear', label: 'Last year' },
];

const NOTHING = <Text variant="secondary">–</Text>;

interface TrendSummaryProps {
  period: TrendPeriod;
  only: CategorySales | undefined;
  currency: string;
  choose: Choose;
}

export const TrendSummary = memo(function TrendSummary(props: TrendSummaryProps): ReactNode {
  const { period, only, currency, choose } = props;
  const { subject, sales } = subjectOf(period, only);
  const { total, closedDays, average, best, change } = summarise(sales, period.dates);
  const compared = rangeLabel(rangeOf(period.comparedDates));
  return (
    <Card className="overflow-hidden py-2">
      <ValueRow label={subject} caption={counted(closedDays, 'closed day')}>
        <Amount amount={total} currency={currency} />
      </ValueRow>
      <ValueRow divided label="Average a closed day">
        {average === null ? NOTHING : <Amount amount={average} currency={currency} />}
      </ValueRow>
      <ValueRow divided label="Best day" caption={best ? dayLabel(best.date, 'weekday') : undefined}>
        {best ? <Amount amount={best.amount} currency={currency} /> : NOTHING}
      </ValueRow>
      <ValueRow divided label="Change" caption={`Against ${compared}\n${matchedDaysLabel(change)}`}>
        {change ? <ChangeText variant="strong" change={change} currency={currency} /> : NOTHING}
      </ValueRow>
      <ChipRow
        label="Compare with"
        choices={COMPARISON_CHOICES}
        value={period.comparison}
        onChange={(comparison) => choose({ comparison })}
      />
    </Card>
  );
});
