import { stack } from '@insights/domain/trend-lines';
import type { CategorySales, TrendPeriod } from '@insights/domain/trend-period';
import { spokenDay, spokenSummary } from '@insights/domain/trend-wording';
import { useCallback, useMemo, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { ColumnCursor, type CursorPoint } from '@/components/charts/ColumnCursor';
import { columnAt, frameOf, highestOf } from '@/components/charts/frame';
import { TouchLayer } from '@/components/charts/TouchLayer';
import { useChartWidth } from '@/components/charts/useChartWidth';
import { Card } from '@/components/ui/Card';
import { useAfterFirstFrame } from '@/hooks/useAfterFirstFrame';
import { useColours } from '@/hooks/useColours';
import type { Choose } from '@/hooks/trends/useTrendChoice';
import type { LineKey, TrendChoice } from '@/store/trend-choices';
import { CategoryLegend } from './CategoryLegend';
import { DaySlider } from './DaySlider';
import { drawingOf, marksOf, type Marks } from './drawing';
import { GuideLegend } from './GuideLegend';
import { LegendContext } from './legend-context';
import { DayReadout, PeriodReadout } from './Readout';
import { TrendPlot } from './TrendPlot';
import { useDayCursor } from './useDayCursor';

function highestMark({ bars, lines }: Marks): number {
  const stackTops = (stack(bars.map(({ values }) => values)).at(-1) ?? []).map((segment) => segment && segment[1]);
  return highestOf([stackTops, ...lines.map(({ values }) => values)]);
}

function pointsOn({ lines }: Marks, day: number): CursorPoint[] {
  return lines.flatMap(({ values, stroke }) => {
    const amount = values[day] ?? null;
    return amount === null ? [] : { amount, stroke };
  });
}

interface TrendChartProps {
  period: TrendPeriod;
  only: CategorySales | undefined;
  choice: TrendChoice;
  currency: string;
  choose: Choose;
}

/** Every figure sits above the drawing, where no finger covers it. */
export function TrendChart({
  period,
  only,
  choice: { bars, hiddenLines },
  currency,
  choose,
}: TrendChartProps): ReactNode {
  const colours = useColours();
  const width = useChartWidth();
  const isDrawn = useAfterFirstFrame();
  const { dates } = period;
  const { day, moveTo, clear, openRecord } = useDayCursor(dates);

  const drawing = useMemo(() => drawingOf(period, only, colours), [period, only, colours]);
  const marks = useMemo(() => marksOf(drawing, bars, hiddenLines), [drawing, bars, hiddenLines]);
  const frame = useMemo(
    () => frameOf(width, dates.length, highestMark(marks), currency),
    [width, dates, marks, currency],
  );
  const summary = useMemo(
    () => spokenSummary(drawing.period, drawing.subject, drawing.sales, currency),
    [drawing, currency],
  );
  const onToggle = useCallback(
    (key: LineKey) =>
      choose({
        hiddenLines: hiddenLines.includes(key) ? hiddenLines.filter((other) => other !== key) : [...hiddenLines, key],
      }),
    [choose, hiddenLines],
  );
  const onTouch = useLatestCallback((x: number) => moveTo(columnAt(frame, x)));

  const legend = { drawing, bars, hiddenLines, onToggle };
  const picked = day === null ? null : { day, words: spokenDay(period, drawing.categories, day, currency) };
  return (
    <Card className="py-1.5">
      {day === null ? (
        <PeriodReadout drawing={drawing} currency={currency} />
      ) : (
        <DayReadout
          {...{ drawing, day, currency }}
          withAverage={!hiddenLines.includes('average')}
          onOpen={openRecord}
          onClear={clear}
        />
      )}
      <LegendContext value={{ drawing, day, currency }}>
        <CategoryLegend {...legend} currency={currency} />
      </LegendContext>
      <DaySlider summary={summary} days={dates.length} picked={picked} onDay={moveTo}>
        <TrendPlot frame={frame} dates={dates} marks={marks} />
        {day !== null && (
          <ColumnCursor
            frame={frame}
            column={day}
            points={period.total.values[day] === null ? [] : pointsOn(marks, day)}
          />
        )}
        {isDrawn && <TouchLayer onTouch={onTouch} />}
      </DaySlider>
      <GuideLegend {...legend} />
    </Card>
  );
}
