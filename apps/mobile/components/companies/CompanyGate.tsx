import type { Ability } from '@insights/domain/roles';
import { NO_PERMISSION } from '@insights/domain/wording';
import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useActiveCompanyIfAny, useCan } from '@/hooks/useActiveCompany';

export function CompanyGate({ ability, children }: { ability: Ability; children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const company = useActiveCompanyIfAny();
  // The key keeps one company's half-done screen from carrying over to another.
  if (useCan(ability)) return <Fragment key={company?.id}>{children}</Fragment>;
  return (
    <Screen title="No access" subtitle={company?.name} leave="back">
      <StateMessage
        icon="lock-outline"
        title={NO_PERMISSION}
        message="Its owner decides who sees what."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
