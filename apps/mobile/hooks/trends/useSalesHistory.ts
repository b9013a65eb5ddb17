import type { Day } from '@insights/domain/calendar';
import { trendSchema } from '@insights/domain/schemas/reports';
import { comparisonEnds, type SalesHistory } from '@insights/domain/trend-period';
import type { Trend, TrendSpan } from '@insights/domain/trend-series';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { ask, companyPath } from '@/lib/api';
import { companyKey } from '@/lib/query-cache';

const LONGEST_SPAN: TrendSpan = 90;
const EARLIER_PERIOD_KEPT_MS = 30 * 60_000;

async function fetchHistory(companyId: string, days: TrendSpan, end: Day | undefined): Promise<SalesHistory> {
  const trendTo = (to: Day | undefined): Promise<Trend> =>
    ask(trendSchema, { path: companyPath(companyId, '/trends'), params: { days, to } });
  const current = await trendTo(end);
  const ends = comparisonEnds(current);
  const [previous, lastYear] = await Promise.all([trendTo(ends.previous), trendTo(ends.lastYear)]);
  return { current, previous, lastYear };
}

/**
 * The days that end on `end`, or today. Today's history is fetched at the longest span and under a key with no date,
 * so every range of it opens from the cache, also tomorrow and without signal.
 */
export function useSalesHistory(companyId: string, span: TrendSpan, end?: Day): UseQueryResult<SalesHistory> {
  const days = end ? span : LONGEST_SPAN;
  return useQuery({
    queryKey: companyKey(companyId, 'trends', days, end ?? 'today'),
    queryFn: () => fetchHistory(companyId, days, end),
    gcTime: end ? EARLIER_PERIOD_KEPT_MS : Infinity,
    // While stepping back, the last chart stays up until the next arrives.
    placeholderData: end ? keepPreviousData : undefined,
  });
}
