import type { Month } from '@insights/domain/calendar';
import { monthLabel } from '@insights/domain/date-labels';
import { listed } from '@insights/domain/wording';
import type { ReactNode } from 'react';
import { G } from 'react-native-svg';
import { VictoryBar } from 'victory-native';
import { ChartFrame } from '@/components/charts/ChartFrame';
import { frameOf, highestOf } from '@/components/charts/frame';
import { BarKey } from '@/components/charts/StrokeKey';
import { useChartWidth } from '@/components/charts/useChartWidth';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import { useColours } from '@/hooks/useColours';
import type { YearSeries } from './year-series';

/** Of a month's column. */
const BARS_SHARE = 0.72;
const MONTH_LABEL_WIDTH = 23.5;

interface MonthlyChartProps {
  subject: string;
  months: readonly Month[];
  /** From left to right within a month. */
  series: readonly YearSeries[];
  currency: string;
}

/** The previous year's bars are outlines, so the two years differ by more than colour. */
export function MonthlyChart({ subject, months, series, currency }: MonthlyChartProps): ReactNode {
  const { brand, muted, quiet } = useColours();
  const frame = frameOf(useChartWidth(), months.length, highestOf(series.map(({ values }) => values)), currency);
  const share = BARS_SHARE / series.length;
  const years = listed(series.map(({ label }) => label));
  return (
    <View accessible role="img" aria-label={`${subject} by month for ${years}. The table below has the amounts.`}>
      <View className="flex-row flex-wrap gap-x-4 py-2">
        {series.map(({ label, isPrevious }) => (
          <View key={label} className="flex-row items-center gap-1">
            <BarKey colour={isPrevious ? muted : brand} hollow={isPrevious} />
            <Text variant="caption">{label}</Text>
          </View>
        ))}
      </View>
      <ChartFrame
        frame={frame}
        labelWidth={MONTH_LABEL_WIDTH}
        labelOf={(month) => monthLabel(months[month] as Month, 'short')}
      >
        {series.map(({ label, values, isPrevious }, place) => {
          const offset = (place + 0.5) * share - BARS_SHARE / 2;
          const data = values.flatMap((y, month) => (y === null ? [] : { x: month + offset, y }));
          return (
            <G key={label} testID={`bars ${label}`}>
              <VictoryBar
                {...frame.victory}
                data={data}
                barWidth={frame.columnWidth * share - 2}
                style={{
                  data: { fill: isPrevious ? quiet : brand, stroke: isPrevious ? muted : brand, strokeWidth: 1 },
                }}
              />
            </G>
          );
        })}
      </ChartFrame>
    </View>
  );
}
