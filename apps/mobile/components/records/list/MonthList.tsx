import type { Day, Month } from '@insights/domain/calendar';
import { useFocusEffect } from '@react-navigation/native';
import {
  startTransition,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import type { ScrollView } from 'react-native';
import { ADD_BUTTON_CLEARANCE } from '@/components/ui/AddButton';
import { Card } from '@/components/ui/Card';
import { View } from '@/components/ui/primitives';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StateMessage } from '@/components/ui/StateMessage';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useRefreshCompany } from '@/hooks/useCompanies';
import { useMonthDays } from '@/hooks/records/useDays';
import { useRefreshOnReturn } from '@/hooks/useRefreshOnReturn';
import { statusOf, type DayState } from '@/lib/draft-queue/day-state';
import { captionOnRow, salesOnRow, statusesOf } from '@/lib/records/month-view';
import { monthKey } from '@/lib/records/record-cache';
import { MonthCalendar } from '../MonthCalendar';
import { ReviewNotice } from '../ReviewNotice';
import { UnsentNotice } from '../UnsentNotice';
import { DayRow } from './DayRow';
import { MonthSummary } from './MonthSummary';
import { StatusFilter, type Filter } from './StatusFilter';

/** About a screenful. */
const FIRST_ROWS = 6;

interface RowsProps {
  days: DayState[];
  today: Day;
  onOpen: (date: Day) => void;
}

/** Keyed by place, so that another month refills the rows in place of building new ones. */
function Rows({ days, today, onOpen }: RowsProps): ReactNode {
  const { currency } = useActiveCompany();
  return days.map((day, place) => (
    <DayRow
      key={place}
      date={day.date}
      status={statusOf(day)}
      sales={salesOnRow(day)}
      caption={captionOnRow(day, currency)}
      isToday={day.date === today}
      onOpen={onOpen}
    />
  ));
}

/** Draws the first screenful at once, and the rest when the tab has been on show and there is time. */
function DayRows({ days, today, onOpen }: RowsProps): ReactNode {
  const later = useDeferredValue(days);
  const [wasShown, setWasShown] = useState(false);
  useFocusEffect(useCallback(() => startTransition(() => setWasShown(true)), []));
  return (
    <>
      <Rows days={days.slice(0, FIRST_ROWS)} today={today} onOpen={onOpen} />
      {wasShown && <Rows days={later.slice(FIRST_ROWS)} today={today} onOpen={onOpen} />}
    </>
  );
}

interface MonthListProps {
  month: Month;
  today: Day;
  asCalendar: boolean;
  onOpen: (date: Day) => void;
}

export function MonthList({ month, today, asCalendar, onOpen }: MonthListProps): ReactNode {
  const company = useActiveCompany();
  const { query, days } = useMonthDays(company.id, month);
  useRefreshOnReturn(monthKey(company.id, month));
  const [filter, setFilter] = useState<Filter>('all');
  const refresh = useRefreshCompany(company.id);
  const list = useRef<ScrollView>(null);
  useEffect(() => list.current?.scrollTo({ y: 0, animated: false }), [month]);

  const isKnown = query.data !== undefined;
  const statuses = useMemo(() => statusesOf(days, today, isKnown), [days, today, isKnown]);
  const rows = useMemo(
    () =>
      days.filter(({ date }) => statuses.has(date) && (filter === 'all' || statuses.get(date) === filter)).reverse(),
    [days, statuses, filter],
  );

  return (
    <ScrollBody ref={list} onRefresh={refresh}>
      <UnsentNotice />
      <ReviewNotice />
      <QueryView query={query}>{(records) => <MonthSummary records={records} currency={company.currency} />}</QueryView>
      {asCalendar && (
        <Card className="p-2">
          <MonthCalendar month={month} latest={today} value={today} statuses={statuses} onPick={onOpen} />
        </Card>
      )}
      {!asCalendar && statuses.size > 0 && (
        <>
          <StatusFilter statuses={statuses} value={filter} onChange={setFilter} />
          <DayRows days={rows} today={today} onOpen={onOpen} />
          {rows.length === 0 && (
            <StateMessage
              icon="filter-list"
              title="No such days in this month"
              action={{ label: 'Show all days', onPress: () => setFilter('all') }}
            />
          )}
        </>
      )}
      <View style={{ height: ADD_BUTTON_CLEARANCE }} className="-mt-7" />
    </ScrollBody>
  );
}
