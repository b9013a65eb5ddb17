import type { Day, Month } from '@insights/domain/calendar';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { ADD_BUTTON_CLEARANCE } from '@/components/ui/AddButton';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { BODY_SPACING, usePullToRefresh } from '@/components/ui/ScrollBody';
import { StateMessage } from '@/components/ui/StateMessage';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useRefreshCompany } from '@/hooks/useCompanies';
import { useMonthDays } from '@/hooks/useDays';
import { statusOf, type DayState } from '@/lib/draft-queue/day-state';
import { captionOnRow, salesOnRow, statusesOf } from '@/lib/month-view';
import { MonthCalendar } from '../MonthCalendar';
import { ReviewNotice } from '../ReviewNotice';
import { UnsentNotice } from '../UnsentNotice';
import { DayRow } from './DayRow';
import { MonthSummary } from './MonthSummary';
import { StatusFilter, type Filter } from './StatusFilter';

/** About a screenful; the rest are drawn once these are on show. */
const FIRST_ROWS = 7;

interface MonthListProps {
  month: Month;
  today: Day;
  asCalendar: boolean;
  onOpen: (date: Day) => void;
}

export function MonthList({ month, today, asCalendar, onOpen }: MonthListProps): ReactNode {
  const company = useActiveCompany();
  // Coming back to the tab subscribes again, which reloads a month that has gone stale.
  const { query, days } = useMonthDays(company.id, month, { subscribed: useIsFocused() });
  const [filter, setFilter] = useState<Filter>('all');
  const refreshControl = usePullToRefresh(useRefreshCompany(company.id));
  const list = useRef<FlatList<DayState>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [month]);

  const statuses = statusesOf(days, today, query.data !== undefined);
  const rows = days.filter(({ date }) => statuses.has(date) && (filter === 'all' || statuses.get(date) === filter));

  const header = (
    <View className="gap-3">
      <UnsentNotice />
      <ReviewNotice />
      <QueryView query={query}>{(records) => <MonthSummary records={records} currency={company.currency} />}</QueryView>
      {asCalendar ? (
        <Card className="p-2">
          <MonthCalendar month={month} latest={today} value={today} statuses={statuses} onPick={onOpen} />
        </Card>
      ) : (
        statuses.size > 0 && <StatusFilter statuses={[...statuses.values()]} value={filter} onChange={setFilter} />
      )}
    </View>
  );
  const empty = !asCalendar && statuses.size > 0 && (
    <StateMessage
      icon="filter-list"
      title="No such days in this month"
      action={{ label: 'Show all days', onPress: () => setFilter('all') }}
    />
  );

  return (
    <FlatList
      ref={list}
      tabIndex={0}
      data={asCalendar ? [] : rows.reverse()}
      // By place, so that another month refills the rows on show in place of building new ones.
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item: day }) => (
        <DayRow
          date={day.date}
          status={statusOf(day)}
          sales={salesOnRow(day)}
          caption={captionOnRow(day)}
          onOpen={onOpen}
        />
      )}
      initialNumToRender={FIRST_ROWS}
      windowSize={3}
      refreshControl={refreshControl}
      ListHeaderComponent={header}
      ListEmptyComponent={empty || null}
      ListFooterComponent={<View style={{ height: ADD_BUTTON_CLEARANCE - 28 }} />}
      contentContainerClassName={BODY_SPACING}
    />
  );
}
