import type { Day } from '@insights/domain/calendar';
import type { PastDay } from '@insights/domain/usual';
import { useMemo } from 'react';
import { hasDailyCosts } from '@/lib/records/day-form';
import { isPending } from '@/lib/draft-queue/formats';
import { useQueuedActions } from './useUnsent';

/** The latest earlier day that has costs. Unsent days count, for a clerk who catches up without signal. */
export function useLastCosts(companyId: string, date: Day, past: readonly PastDay[]): PastDay | undefined {
  const unsent = useQueuedActions(
    (action) => action.company.id === companyId && action.date < date && isPending(action),
  );
  return useMemo(() => {
    const days = new Map<Day, PastDay>(past.map((day) => [day.date, day]));
    for (const { kind, date: day, figures } of unsent)
      if (kind === 'delete') days.delete(day);
      else days.set(day, { ...figures, date: day, status: 'draft' });
    return [...days.values()].sort((a, b) => (a.date < b.date ? -1 : 1)).findLast(hasDailyCosts);
  }, [past, unsent]);
}
