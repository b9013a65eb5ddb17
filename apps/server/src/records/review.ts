import { sawCurrentFigures } from '@insights/domain/record-rules';
import type { AppliedRecord, DailyRecord } from '@insights/domain/schemas/records';
import { notices } from '../notifications/notices';
import { notify } from '../notifications/notify';
import { commitVersion, nextVersion, NOT_SUBMITTED, refuseOn, standingOf, type DayWrite } from './day';
import { draftAsSeen } from './drafts';

export async function sendBack(day: DayWrite, seenVersion: number | undefined, note: string): Promise<AppliedRecord> {
  const { company, actor } = day;
  const draft = draftAsSeen(day, seenVersion);
  const author = draft.row.submittedBy ?? draft.row.updatedBy;
  await notify(day, company, notices.sentBack(day.key.date, actor.name, note), { only: author, except: actor.id });
  return commitVersion(day, 'sent_back', nextVersion(draft, { ...NOT_SUBMITTED, sentBackNote: note }), note);
}

export async function closeDay(day: DayWrite, seenVersion: number): Promise<DailyRecord> {
  const { company, actor } = day;
  const { record } = standingOf(day);
  const isRepeat = record.status === 'closed' && sawCurrentFigures(record, seenVersion);
  if (isRepeat) return record;

  const row = nextVersion(draftAsSeen(day, seenVersion), {
    ...NOT_SUBMITTED,
    status: 'closed',
    everClosed: 1,
    sentBackNote: null,
    closedAt: day.now,
    closedBy: actor.id,
    closedByName: actor.name,
  });
  await notify(day, company, notices.closed(day.key.date, actor.name), { except: actor.id });
  return commitVersion(day, 'closed', row);
}

export async function reopenDay(
  day: DayWrite,
  seenVersion: number | undefined,
  reason: string,
): Promise<AppliedRecord> {
  const { company, actor } = day;
  const standing = standingOf(day);
  const { record } = standing;
  if (record.status !== 'closed') refuseOn('record_not_closed', record);
  if (seenVersion !== undefined && !sawCurrentFigures(record, seenVersion)) refuseOn('figures_changed', record);

  const row = nextVersion(standing, { status: 'draft', closedAt: null, closedBy: null, reopenReason: reason });
  await notify(day, company, notices.reopened(day.key.date, actor.name, reason), { except: actor.id });
  // Raising `figuresVersion` too keeps a late repeat of the earlier close from closing the day again.
  return commitVersion(day, 'reopened', { ...row, figuresVersion: row.version }, reason);
}
