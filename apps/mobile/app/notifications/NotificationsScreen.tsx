import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { NotificationCard } from '@/components/notifications/NotificationCard';
import { PermissionNotice } from '@/components/notifications/PermissionNotice';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { View } from '@/components/ui/primitives';
import { QueryPlaceholder, StaleNotice } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { LIST_SPACING } from '@/components/ui/list-spacing';
import { usePullToRefresh } from '@/components/ui/ScrollBody';
import { StateMessage } from '@/components/ui/StateMessage';
import { Text } from '@/components/ui/Text';
import { markRead, useNotifications } from '@/hooks/notifications/useNotifications';
import { toast } from '@/lib/toast';

function UnreadBar({ count }: { count: number }): ReactNode {
  const client = useQueryClient();
  const { mutate, isPending } = useMutation({ mutationFn: () => markRead(client), onError: toast.failure });
  return (
    <View className="flex-row items-center justify-between pl-1">
      <Text variant="secondary">{count > 0 ? `${count} unread` : 'All read'}</Text>
      <Button
        look="plain"
        size="small"
        label="Mark all as read"
        disabled={count === 0}
        busy={isPending}
        onPress={() => mutate()}
      />
    </View>
  );
}

export function NotificationsScreen(): ReactNode {
  const navigation = useNavigation();
  const query = useNotifications();
  const { items = [], unreadCount = 0 } = query.data ?? {};
  const nothingYet = (
    <StateMessage
      icon="notifications-none"
      title="No notifications yet"
      message="Closed and reopened days, reminders, new members and Tally syncs will be listed here."
    />
  );
  return (
    <Screen
      title="Notifications"
      subtitle="From all your companies"
      leave="back"
      action={
        <IconButton
          icon="tune"
          label="Notification settings"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <FlatList
        tabIndex={0}
        data={items}
        renderItem={({ item }) => <NotificationCard notification={item} />}
        refreshControl={usePullToRefresh(query.refetch)}
        {...LIST_SPACING}
        ListHeaderComponent={
          <View className="-mb-2 gap-2">
            <PermissionNotice />
            <StaleNotice query={query} />
            {items.length > 0 && <UnreadBar count={unreadCount} />}
          </View>
        }
        ListEmptyComponent={query.data ? nothingYet : <QueryPlaceholder query={query} />}
        ListFooterComponent={
          query.hasNextPage ? (
            <Button
              look="plain"
              label="Show earlier"
              busy={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
            />
          ) : null
        }
      />
    </Screen>
  );
}
