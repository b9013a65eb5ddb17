import type { Day } from '@insights/domain/calendar';
import { RECORD_CONFLICTS, type RecordConflict } from '@insights/domain/record-rules';
import type { AppliedRecord, DailyRecord, HistoryAction } from '@insights/domain/schemas/records';
import type { CompanyWrite } from '../access/company-write';
import { categoriesOf, type Category } from '../companies/categories';
import type { RecordRow } from '../database/tables';
import { absent, ApiError } from '../errors';
import { appendHistory, findRecord, storeRecord, versionMadeBy, type DayKey } from './queries';
import { packFigures, toRecord, type NamedRecordRow } from './rows';

/** A day's record, as stored and as the API shows it. */
export interface Standing {
  row: NamedRecordRow;
  record: DailyRecord;
}

/** One date of a company, under the company's lock. */
export interface DayWrite extends CompanyWrite {
  key: DayKey;
  categories: Category[];
  standing: Standing | undefined;
  saveId: string | undefined;
  /** Set when this action is a retry: the version that it made the first time. */
  appliedVersion: number | undefined;
}

export async function openDay(write: CompanyWrite, date: Day, saveId?: string): Promise<DayWrite> {
  const key = { companyId: write.company.id, date };
  const categories = categoriesOf(write.company);
  const row = await findRecord(write.trx, key.companyId, date);
  const standing = row && { row, record: toRecord(row, categories) };
  const appliedVersion = saveId === undefined ? undefined : await versionMadeBy(write.trx, key, saveId);
  return { key, categories, standing, saveId, appliedVersion, ...write };
}

export function noRecord(): ApiError {
  return absent('This day has no record.');
}

export function standingOf(day: DayWrite): Standing {
  if (!day.standing) throw noRecord();
  return day.standing;
}

export function refuseOn(conflict: RecordConflict | null, record: DailyRecord | undefined): void {
  if (conflict) throw new ApiError(409, conflict, RECORD_CONFLICTS[conflict], { record });
}

/** A retry changes nothing, and answers with the record as it stands now. */
export function applyOnce(day: DayWrite, apply: () => Promise<AppliedRecord>): Promise<AppliedRecord> {
  if (day.appliedVersion === undefined) return apply();
  if (!day.standing) throw new ApiError(404, 'record_deleted', 'This draft was saved, and has been deleted since.');
  return Promise.resolve({ ...day.standing.record, appliedVersion: day.appliedVersion });
}

export async function addToHistory(
  { trx, key, now, actor, saveId }: DayWrite,
  action: HistoryAction,
  row: RecordRow,
  reason?: string,
): Promise<void> {
  await appendHistory(trx, {
    companyId: key.companyId,
    date: key.date,
    version: row.version,
    action,
    at: now,
    actorId: actor.id,
    reason: reason ?? null,
    figures: action === 'saved' ? packFigures(row) : null,
    saveId: saveId ?? null,
  });
}

/** Stores the day's next version together with the history entry that explains it. */
export async function commitVersion(
  day: DayWrite,
  action: HistoryAction,
  row: NamedRecordRow,
  reason?: string,
): Promise<AppliedRecord> {
  await storeRecord(day.trx, row);
  await addToHistory(day, action, row, reason);
  return { appliedVersion: row.version, ...toRecord(row, day.categories) };
}

/** The standing row with a change, one version on. */
export function nextVersion({ row }: Standing, change: Partial<NamedRecordRow> = {}): NamedRecordRow {
  return { ...row, ...change, version: row.version + 1 };
}

export const NOT_SUBMITTED = { submittedAt: null, submittedBy: null };
