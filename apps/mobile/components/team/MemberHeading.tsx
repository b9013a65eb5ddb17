import type { Member } from '@insights/domain/schemas/team';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import { contactsOf } from '@/lib/team/team-rows';

/** Who a member is. Names are their own choice, so the verified contacts always stand beside one. */
export function MemberHeading({ member: { user }, children }: { member: Member; children?: ReactNode }): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={user.displayName} />
      <View className="flex-1">
        <Text variant="strong">{user.displayName}</Text>
        {contactsOf(user).map((contact) => (
          <Text key={contact} variant="secondary">
            {contact}
          </Text>
        ))}
      </View>
      {children}
    </View>
  );
}
