import type { Day } from '@insights/domain/calendar';
import { dayLabel } from '@insights/domain/date-labels';
import { memo, type ReactNode } from 'react';
import { ChartFrame } from '@/components/charts/ChartFrame';
import type { Frame } from '@/components/charts/frame';
import { SeriesLine } from '@/components/charts/SeriesLine';
import { StackedBars } from '@/components/charts/StackedBars';
import { View } from '@/components/ui/primitives';
import type { Marks } from './drawing';

const A_WEEK = 7;
const WEEKDAY_LABELS = { width: 28, of: (date: Day): string => dayLabel(date, 'weekdayName').slice(0, 3) };
const DATE_LABELS = { width: 56, of: (date: Day): string => dayLabel(date, 'short') };

interface TrendPlotProps {
  frame: Frame;
  dates: readonly Day[];
  marks: Marks;
}

/** The drawing alone. It knows nothing of the cursor, so a drag never redraws it. */
export const TrendPlot = memo(function TrendPlot({ frame, dates, marks }: TrendPlotProps): ReactNode {
  const labels = dates.length > A_WEEK ? DATE_LABELS : WEEKDAY_LABELS;
  return (
    <View aria-hidden testID="plot" className="pointer-events-none">
      <ChartFrame frame={frame} labelWidth={labels.width} labelOf={(day) => labels.of(dates[day] as Day)}>
        <StackedBars frame={frame} layers={marks.bars} />
        {marks.lines.map(({ key, ...line }) => (
          <SeriesLine key={key} frame={frame} {...line} />
        ))}
      </ChartFrame>
    </View>
  );
});
