import type { Day } from '@insights/domain/calendar';
import type { DailyRecord } from '@insights/domain/schemas/records';
import { useState } from 'react';
import { isPending } from '@/lib/draft-queue/formats';
import { useDayDecisions, type CloseResult } from './useDayDecisions';
import { useQueuedActions } from './useUnsent';

interface BatchClose {
  /** Each as it was when ticked, which is the version that gets closed. */
  ticked: DailyRecord[];
  allTicked: boolean;
  isTicked: (date: Day) => boolean;
  hasPendingEdit: (date: Day) => boolean;
  toggle: (record: DailyRecord) => void;
  toggleAll: () => void;
  closing: boolean;
  close: (days: DailyRecord[]) => Promise<void>;
  results: CloseResult[] | null;
  dismissResults: () => void;
}

export function useBatchClose(companyId: string, waiting: readonly DailyRecord[]): BatchClose {
  const { closeAll } = useDayDecisions(companyId);
  const pending = useQueuedActions((action) => action.company.id === companyId && isPending(action));
  const [seen, setSeen] = useState<DailyRecord[]>([]);
  const [closing, setClosing] = useState(false);
  const [results, setResults] = useState<CloseResult[] | null>(null);

  const pendingDates = new Set(pending.map(({ date }) => date));
  const seenByDate = new Map(seen.map((record) => [record.date, record]));
  const closable = waiting.filter(({ date }) => !pendingDates.has(date));
  const ticked = closable.flatMap(({ date }) => seenByDate.get(date) ?? []);
  const allTicked = ticked.length === closable.length;

  return {
    ticked,
    allTicked,
    isTicked: (date) => seenByDate.has(date) && !pendingDates.has(date),
    hasPendingEdit: (date) => pendingDates.has(date),
    toggle: (record) =>
      setSeen(seenByDate.has(record.date) ? ticked.filter(({ date }) => date !== record.date) : [...ticked, record]),
    toggleAll: () => setSeen(allTicked ? [] : closable.map((record) => seenByDate.get(record.date) ?? record)),
    closing,
    async close(days) {
      setClosing(true);
      const outcome = await closeAll(days);
      setResults(outcome);
      // A day that only lacked a connection stays ticked for the next try.
      setSeen(outcome.filter(({ failure }) => failure && !failure.changedTo).map((result) => result.seen));
      setClosing(false);
    },
    results,
    dismissResults: () => setResults(null),
  };
}
