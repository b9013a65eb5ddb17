import { monthOf, type Day, type Month } from '@insights/domain/calendar';
import type { DailyRecord } from '@insights/domain/schemas/records';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { companyKey } from '../query-cache';

export const monthKey = (companyId: string, month: Month): QueryKey => companyKey(companyId, 'records', month);
export const reviewKey = (companyId: string): QueryKey => companyKey(companyId, 'review');

/** Only a list that is cached already changes, and it keeps its age, since its other days are no fresher. */
function replaceDay(client: QueryClient, queryKey: QueryKey, date: Day, record: DailyRecord | null): void {
  const list = client.getQueryState<DailyRecord[]>(queryKey);
  if (!list?.data) return;
  const records = [...list.data.filter((other) => other.date !== date), ...(record ? [record] : [])];
  records.sort((a, b) => (a.date < b.date ? -1 : 1));
  client.setQueryData(queryKey, records, { updatedAt: list.dataUpdatedAt });
}

/** Shows what a write's reply said of a day, at once. Null is a day with no record. Refresh the company afterwards. */
export function cacheDay(client: QueryClient, companyId: string, date: Day, record: DailyRecord | null): void {
  const lists = [
    [monthKey(companyId, monthOf(date)), record],
    [reviewKey(companyId), record?.submittedAt ? record : null],
  ] as const;
  for (const [queryKey, listed] of lists) {
    // A read that set out before the write would bring the earlier copy back.
    void client.cancelQueries({ queryKey });
    replaceDay(client, queryKey, date, listed);
  }
}

/** Brings a cached month up to a record that another read found. */
export function cacheIfNewer(client: QueryClient, record: DailyRecord): void {
  const queryKey = monthKey(record.companyId, monthOf(record.date));
  const cached = client.getQueryData<DailyRecord[]>(queryKey)?.find(({ date }) => date === record.date);
  if (record.version > (cached?.version ?? 0)) replaceDay(client, queryKey, record.date, record);
}
