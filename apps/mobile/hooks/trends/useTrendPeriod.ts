import { addDays, lastDays, type Day, type DayRange } from '@insights/domain/calendar';
import type { Company } from '@insights/domain/schemas/companies';
import { periodOf, rangeOf, withDrafts, type SalesHistory, type TrendPeriod } from '@insights/domain/trend-period';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import type { TrendChoice } from '@/store/trend-choices';
import { usePendingSaves } from '../records/useUnsent';
import { useSalesHistory } from './useSalesHistory';
import { useToday } from '../useToday';

export interface SteppedPeriod {
  query: UseQueryResult<SalesHistory>;
  period: TrendPeriod | undefined;
  /** That of the figures on show, even when they are cached or the next are on their way. */
  range: DayRange;
  /** Each is missing where there is nowhere to go. */
  stepBack?: () => void;
  stepOn?: () => void;
  backToToday: () => void;
  /** Set while the company's last closed day is before the period. */
  lastClosed?: { date: Day; show: () => void };
}

/** The period on show, which starts as the latest and steps back as far as the company's first record. */
export function useTrendPeriod(company: Company, { span, comparison }: TrendChoice): SteppedPeriod {
  const today = useToday(company.timeZone);
  const [end, setEnd] = useState<Day>();
  const backToToday = useCallback(() => setEnd(undefined), []);
  const query = useSalesHistory(company.id, span, end);
  const history = query.data;
  const saves = usePendingSaves();
  const period = useMemo(() => {
    const unsent = saves.filter(({ companyId }) => companyId === company.id).map(({ date }) => date);
    return history && withDrafts(periodOf(history, span, comparison), unsent);
  }, [history, span, comparison, saves, company.id]);

  const range = period ? rangeOf(period.dates) : lastDays(span, end ?? today);
  const asked = end ? lastDays(span, end) : range;
  const nextEnd = addDays(asked.to, span);
  const hasEarlier = company.firstRecordDate !== null && company.firstRecordDate < asked.from;
  const { lastClosedDate: date } = company;
  return {
    query,
    period,
    range,
    stepBack: hasEarlier ? () => setEnd(addDays(asked.from, -1)) : undefined,
    stepOn: end ? () => setEnd(addDays(nextEnd, span) > today ? undefined : nextEnd) : undefined,
    backToToday,
    lastClosed: date && date < asked.from ? { date, show: () => setEnd(date) } : undefined,
  };
}
