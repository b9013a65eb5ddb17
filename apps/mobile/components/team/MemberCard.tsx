import { ROLES } from '@insights/domain/roles';
import type { Company } from '@insights/domain/schemas/companies';
import type { Member } from '@insights/domain/schemas/team';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { View } from '@/components/ui/primitives';
import { isOwner, roleIn } from '@/lib/team/team-rows';
import { namedBriefly } from '@/lib/team/team-wording';
import { MemberHeading } from './MemberHeading';
import { RoleLine } from './RoleLine';
import type { TeamQuestion } from './TeamDialog';

interface MemberCardProps {
  member: Member;
  companies: Company[];
  /** In the list of one company, the card speaks of that company alone, and removes from it alone. */
  within: Company | undefined;
  onAsk: (question: TeamQuestion) => void;
}

function RoleLines({ member, companies }: Pick<MemberCardProps, 'member' | 'companies'>): ReactNode {
  return ROLES.map((role) => {
    const held = companies.filter(({ id }) => roleIn(member, id) === role);
    return held.length > 0 && <RoleLine key={role} role={role} companies={namedBriefly(held)} />;
  });
}

function MemberActions({ member, within, onAsk }: Omit<MemberCardProps, 'companies'>): ReactNode {
  const navigation = useNavigation();
  const { id, displayName } = member.user;
  return (
    <View className="flex-row gap-2">
      <IconButton
        icon="edit"
        label={`Change access of ${displayName}`}
        onPress={() => navigation.navigate('Member', { userId: id })}
      />
      <IconButton
        icon="person-remove"
        tone="bad"
        label={`Remove ${displayName}`}
        onPress={() => onAsk({ kind: 'remove', member, from: within })}
      />
    </View>
  );
}

export const MemberCard = memo(function MemberCard({ companies, ...props }: MemberCardProps): ReactNode {
  const { member, within } = props;
  const owner = isOwner(member);
  return (
    <Card testID={`member ${member.user.displayName}`} className="gap-3">
      <MemberHeading member={member}>{owner && <Badge label="You" />}</MemberHeading>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-1">
          <RoleLines member={member} companies={within ? [within] : companies} />
        </View>
        {!owner && <MemberActions {...props} />}
      </View>
    </Card>
  );
});
