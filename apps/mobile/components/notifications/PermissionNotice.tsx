import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { askPushPermission, openPushSettings, usePushPermission } from '@/store/push-permission';

const ACTIONS = {
  unasked: { label: 'Turn on', onPress: askPushPermission },
  denied: { label: 'Open settings', onPress: openPushSettings },
};

export function PermissionNotice(): ReactNode {
  const permission = usePushPermission();
  if (permission === null || permission === 'granted') return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title="Alerts are off"
      message="You see notifications only inside the app."
      action={ACTIONS[permission]}
    />
  );
}
