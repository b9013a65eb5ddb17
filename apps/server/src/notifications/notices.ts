import type { Day } from '@insights/domain/calendar';
import { dayLabel } from '@insights/domain/date-labels';
import type { NotificationType } from '@insights/domain/notification-types';
import { ROLE_LABELS, type Role } from '@insights/domain/roles';

/** Only `title` is pushed, so it holds no amount and nothing that a user typed but a name. */
export interface Notice {
  type: NotificationType;
  title: string;
  detail: string;
  date: Day | null;
}

const notice = (type: NotificationType, date: Day | null, title: string, detail: string): Notice => ({
  type,
  date,
  title,
  detail,
});

export const notices = {
  submitted: (date: Day, by: string): Notice =>
    notice('record_submitted', date, `${dayLabel(date)} is ready to close`, `${by} submitted it for review.`),
  sentBack: (date: Day, by: string, note: string): Notice =>
    notice('record_sent_back', date, `${dayLabel(date)} was sent back`, `${by} wrote: ${note}`),
  closed: (date: Day, by: string): Notice =>
    notice('record_closed', date, `${dayLabel(date)} was closed`, `${by} closed it, so it now counts in the totals.`),
  reopened: (date: Day, by: string, reason: string): Notice =>
    notice('record_reopened', date, `${dayLabel(date)} was reopened`, `${by} gave the reason: ${reason}`),
  entryReminder: (date: Day): Notice =>
    notice('entry_reminder', date, `No record yet for ${dayLabel(date)}`, "Add the day's figures."),
  memberJoined: (name: string, role: Role): Notice =>
    notice('member_joined', null, `${name} joined`, `They have the ${ROLE_LABELS[role]} role.`),
  syncDone: (asOf: Day): Notice =>
    notice('sync_ok', asOf, 'Balance sheet synced', `Tally sent the figures as of ${dayLabel(asOf)}.`),
  syncFailed: (): Notice =>
    notice(
      'sync_failed',
      null,
      'Tally has not synced for two days',
      'Check that Tally and the connector are running on the PC.',
    ),
};
