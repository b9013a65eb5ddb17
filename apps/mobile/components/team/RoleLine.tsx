import { ROLE_LABELS, type Role } from '@insights/domain/roles';
import type { ReactNode } from 'react';
import { Icon, type IconName } from '@/components/ui/Icon';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';

export const ROLE_ICONS: Record<Role, IconName> = { owner: 'verified-user', entry: 'edit-note', view: 'visibility' };

export function RoleLine({ role, companies }: { role: Role; companies: string }): ReactNode {
  return (
    <View className="flex-row gap-2">
      <View className="pt-0.5">
        <Icon name={ROLE_ICONS[role]} size={16} colour="brandInk" />
      </View>
      <Text variant="secondary" className="flex-1">
        <Text variant="label" className="font-semibold text-brand-ink">
          {ROLE_LABELS[role]}
        </Text>
        {` · ${companies}`}
      </Text>
    </View>
  );
}
