import { REMINDER_HOUR, type NotificationType } from '@insights/domain/notification-types';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/tones';

interface NotificationKind {
  label: string;
  caption: string;
  icon: IconName;
  tone: Tone;
}

export const NOTIFICATION_KINDS: Record<NotificationType, NotificationKind> = {
  record_submitted: {
    label: 'Ready to close',
    caption: 'A day is submitted to you',
    icon: 'fact-check',
    tone: 'brand',
  },
  record_sent_back: {
    label: 'Sent back',
    caption: 'A day that you submitted needs fixing',
    icon: 'undo',
    tone: 'warning',
  },
  record_closed: { label: 'Record closed', caption: 'The owner closes a day', icon: 'lock-outline', tone: 'good' },
  record_reopened: { label: 'Record reopened', caption: 'The owner reopens a day', icon: 'lock-open', tone: 'warning' },
  entry_reminder: {
    label: 'Daily reminder',
    caption: `At ${REMINDER_HOUR - 12} pm, if the day has no record`,
    icon: 'alarm',
    tone: 'brand',
  },
  member_joined: { label: 'Member joined', caption: 'Someone accepts your invite', icon: 'person-add', tone: 'brand' },
  sync_ok: { label: 'Sync done', caption: "The day's first balance sheet arrives", icon: 'sync', tone: 'good' },
  sync_failed: { label: 'Sync failed', caption: 'Tally is silent for two days', icon: 'sync-problem', tone: 'bad' },
};
