import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient, type QueryKey, type QueryPersister } from '@tanstack/react-query';
import { CACHE_PREFIX, CacheStorage } from './cache-storage';

/** Raise this when a reply's shape changes; older entries are then fetched anew. */
const CACHE_FORMAT = '1';

const FRESH_FOR_MS = 15_000;

/** Everything about one company hangs under this key, so one call refreshes or drops it all. */
export function companyKey(companyId: string, ...rest: unknown[]): QueryKey {
  return ['company', companyId, ...rest];
}

/** Figures that are already known are drawn first, and asked for again after that. */
const afterWhatIsKnown: QueryPersister = async (fetch, context, query) => {
  if (query.state.data !== undefined) await new Promise((resolve) => setTimeout(resolve));
  return fetch(context);
};

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Always try, and fail at once: the screen then shows cached figures or a retry, never an endless skeleton.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        staleTime: FRESH_FOR_MS,
        gcTime: Infinity,
        persister: afterWhatIsKnown,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Mirrors one user's queries to the device, an entry each, so that a change rewrites only itself. */
export function keepOnDevice(client: QueryClient, userId: string): { restored: Promise<void>; stop: () => void } {
  const storage = new CacheStorage();
  const prefix = `${CACHE_PREFIX}-${userId}`;
  const persister = experimental_createQueryPersister({ storage, prefix, buster: CACHE_FORMAT, maxAge: Infinity });
  // A cache that cannot be read or written costs only a fetch.
  const ignore = (): void => undefined;
  let stopped = false;
  let unsubscribe = ignore;

  const restored = persister
    .restoreQueries(client)
    .catch(ignore)
    .then(() => {
      if (stopped) return;
      void client.invalidateQueries();
      unsubscribe = client.getQueryCache().subscribe((event) => {
        if (event.type !== 'removed' && event.type !== 'updated') return;
        const { query } = event;
        if (event.type === 'removed' || query.state.data === undefined)
          storage.removeItem(`${prefix}-${query.queryHash}`).catch(ignore);
        else if (event.action.type === 'success') persister.persistQuery(query).catch(ignore);
      });
    });

  return {
    restored,
    stop: () => {
      stopped = true;
      unsubscribe();
    },
  };
}
