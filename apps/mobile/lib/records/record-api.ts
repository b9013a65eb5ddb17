import type { Day } from '@insights/domain/calendar';
import { draftConflict, RECORD_CONFLICTS } from '@insights/domain/record-rules';
import { recordConflictSchema, recordSchema, type DailyRecord } from '@insights/domain/schemas/records';
import { ask, companyPath } from '../api';
import { ApiError } from '../api-error';

export function recordPath(companyId: string, date: Day, rest = ''): string {
  return companyPath(companyId, `/records/${date}${rest}`);
}

export function isUnreachable(error: unknown): boolean {
  return error instanceof ApiError && error.status === 0;
}

/** The record that a conflict was refused over. */
export function serverCopyIn(error: unknown): DailyRecord | undefined {
  if (!(error instanceof ApiError)) return undefined;
  return recordConflictSchema.safeParse({ error: error.detail }).data?.error.record;
}

/** Asks the server whether a day has been closed or changed since this version. */
export async function changeSince(
  companyId: string,
  date: Day,
  version: number,
): Promise<{ record: DailyRecord; problem: string } | undefined> {
  try {
    const record = await ask(recordSchema, { path: recordPath(companyId, date) });
    const conflict = draftConflict(record, version);
    return conflict ? { record, problem: RECORD_CONFLICTS[conflict] } : undefined;
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) return undefined;
    throw error;
  }
}
