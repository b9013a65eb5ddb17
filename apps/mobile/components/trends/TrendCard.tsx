import { changeLabel } from '@insights/domain/change-label';
import { dayLabel } from '@insights/domain/date-labels';
import { formatMoney } from '@insights/domain/money-format';
import { stack } from '@insights/domain/trend-lines';
import { periodOf, rangeOf, type DailyAmounts, type TrendPeriod } from '@insights/domain/trend-period';
import { summarise } from '@insights/domain/trend-summary';
import { COMPARED_WITH } from '@insights/domain/trend-wording';
import { counted } from '@insights/domain/wording';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { barsPath, stubsPath } from '@/components/charts/bar-path';
import { highestOf } from '@/components/charts/frame';
import { Headline } from '@/components/charts/Headline';
import { useChartWidth } from '@/components/charts/useChartWidth';
import { usePreloadedCharts } from '@/components/charts/usePreloadedCharts';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { View } from '@/components/ui/primitives';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useColours } from '@/hooks/useColours';
import { useSalesHistory } from '@/hooks/trends/useSalesHistory';
import { useTrendChoice } from '@/hooks/trends/useTrendChoice';
import type { TrendChoice } from '@/store/trend-choices';
import { ChangeText } from './ChangeText';

const BARS_HEIGHT = 56;

/** Drawn with react-native-svg alone, so that the dashboard never waits for the chart and gesture libraries. */
function SmallBars({ amounts }: { amounts: DailyAmounts }): ReactNode {
  const { brand, line } = useColours();
  const width = useChartWidth();
  const columnWidth = width / amounts.length;
  const highest = highestOf([amounts]) || 1;
  const scale = {
    columnWidth,
    x: (column: number): number => (column + 0.5) * columnWidth,
    y: (amount: number): number => BARS_HEIGHT * (1 - amount / highest),
  };
  return (
    <Svg aria-hidden width={width} height={BARS_HEIGHT + 1}>
      <Path d={`M0 ${BARS_HEIGHT + 0.5}h${width}`} stroke={line} />
      <Path d={stubsPath(scale, amounts) + barsPath(scale, stack([amounts]).flat())} fill={brand} />
    </Svg>
  );
}

function Figures({ period, currency }: { period: TrendPeriod; currency: string }): ReactNode {
  const { total, closedDays, change } = summarise(period.total, period.dates);
  const { from, to } = rangeOf(period.dates);
  return (
    <>
      <View>
        <Headline text={formatMoney(total, currency)} />
        {change ? (
          <Text variant="caption">
            <ChangeText change={change} currency={currency} /> against {COMPARED_WITH[period.comparison]}, over{' '}
            {counted(change.days, 'day')}
          </Text>
        ) : (
          <Text variant="caption">{counted(closedDays, 'closed day')}</Text>
        )}
      </View>
      <SmallBars amounts={period.total.values} />
      <View className="-mt-1 flex-row justify-between">
        <Text variant="caption">{dayLabel(from, 'short')}</Text>
        <Text variant="caption">{dayLabel(to, 'short')}</Text>
      </View>
    </>
  );
}

function spoken(period: TrendPeriod, currency: string): string {
  const { total, change } = summarise(period.total, period.dates);
  const figure = `${formatMoney(total, currency)} in ${period.dates.length} days`;
  return change ? `${figure}, ${changeLabel(change, currency)}` : figure;
}

interface GlanceProps extends Pick<TrendChoice, 'span' | 'comparison'> {
  hidden: boolean;
}

function Glance({ hidden, span, comparison }: GlanceProps): ReactNode {
  const navigation = useNavigation();
  const { id, currency } = useActiveCompany();
  const { data: history, error } = useSalesHistory(id, span);
  const period = useMemo(() => history && periodOf(history, span, comparison), [history, span, comparison]);
  const shown = !hidden && period;
  return (
    <TouchableCard
      label={shown ? `Sales trends, ${spoken(shown, currency)}` : 'Sales trends'}
      testID="trend card"
      className="gap-2"
      onPress={() => navigation.navigate('Trends')}
    >
      <View className="flex-row items-center">
        <Text variant="strong" className="flex-1">
          Sales, {span} days
        </Text>
        <Text variant="label" className="text-brand-ink">
          See trends
        </Text>
        <Icon name="chevron-right" colour="brandInk" />
      </View>
      {hidden && <Headline text="••••" />}
      {shown && <Figures period={shown} currency={currency} />}
      {!hidden &&
        !period &&
        (error ? (
          <Text variant="secondary">Could not load this. Tap to try again.</Text>
        ) : (
          <Skeleton className="h-32" />
        ))}
    </TouchableCard>
  );
}

/** The dashboard's glance at the range that the user last chose. It also fills the cache that Trends opens from. */
export function TrendCard({ hidden }: { hidden: boolean }): ReactNode {
  const [choice] = useTrendChoice(useActiveCompany().id);
  usePreloadedCharts();
  const lagging = useDeferredValue(choice);
  // While Trends covers this card, the chart there is redrawn first.
  const { span, comparison } = useIsFocused() ? choice : lagging;
  return <Glance {...{ hidden, span, comparison }} />;
}
