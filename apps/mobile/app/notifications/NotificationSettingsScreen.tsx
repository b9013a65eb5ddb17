import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { PermissionNotice } from '@/components/notifications/PermissionNotice';
import { TypeSwitches } from '@/components/notifications/TypeSwitches';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { prefsQuery } from '@/hooks/notifications/useNotificationPrefs';

export function NotificationSettingsScreen(): ReactNode {
  const query = useQuery(prefsQuery);
  return (
    <Screen title="Notification settings" subtitle="For all your companies" leave="back">
      <ScrollBody onRefresh={query.refetch}>
        <PermissionNotice />
        <QueryView query={query}>
          {(prefs) => (
            <>
              <TypeSwitches saved={prefs} />
              <Text variant="caption" className="px-1">
                What you switch off is neither sent to your phone nor listed.
              </Text>
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
