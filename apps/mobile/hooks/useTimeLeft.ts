import { useSyncExternalStore } from 'react';
import { timeLeftLabel } from '@/lib/team-wording';
import { serverNow } from '@/store/device';
import { onClockChange } from './useToday';

/** Counts down by the server's clock, offline too. Null once the time is up. */
export function useTimeLeft(expiresAt: string): string | null {
  return useSyncExternalStore(onClockChange, () => timeLeftLabel(expiresAt, serverNow()));
}
