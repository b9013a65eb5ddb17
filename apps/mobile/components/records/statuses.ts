import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/tones';
import type { DayStatus } from '@/lib/draft-queue/day-state';

/** Each status has a shape as well as a colour. It spreads into a `Badge`. */
export const STATUSES: Record<DayStatus, { label: string; tone: Tone; icon: IconName }> = {
  missing: { label: 'Missing', tone: 'neutral', icon: 'remove' },
  draft: { label: 'Draft', tone: 'neutral', icon: 'edit' },
  ready: { label: 'Ready to close', tone: 'brand', icon: 'outlined-flag' },
  closed: { label: 'Closed', tone: 'good', icon: 'check' },
  pending: { label: 'Pending', tone: 'warning', icon: 'schedule' },
  notApplied: { label: 'Not applied', tone: 'bad', icon: 'error-outline' },
};

/** A day of any status can also have this. */
export const NOT_SAVED = { label: 'Typed, not saved', tone: 'warning', icon: 'edit' } as const;
