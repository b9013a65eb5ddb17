import { eachDay, firstDayOf, monthRange, weekdayOf, type Day, type Month } from '@insights/domain/calendar';
import { dayLabel } from '@insights/domain/date-labels';
import type { ReactNode } from 'react';
import { classes } from '@/components/ui/classes';
import { Icon } from '@/components/ui/Icon';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import { TINTS } from '@/components/ui/tones';
import { Touchable } from '@/components/ui/Touchable';
import type { DayStatus } from '@/lib/draft-queue/day-state';
import { STATUSES } from './statuses';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

export interface MonthCalendarProps {
  month: Month;
  /** Later days are disabled. */
  latest: Day;
  /** The day with a ring around it. */
  value?: Day;
  statuses?: ReadonlyMap<Day, DayStatus>;
  onPick: (date: Day) => void;
}

function weeksOf(month: Month): (Day | undefined)[][] {
  const days = eachDay(monthRange(month));
  const blanks = weekdayOf(firstDayOf(month));
  return Array.from({ length: Math.ceil((blanks + days.length) / 7) }, (_, week) =>
    WEEKDAYS.map((_name, weekday) => days[week * 7 + weekday - blanks]),
  );
}

function DayCell({ date, latest, value, statuses, onPick }: MonthCalendarProps & { date: Day }): ReactNode {
  const status = statuses?.get(date);
  const mark = status && status !== 'missing' ? STATUSES[status] : undefined;
  const tint = mark && TINTS[mark.tone];
  return (
    <Touchable
      label={[dayLabel(date, 'long'), status && STATUSES[status].label].filter(Boolean).join(', ')}
      disabled={date > latest}
      onPress={() => onPick(date)}
      className="flex-1 p-0.5"
    >
      <View
        className={classes(
          'min-h-11 items-center justify-center rounded-xl border-2',
          tint?.ground,
          date === value ? 'border-brand-ink' : 'border-transparent',
        )}
      >
        <Text variant="label" maxFontSizeMultiplier={1.4} className={tint?.text}>
          {Number(date.slice(8))}
        </Text>
        {mark && <Icon name={mark.icon} size={13} colour={tint?.icon} />}
      </View>
    </Touchable>
  );
}

function Legend({ statuses }: { statuses: ReadonlyMap<Day, DayStatus> }): ReactNode {
  const used = [...new Set(statuses.values())].filter((status) => status !== 'missing');
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 gap-y-1 pt-2">
      {used.map((status) => (
        <View key={status} className="flex-row items-center gap-1">
          <Icon name={STATUSES[status].icon} size={13} colour={TINTS[STATUSES[status].tone].icon} />
          <Text variant="caption">{STATUSES[status].label}</Text>
        </View>
      ))}
    </View>
  );
}

export function MonthCalendar(calendar: MonthCalendarProps): ReactNode {
  return (
    <View>
      <View aria-hidden className="flex-row pb-1">
        {WEEKDAYS.map((name) => (
          <Text key={name} variant="caption" maxFontSizeMultiplier={1.2} className="flex-1 text-center">
            {name}
          </Text>
        ))}
      </View>
      {weeksOf(calendar.month).map((week, index) => (
        <View key={index} className="flex-row">
          {week.map((date, weekday) =>
            date ? <DayCell key={date} {...calendar} date={date} /> : <View key={weekday} className="flex-1 p-0.5" />,
          )}
        </View>
      ))}
      {calendar.statuses && <Legend statuses={calendar.statuses} />}
    </View>
  );
}
