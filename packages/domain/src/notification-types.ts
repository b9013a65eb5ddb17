export const NOTIFICATION_TYPES = [
  'record_submitted',
  'record_sent_back',
  'record_closed',
  'record_reopened',
  'entry_reminder',
  'member_joined',
  'sync_ok',
  'sync_failed',
] as const;

export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

/** On the company's clock. */
export const REMINDER_HOUR = 20;
