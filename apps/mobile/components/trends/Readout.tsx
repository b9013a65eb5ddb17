import type { Day } from '@insights/domain/calendar';
import { dayLabel } from '@insights/domain/date-labels';
import { changeBetween } from '@insights/domain/kpis';
import { formatMoney } from '@insights/domain/money-format';
import { summarise } from '@insights/domain/trend-summary';
import { COMPARED_WITH, gapLabel, matchedDaysLabel } from '@insights/domain/trend-wording';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Headline } from '@/components/charts/Headline';
import { StrokeKey } from '@/components/charts/StrokeKey';
import { TABULAR_FIGURES } from '@/components/ui/Amount';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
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

function GuideAmount({ line, day, currency }: { line: DrawnLine; day: number; currency: string }): ReactNode {
  const amount = line.values[day] ?? null;
  if (amount === null) return null;
  const figure = formatMoney(amount, currency);
  return (
    <View accessible aria-label={`${line.label} ${figure}`} role="group" className="flex-row items-center gap-1">
      <StrokeKey {...line.stroke} />
      <Text variant="caption" style={TABULAR_FIGURES}>
        {figure}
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
  const { comparedDates, comparison } = drawing.period;
  const earlierDay = dayLabel(comparedDates[day] as Day, comparison === 'lastYear' ? 'weekdayFull' : 'weekday');
  return (
    <>
      {earlier === null ? (
        <Text variant="caption">No closed day to compare on {earlierDay}</Text>
      ) : (
        <Text variant="caption">
          <ChangeText change={changeBetween(earlier, amount)} currency={currency} /> against {earlierDay}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-x-3">
        <GuideAmount line={drawing.compared} day={day} currency={currency} />
        {withAverage && <GuideAmount line={drawing.average} day={day} currency={currency} />}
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
