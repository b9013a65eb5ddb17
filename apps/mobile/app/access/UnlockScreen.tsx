import { useEffect, useState, type ReactNode } from 'react';
import { AskPin } from '@/components/lock/AskPin';
import { LockPage } from '@/components/lock/LockPage';
import { Button } from '@/components/ui/Button';
import { useHasBiometrics } from '@/hooks/lock/useHasBiometrics';
import { passesBiometrics } from '@/lib/device/biometrics';
import { forgetPin, unlockApp, useLock } from '@/store/lock';

async function unlockByBiometrics(): Promise<void> {
  if (await passesBiometrics()) unlockApp();
}

export function UnlockScreen(): ReactNode {
  const [forgot, setForgot] = useState(false);
  const enabled = useLock((state) => state.lock?.biometricEnabled ?? false);
  const offersBiometrics = useHasBiometrics() && enabled;

  useEffect(() => {
    if (offersBiometrics) void unlockByBiometrics();
  }, [offersBiometrics]);

  if (forgot) {
    return (
      <LockPage
        icon="lock-reset"
        title="Forgot your PIN?"
        message="Sign in again with a code, which needs a connection, and set a new one. Unsent drafts stay on this phone."
        escape={{ label: 'Back to the PIN', onPress: () => setForgot(false) }}
      >
        <Button
          size="large"
          label="Sign in again"
          className="self-stretch"
          onPress={() => forgetPin('Sign in again to set a new PIN.')}
        />
      </LockPage>
    );
  }
  return (
    <AskPin
      title="Enter your PIN"
      message="Unlock to see your figures"
      escape={{ label: 'Forgot PIN', onPress: () => setForgot(true) }}
      onBiometrics={offersBiometrics ? () => void unlockByBiometrics() : undefined}
    />
  );
}
