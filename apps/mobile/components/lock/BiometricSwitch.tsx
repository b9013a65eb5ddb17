import type { ReactNode } from 'react';
import { SwitchRow } from '@/components/ui/Rows';
import { useHasBiometrics } from '@/hooks/lock/useHasBiometrics';
import { passesBiometrics } from '@/lib/device/biometrics';

interface BiometricSwitchProps {
  enabled: boolean;
  onChange: (enabled: boolean) => void;
}

/** It turns on only after one check has passed, which is also when the phone asks for permission. */
export function BiometricSwitch({ enabled, onChange }: BiometricSwitchProps): ReactNode {
  const available = useHasBiometrics();
  return (
    <SwitchRow
      icon="fingerprint"
      label="Face or fingerprint unlock"
      caption={available ? 'Your PIN always works too' : 'Not set up on this device'}
      disabled={!available}
      value={enabled && available}
      onChange={(wanted) => (wanted ? void passesBiometrics().then(onChange) : onChange(false))}
    />
  );
}
