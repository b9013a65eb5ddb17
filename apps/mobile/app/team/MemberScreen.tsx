import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MEMBER_SHEET_TITLE, MemberForm } from '@/components/team/MemberForm';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { StateMessage } from '@/components/ui/StateMessage';
import { useOwnedCompanies, useTeam } from '@/hooks/team/useTeam';
import { isOwner } from '@/lib/team/team-rows';

const OWNER = {
  icon: 'verified-user',
  title: 'You own these companies',
  message: 'An owner cannot be removed or given another role.',
} as const;

const GONE = { icon: 'person-off', title: 'Not on your team', message: 'They left or were removed.' } as const;

export function MemberScreen({ route }: StaticScreenProps<{ userId: string }>): ReactNode {
  const navigation = useNavigation();
  const companies = useOwnedCompanies();
  const query = useTeam();
  const member = query.data?.members.find(({ user }) => user.id === route.params.userId);
  if (member && !isOwner(member)) return <MemberForm key={member.user.id} member={member} companies={companies} />;
  return (
    <Sheet title={MEMBER_SHEET_TITLE}>
      <QueryView query={query}>
        {() => (
          <StateMessage
            {...(member ? OWNER : GONE)}
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
