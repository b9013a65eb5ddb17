import type { CompanyList } from '@insights/domain/schemas/companies';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CompanyCards } from '@/components/companies/CompanyCards';
import { TypedNotice } from '@/components/records/TypedNotice';
import { UnsentNotice } from '@/components/records/UnsentNotice';
import { AccessNews } from '@/components/team/AccessNews';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StateMessage } from '@/components/ui/StateMessage';
import { useActiveCompanyIfAny } from '@/hooks/useActiveCompany';
import { useCompanies } from '@/hooks/useCompanies';
import { useOpenCompany } from '@/hooks/useOpenCompany';
import { useUser } from '@/hooks/useUser';

function Companies({ items, wasInvited, onRefresh }: CompanyList & { onRefresh: () => void }): ReactNode {
  const navigation = useNavigation();
  const active = useActiveCompanyIfAny();
  const openCompany = useOpenCompany();
  const newCompany = { label: 'New company', onPress: () => navigation.navigate('NewCompany') };

  if (items.length === 0) {
    return wasInvited ? (
      <StateMessage
        icon="group"
        title="No companies shared with you yet"
        message="Ask the owner to invite the email or number that you signed in with."
        action={{ label: 'Check again', onPress: onRefresh }}
      />
    ) : (
      <StateMessage
        icon="add-business"
        title="Create your first company"
        message="Then enter a day's figures, close the day, and see how the business is doing."
        action={newCompany}
      />
    );
  }
  return <CompanyCards companies={items} activeId={active?.id} onOpen={openCompany} onNew={newCompany.onPress} />;
}

export function CompanyListScreen(): ReactNode {
  const navigation = useNavigation();
  const isHome = useRoute().name === 'Home';
  const companies = useCompanies();
  const user = useUser();
  return (
    <Screen
      title="Companies"
      subtitle={user.email ?? user.phone ?? undefined}
      leave={isHome ? undefined : 'back'}
      action={
        isHome && (
          <IconButton icon="person" label="Profile and settings" onPress={() => navigation.navigate('Account')} />
        )
      }
    >
      <ScrollBody onRefresh={companies.refetch}>
        <AccessNews />
        <UnsentNotice />
        <TypedNotice />
        <QueryView query={companies}>
          {(list) => <Companies {...list} onRefresh={() => void companies.refetch()} />}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
