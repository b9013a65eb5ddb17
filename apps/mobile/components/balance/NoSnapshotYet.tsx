import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { View } from '@/components/ui/primitives';
import { StateMessage } from '@/components/ui/StateMessage';
import { Text } from '@/components/ui/Text';
import { useActiveCompany, useCan } from '@/hooks/useActiveCompany';

const STEPS = [
  'In Tally, open F1 > Settings > Connectivity, and let Tally act as a server on port 9000.',
  'Create the connector secret on the company screen.',
  'On the PC with Tally, run "insights-tally setup" and enter the secret.',
  'Run "insights-tally watch". It syncs at once, and then every hour.',
];

function SetUpSteps(): ReactNode {
  const navigation = useNavigation();
  return (
    <Card className="gap-3">
      {STEPS.map((step, index) => (
        <View key={step} accessible className="flex-row gap-3">
          <Text variant="label" className="font-bold text-brand-ink">
            {index + 1}
          </Text>
          <Text variant="secondary" className="flex-1 text-ink">
            {step}
          </Text>
        </View>
      ))}
      <Button label="Open company screen" onPress={() => navigation.navigate('EditCompany')} />
    </Card>
  );
}

export function NoSnapshotYet(): ReactNode {
  const { ownerName } = useActiveCompany();
  const canSetUp = useCan('manageCompany');
  return (
    <>
      <StateMessage
        icon="account-balance"
        title="No data synced yet — set up the connector"
        message={canSetUp ? undefined : `Ask ${ownerName} to link this company to Tally.`}
      />
      {canSetUp && <SetUpSteps />}
    </>
  );
}
