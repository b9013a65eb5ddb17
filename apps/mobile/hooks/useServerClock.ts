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

/** A coarse reading of the server's clock, such as a day or "3 hours left". It redraws when the reading changes. */
export function useServerClock<Reading extends string | number | boolean>(read: (now: number) => Reading): Reading {
  return useSyncExternalStore(onClockChange, () => read(serverNow()));
}
