import { sameFigures } from '@insights/domain/figures';
import { draftConflict, mayDeleteDraft, saveConflict } from '@insights/domain/record-rules';
import type { AppliedRecord, Save } from '@insights/domain/schemas/records';
import { todayIn } from '@insights/domain/time-zone';
import { ApiError, invalid } from '../errors';
import { notices } from '../notifications/notices';
import { notify } from '../notifications/notify';
import { toInstant } from '../time';
import {
  addToHistory,
  commitVersion,
  nextVersion,
  NOT_SUBMITTED,
  refuseOn,
  standingOf,
  type DayWrite,
  type Standing,
} from './day';
import { lastVersionOf } from './queries';
import { newDraftRow, toFigures, toStoredFigures, type NamedRecordRow, type StoredFigures } from './rows';

async function firstDraft(day: DayWrite, figures: StoredFigures, updatedAt: number): Promise<NamedRecordRow> {
  const version = (await lastVersionOf(day.trx, day.key)) + 1;
  const row = newDraftRow({ version, authorId: day.actor.id, updatedAt, ...day.key }, figures);
  return { updatedByName: day.actor.name, closedByName: null, ...row };
}

function editedDraft(day: DayWrite, standing: Standing, figures: StoredFigures, editedAt: number): NamedRecordRow {
  const row = nextVersion(standing, { updatedAt: Math.max(editedAt, standing.row.updatedAt), ...figures });
  if (sameFigures(standing.record, toFigures(figures, day.categories))) return row;
  return {
    ...row,
    figuresVersion: row.version,
    updatedBy: day.actor.id,
    updatedByName: day.actor.name,
    ...(day.actor.role !== 'owner' && NOT_SUBMITTED),
  };
}

export async function saveDraft(day: DayWrite, save: Save): Promise<AppliedRecord> {
  const { standing, now } = day;
  if (day.key.date > todayIn(day.company.timeZone, now)) throw invalid('A date cannot be in the future.', 'date');
  const figures = toStoredFigures(save, day.categories);
  const editedAt = save.updatedAt ? Math.min(Math.max(Date.parse(save.updatedAt), 0), now) : now;
  const stamp = { baseVersion: save.baseVersion, updatedAt: toInstant(editedAt) };
  refuseOn(saveConflict(standing?.record, stamp), standing?.record);

  const row = standing ? editedDraft(day, standing, figures, editedAt) : await firstDraft(day, figures, editedAt);
  return commitVersion(day, 'saved', row);
}

/** The standing draft, provided that it still has the figures that the caller saw. */
export function draftAsSeen(day: DayWrite, seenVersion: number | undefined): Standing {
  const standing = standingOf(day);
  refuseOn(draftConflict(standing.record, seenVersion), standing.record);
  return standing;
}

export async function submitDraft(day: DayWrite, seenVersion: number | undefined): Promise<AppliedRecord> {
  const { company, actor } = day;
  const draft = draftAsSeen(day, seenVersion);
  if (draft.row.submittedAt === null)
    await notify(day, company, notices.submitted(day.key.date, actor.name), { able: 'reviewDays', except: actor.id });
  const row = nextVersion(draft, { submittedAt: day.now, submittedBy: actor.id, sentBackNote: null });
  return commitVersion(day, 'submitted', row);
}

export async function deleteDraft(day: DayWrite, seenVersion: number | undefined): Promise<void> {
  if (day.appliedVersion !== undefined) return;
  const draft = draftAsSeen(day, seenVersion);
  if (!mayDeleteDraft(draft.record, day.actor.role, day.actor.id))
    throw new ApiError(403, 'not_your_draft', 'Only the owner can delete this draft.');
  await day.trx
    .deleteFrom('records')
    .where('companyId', '=', day.key.companyId)
    .where('date', '=', day.key.date)
    .execute();
  await addToHistory(day, 'deleted', nextVersion(draft));
}
