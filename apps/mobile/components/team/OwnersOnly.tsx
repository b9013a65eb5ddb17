import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StateMessage } from '@/components/ui/StateMessage';
import { useCompanies } from '@/hooks/useCompanies';
import { useOwnedCompanies } from '@/hooks/team/useTeam';

/** A team spans its owner's companies, so owning any one of them opens it, whichever company is active. */
export function OwnersOnly({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const companies = useCompanies();
  if (useOwnedCompanies().length > 0) return children;
  return (
    <Screen title="Team" leave="back">
      <ScrollBody>
        <QueryView query={companies}>
          {() => (
            <StateMessage
              icon="lock-outline"
              title="Only an owner manages a team"
              message="Ask the company's owner to invite someone or to change a role."
              action={{ label: 'Go back', onPress: () => navigation.goBack() }}
            />
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
