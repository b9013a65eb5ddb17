import { counted } from '@insights/domain/wording';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { useUnreadCount } from '@/hooks/notifications/useNotifications';
import { useUnsentCount } from '@/hooks/records/useUnsent';

export function InboxRows(): ReactNode {
  const navigation = useNavigation();
  const unread = useUnreadCount();
  const unsent = useUnsentCount();
  return (
    <RowGroup>
      <LinkRow
        icon="notifications-none"
        label="Notifications"
        caption={unread > 0 ? `${unread} unread` : 'Nothing new'}
        trailing={unread > 0 && <Badge tone="brand" label="New" />}
        onPress={() => navigation.navigate('Notifications')}
      />
      {unsent > 0 && (
        <LinkRow
          icon="cloud-upload"
          tone="warning"
          label="Unsent drafts"
          caption={`${counted(unsent, 'day')} only on this phone`}
          onPress={() => navigation.navigate('Unsent')}
        />
      )}
    </RowGroup>
  );
}
