import { eachDay, monthOf, monthRange, type Day, type Month } from '@insights/domain/calendar';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { dayStateOf, groupByDay, type DayState } from '@/lib/draft-queue/day-state';
import { dayKey, type DayCopy } from '@/lib/draft-queue/formats';
import { useMonthRecords, type RecordsQuery } from './useRecords';
import { useDrafts, useQueuedActions } from './useUnsent';

/** Every day of a month, first to last. Until `query` has data, a day without a record may well have one. */
export function useMonthDays(companyId: string, month: Month): { query: RecordsQuery; days: DayState[] } {
  const query = useMonthRecords(companyId, month);
  const actions = useQueuedActions(({ company, date }) => company.id === companyId && monthOf(date) === month);
  const days = useMemo(() => {
    const records = new Map(query.data?.map((record) => [record.date, record]));
    const queued = groupByDay(actions);
    return eachDay(monthRange(month)).map((date) =>
      dayStateOf(date, records.get(date), queued.get(dayKey(companyId, date)) ?? []),
    );
  }, [actions, companyId, month, query.data]);
  return { query, days };
}

export function useDay(companyId: string, date: Day): { query: RecordsQuery; day: DayState } {
  const query = useMonthRecords(companyId, monthOf(date), { refetchOnMount: 'always' });
  const record = query.data?.find((candidate) => candidate.date === date);
  const actions = useQueuedActions((action) => action.company.id === companyId && action.date === date);
  return { query, day: useMemo(() => dayStateOf(date, record, actions), [date, record, actions]) };
}

/** The copy that a half-typed form of this day was begun on, if there is such a form. */
export function useTypedStart(companyId: string, date: Day): DayCopy | undefined {
  return useStore(useDrafts().typed.state, ({ forms }) => forms.get(dayKey(companyId, date))?.start);
}

/** Whether what this phone holds has been read back from its disk. */
export function useDraftsLoaded(): boolean {
  const { queue, typed } = useDrafts();
  const queueLoaded = useStore(queue.state, ({ loaded }) => loaded);
  return useStore(typed.state, ({ loaded }) => loaded) && queueLoaded;
}
