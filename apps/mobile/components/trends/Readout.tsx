import { weekdayOf, type Day } from '@insights/domain/calendar';
import { dayLabel } from '@insights/domain/date-labels';
import { changeBetween } from '@insights/domain/kpis';
import { formatMoney } from '@insights/domain/money-format';
import { summarise } from '@insights/domain/trend-summary';
import { COMPARED_WITH, gapLabel, matchedDaysLabel } from '@insights/domain/trend-wording';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Headline } from '@/components/charts/Headline';
import { StrokeKey } from '@/components/charts/StrokeKey';
import { TABULAR_FIGURES } from '@/components/ui/Amount';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import { useCan } from '@/hooks/useActiveCompany';
import { ChangeText } from './ChangeText';
import type { Drawing, DrawnLine } from './drawing';

const CAPTION_HEIGHT = 16;
const LARGEST_TEXT_SCALE = 2;

interface LayoutProps {
  heading: ReactNode;
  headline: ReactNode;
  children: ReactNode;
}

/** One height for the period and for any day, so that the chart under it never moves. */
function Layout({ heading, headline, children }: LayoutProps): ReactNode {
  const scale = Math.min(useWindowDimensions().fontScale, LARGEST_TEXT_SCALE);
  // Larger text is taller, and also needs more lines.
  const notesHeight = CAPTION_HEIGHT * scale * Math.round(2 * scale * scale);
  return (
    <View testID="readout">
      <View className="flex-row items-center gap-2" style={{ height: 44 * scale }}>
        {heading}
      </View>
      <View className="-mt-1.5">{headline}</View>
      <View className="mt-0.5 gap-0.5" style={{ height: notesHeight + 2 }}>
        {children}
      </View>
    </View>
  );
}

interface ReadoutProps {
  drawing: Drawing;
  currency: string;
}

export function PeriodReadout({ drawing: { period, subject, sales }, currency }: ReadoutProps): ReactNode {
  const { total, closedDays, change } = summarise(sales, period.dates);
  return (
    <Layout
      heading={
        <>
          <Text variant="label" numberOfLines={2} className="flex-1">
            {subject}
          </Text>
          <Text variant="caption" className="shrink text-right">
            {closedDays} of {period.dates.length} days closed
          </Text>
        </>
      }
      headline={<Headline text={formatMoney(total, currency)} />}
    >
      {change && (
        <Text variant="caption">
          <ChangeText change={change} currency={currency} /> against {COMPARED_WITH[period.comparison]}
        </Text>
      )}
      <Text variant="caption">{matchedDaysLabel(change)}</Text>
    </Layout>
  );
}

interface DayActionsProps {
  hasRecord: boolean;
  onOpen: () => void;
  onClear: () => void;
}

const DayActions = memo(function DayActions({ hasRecord, onOpen, onClear }: DayActionsProps): ReactNode {
  const canEnter = useCan('editDrafts');
  return (
    <View className="-mr-3 shrink flex-row items-center">
      {(hasRecord || canEnter) && (
        <Button
          look="plain"
          size="small"
          label={hasRecord ? 'Open record' : 'Add record'}
          className="shrink px-1"
          onPress={onOpen}
        />
      )}
      <IconButton bare tone="neutral" icon="close" label="Show the whole period" onPress={onClear} />
    </View>
  );
});

/** Words about one of the guide lines, after its key. */
function GuideNote({ line, words }: { line: DrawnLine; words: string }): ReactNode {
  return (
    <View
      accessible
      aria-label={`${line.label}: ${words}`}
      role="group"
      className="max-w-full flex-row items-center gap-1"
    >
      <StrokeKey {...line.stroke} />
      <Text variant="caption" className="shrink" style={TABULAR_FIGURES}>
        {words}
      </Text>
    </View>
  );
}

interface DayReadoutProps extends ReadoutProps, Omit<DayActionsProps, 'hasRecord'> {
  day: number;
  withAverage: boolean;
}

function DayNotes({ drawing, day, currency, withAverage }: Omit<DayReadoutProps, 'onOpen' | 'onClear'>): ReactNode {
  const amount = drawing.sales.values[day] ?? null;
  if (amount === null) return <Text variant="caption">Only closed days are drawn and counted.</Text>;
  const earlier = drawing.sales.compared[day] ?? null;
  const average = withAverage ? (drawing.average.values[day] ?? null) : null;
  const { dates, comparedDates, comparison } = drawing.period;
  const earlierDate = comparedDates[day] as Day;
  const earlierDay = dayLabel(earlierDate, comparison === 'lastYear' ? 'weekdayFull' : 'weekday');
  // A change from a Saturday to a Monday would tell of the week, and not of the business.
  const sameWeekday = weekdayOf(earlierDate) === weekdayOf(dates[day] as Day);
  return (
    <>
      {earlier === null && <Text variant="caption">No closed day to compare on {earlierDay}</Text>}
      {earlier !== null && !sameWeekday && (
        <GuideNote line={drawing.compared} words={`${formatMoney(earlier, currency)} on ${earlierDay}`} />
      )}
      {earlier !== null && sameWeekday && (
        <Text variant="caption">
          <ChangeText change={changeBetween(earlier, amount)} currency={currency} /> against {earlierDay}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-x-3">
        {earlier !== null && sameWeekday && (
          <GuideNote line={drawing.compared} words={`Was ${formatMoney(earlier, currency)}`} />
        )}
        {average !== null && <GuideNote line={drawing.average} words={`Avg ${formatMoney(average, currency)}`} />}
      </View>
    </>
  );
}

export function DayReadout({ onOpen, onClear, ...notes }: DayReadoutProps): ReactNode {
  const { drawing, day, currency } = notes;
  const { period, sales } = drawing;
  const date = period.dates[day] as Day;
  const amount = sales.values[day] ?? null;
  return (
    <Layout
      heading={
        <>
          <Text variant="label" numberOfLines={2} className="flex-1">
            {dayLabel(date, 'weekday')}
          </Text>
          <DayActions hasRecord={amount !== null || period.draftDates.includes(date)} {...{ onOpen, onClear }} />
        </>
      }
      headline={
        <Headline
          muted={amount === null}
          text={amount === null ? gapLabel(period, day) : formatMoney(amount, currency)}
        />
      }
    >
      <DayNotes {...notes} />
    </Layout>
  );
}
