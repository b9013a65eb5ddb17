import { NOTIFICATION_TYPES } from '@insights/domain/notification-types';
import type { NotificationPrefs } from '@insights/domain/schemas/notifications';
import type { ReactNode } from 'react';
import { RowGroup, SwitchRow } from '@/components/ui/Rows';
import { useTypeSwitches } from '@/hooks/notifications/useNotificationPrefs';
import { NOTIFICATION_KINDS } from './notification-kinds';

export function TypeSwitches({ saved }: { saved: NotificationPrefs }): ReactNode {
  const { isOn, turn } = useTypeSwitches(saved);
  return (
    <RowGroup>
      {NOTIFICATION_TYPES.map((type) => (
        <SwitchRow
          key={type}
          {...NOTIFICATION_KINDS[type]}
          tone="brand"
          value={isOn(type)}
          onChange={(on) => turn(type, on)}
        />
      ))}
    </RowGroup>
  );
}
