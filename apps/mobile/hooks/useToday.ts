import type { Day } from '@insights/domain/calendar';
import { todayIn } from '@insights/domain/time-zone';
import { useSyncExternalStore } from 'react';
import { serverNow, useDevice } from '@/store/device';

const CHECK_EVERY_MS = 20_000;

function onClockChange(notify: () => void): () => void {
  const timer = setInterval(notify, CHECK_EVERY_MS);
  const unsubscribe = useDevice.subscribe(notify);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** Today in a company's zone, by the server's clock. It turns over at midnight. */
export function useToday(timeZone: string): Day {
  return useSyncExternalStore(onClockChange, () => todayIn(timeZone, serverNow()));
}
