import type { Day } from '@insights/domain/calendar';
import { recordSchema, type DailyRecord } from '@insights/domain/schemas/records';
import { useQueryClient } from '@tanstack/react-query';
import { ask } from '@/lib/api';
import { problemOf } from '@/lib/api-error';
import { isUnreachable, recordPath, serverCopyIn } from '@/lib/records/record-api';
import { cacheDay } from '@/lib/records/record-cache';
import { refreshCompany } from '../useCompanies';

/** A day at the version that the owner saw. */
export interface SeenDay {
  date: Day;
  version: number;
}

/** Why something was not done to a day, with the server's copy when its figures had changed. */
export interface DayFailure {
  problem: string;
  changedTo?: DailyRecord;
}

export interface CloseResult {
  seen: DailyRecord;
  failure?: DayFailure;
}

interface DayDecisions {
  close: (day: SeenDay) => Promise<void>;
  closeAll: (days: DailyRecord[]) => Promise<CloseResult[]>;
  sendBack: (day: SeenDay, note: string, saveId: string) => Promise<void>;
  reopen: (day: SeenDay, reason: string, saveId: string) => Promise<void>;
}

export const CLOSING_NEEDS_CONNECTION = 'Closing needs a connection.';

export function closeFailureOf(error: unknown): DayFailure {
  if (isUnreachable(error)) return { problem: `${CLOSING_NEEDS_CONNECTION} Try again when you are back online.` };
  const copy = serverCopyIn(error);
  return { problem: problemOf(error), changedTo: copy?.status === 'draft' ? copy : undefined };
}

/** What only the owner does to a day. None of it is queued: each waits for the server, and rejects if refused. */
export function useDayDecisions(companyId: string): DayDecisions {
  const client = useQueryClient();

  async function post(date: Day, action: string, body: object): Promise<void> {
    try {
      const record = await ask(recordSchema, { method: 'POST', path: recordPath(companyId, date, action), body });
      cacheDay(client, companyId, date, record);
    } catch (error) {
      const copy = serverCopyIn(error);
      if (copy) cacheDay(client, companyId, date, copy);
      throw error;
    }
  }

  const closeOne = ({ date, version }: SeenDay): Promise<void> => post(date, '/close', { version });

  async function closeEach(days: DailyRecord[]): Promise<CloseResult[]> {
    const results: CloseResult[] = [];
    let outage: DayFailure | undefined;
    for (const seen of days) {
      try {
        if (!outage) await closeOne(seen);
        results.push({ seen, failure: outage });
      } catch (error) {
        results.push({ seen, failure: closeFailureOf(error) });
        // Each of the rest would only wait out its own time-out.
        if (isUnreachable(error)) outage = closeFailureOf(error);
      }
    }
    return results;
  }

  function thenRefresh<Result>(work: Promise<Result>): Promise<Result> {
    return work.finally(() => void refreshCompany(client, companyId));
  }

  return {
    close: (day) => thenRefresh(closeOne(day)),
    closeAll: (days) => thenRefresh(closeEach(days)),
    sendBack: ({ date, version }, note, saveId) =>
      thenRefresh(post(date, '/send-back', { note, baseVersion: version, saveId })),
    reopen: ({ date, version }, reason, saveId) =>
      thenRefresh(post(date, '/reopen', { reason, baseVersion: version, saveId })),
  };
}
