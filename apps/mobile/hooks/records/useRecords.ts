import { eachMonth, monthOf, type Day, type Month } from '@insights/domain/calendar';
import { withCurrentNames } from '@insights/domain/day-lines';
import type { Company } from '@insights/domain/schemas/companies';
import { historySchema, recordListSchema, type DailyRecord, type HistoryEntry } from '@insights/domain/schemas/records';
import { lookBack } from '@insights/domain/usual';
import { useQueries, useQuery, useQueryClient, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { ask, companyPath } from '@/lib/api';
import { companyKey } from '@/lib/query-cache';
import { recordPath } from '@/lib/records/record-api';
import { cacheIfNewer, monthKey, reviewKey } from '@/lib/records/record-cache';

export type RecordsQuery = UseQueryResult<DailyRecord[]>;
type Freshness = Pick<UseQueryOptions<DailyRecord[]>, 'refetchOnMount'>;

export function monthQuery(companyId: string, month: Month): UseQueryOptions<DailyRecord[]> {
  const request = { path: companyPath(companyId, '/records'), params: { month } };
  return { queryKey: monthKey(companyId, month), queryFn: async () => (await ask(recordListSchema, request)).items };
}

/** A single day is read from its month too, so a list and the day's own screen never disagree. */
export function useMonthRecords(companyId: string, month: Month, freshness?: Freshness): RecordsQuery {
  return useQuery({ ...monthQuery(companyId, month), ...freshness });
}

/** The records of the weeks before each of some dates, oldest first, as far as they can be had. */
export function usePastDays(company: Company, ...dates: Day[]): DailyRecord[] {
  const ranges = [...dates].sort().map(lookBack);
  const [from, to] = [ranges[0]?.from ?? '', ranges.at(-1)?.to ?? ''];
  const firstMonth = monthOf(company.firstRecordDate ?? to);
  const months = [...new Set(ranges.flatMap(eachMonth))].filter((month) => month >= firstMonth);

  const combine = useCallback(
    (queries: RecordsQuery[]) =>
      queries
        .flatMap(({ data }) => data ?? [])
        .filter((record) => record.date >= from && record.date <= to)
        .map((record) => withCurrentNames(record, company)),
    [company, from, to],
  );
  return useQueries({ queries: months.map((month) => monthQuery(company.id, month)), combine });
}

/** The drafts that are ready to close, oldest first. For the owner alone. */
export function useReviewQueue(companyId: string): RecordsQuery {
  const client = useQueryClient();
  return useQuery({
    queryKey: reviewKey(companyId),
    refetchOnMount: 'always',
    queryFn: async () => {
      const { items } = await ask(recordListSchema, { path: companyPath(companyId, '/review') });
      for (const record of items) cacheIfNewer(client, record);
      return items;
    },
  });
}

export function useDayHistory(companyId: string, date: Day): UseQueryResult<HistoryEntry[]> {
  return useQuery({
    queryKey: companyKey(companyId, 'history', date),
    refetchOnMount: 'always',
    queryFn: async () => (await ask(historySchema, { path: recordPath(companyId, date, '/history') })).items,
  });
}
