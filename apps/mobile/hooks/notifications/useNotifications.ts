import { notificationPageSchema, type NotificationPage } from '@insights/domain/schemas/notifications';
import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { ask, send } from '@/lib/api';

const POLL_EVERY_MS = 60_000;

type Pages = InfiniteData<NotificationPage, string | null>;

const listQuery = infiniteQueryOptions({
  queryKey: ['notifications'],
  queryFn: ({ pageParam }) => ask(notificationPageSchema, { path: '/notifications', params: { cursor: pageParam } }),
  initialPageParam: null as string | null,
  getNextPageParam: ({ nextCursor }) => nextCursor,
  staleTime: 0,
});

const unreadIn = ({ pages }: Pages): number => pages[0]?.unreadCount ?? 0;

export function refreshNotifications(client: QueryClient): Promise<void> {
  return client.invalidateQueries({ queryKey: listQuery.queryKey });
}

/** A refresh fetches every page that is held. */
function dropEarlierPages(client: QueryClient): void {
  const list = client.getQueryState<Pages>(listQuery.queryKey);
  if (!list?.data || list.data.pages.length < 2) return;
  const first = { pages: list.data.pages.slice(0, 1), pageParams: list.data.pageParams.slice(0, 1) };
  client.setQueryData(listQuery.queryKey, first, { updatedAt: list.dataUpdatedAt });
}

export function useNotifications(): UseInfiniteQueryResult<Pick<NotificationPage, 'items' | 'unreadCount'>> {
  const client = useQueryClient();
  useEffect(() => () => dropEarlierPages(client), [client]);
  return useInfiniteQuery({
    ...listQuery,
    select: (list) => ({ items: list.pages.flatMap(({ items }) => items), unreadCount: unreadIn(list) }),
  });
}

export function useUnreadCount(): number {
  return useInfiniteQuery({ ...listQuery, select: unreadIn }).data ?? 0;
}

/** Keeps the list fresh while the app is in front, push or no push. */
export function useNotificationPolling(): void {
  useInfiniteQuery({ ...listQuery, refetchInterval: POLL_EVERY_MS, notifyOnChangeProps: [] });
}

/** Without `ids`, all of them. */
export async function markRead(client: QueryClient, ids?: string[]): Promise<void> {
  await send({ method: 'POST', path: '/notifications/read', body: { ids } });
  await refreshNotifications(client);
}
