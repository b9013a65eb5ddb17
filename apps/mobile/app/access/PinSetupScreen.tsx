import { useState, type ReactNode } from 'react';
import { BiometricSwitch } from '@/components/lock/BiometricSwitch';
import { ChoosePin } from '@/components/lock/ChoosePin';
import { LockPage } from '@/components/lock/LockPage';
import { Button } from '@/components/ui/Button';
import { View } from '@/components/ui/primitives';
import { RowGroup } from '@/components/ui/Rows';
import { setPin } from '@/store/lock';

export function PinSetupScreen({ userId }: { userId: string }): ReactNode {
  const [chosen, setChosen] = useState<string | null>(null);
  const [biometrics, setBiometrics] = useState(false);

  if (chosen === null) return <ChoosePin title="Set your PIN" onChosen={setChosen} />;
  return (
    <LockPage icon="fingerprint" title="Unlock faster" message="You can change this later under More">
      <View className="gap-4 self-stretch">
        <RowGroup>
          <BiometricSwitch enabled={biometrics} onChange={setBiometrics} />
        </RowGroup>
        <Button size="large" label="Continue" onPress={() => setPin(userId, chosen, biometrics)} />
      </View>
    </LockPage>
  );
}
