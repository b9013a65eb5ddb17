import { momentLabel } from '@insights/domain/date-labels';
import type { Notification } from '@insights/domain/schemas/notifications';
import { memo, type ReactNode } from 'react';
import { TouchableCard } from '@/components/ui/Card';
import { classes } from '@/components/ui/classes';
import { IconTile } from '@/components/ui/IconTile';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import { useOpenSubject } from '@/hooks/notifications/useOpenSubject';
import { deviceTimeZone } from '@/lib/device/locale';
import { NOTIFICATION_KINDS } from './notification-kinds';

export const NotificationCard = memo(function NotificationCard({
  notification,
}: {
  notification: Notification;
}): ReactNode {
  const openSubject = useOpenSubject();
  const { id, type, companyId, date, title, body, read, createdAt } = notification;
  const { icon, tone } = NOTIFICATION_KINDS[type];
  const when = momentLabel(createdAt, deviceTimeZone());
  return (
    <TouchableCard
      label={[!read && 'Unread', title, body, when].filter(Boolean).join(', ')}
      onPress={() => void openSubject({ type, companyId, date, notificationId: read ? undefined : id })}
      className="flex-row items-start gap-3"
    >
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <Text variant="label" className={classes(!read && 'font-bold')}>
          {title}
        </Text>
        <Text variant="secondary">{body}</Text>
        <Text variant="caption" className="mt-1">
          {when}
        </Text>
      </View>
      <View className={classes('mt-1.5 h-2.5 w-2.5 rounded-full', !read && 'bg-brand-ink')} />
    </TouchableCard>
  );
});
