import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { createQueryClient, keepOnDevice } from '@/lib/query-cache';
import { useDevice } from '@/store/device';
import { useSession } from '@/store/session';

/** The user's own query cache, once it has been read back from the device. */
export function useUserCache(userId: string): QueryClient | null {
  const [client, setClient] = useState<QueryClient | null>(null);
  useEffect(() => {
    const fresh = createQueryClient();
    const { restored, stop } = keepOnDevice(fresh, userId);
    void Promise.all([restored, useDevice.persist.rehydrate()]).then(() => setClient(fresh));
    // Sign-out erases the cache at once, and a reply that lands before the unmount must not refill it.
    const unsubscribe = useSession.subscribe(({ session }) => session === null && stop());
    return () => {
      unsubscribe();
      stop();
    };
  }, [userId]);
  return client;
}
