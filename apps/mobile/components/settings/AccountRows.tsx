import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { BiometricSwitch } from '@/components/lock/BiometricSwitch';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { useUser } from '@/hooks/useUser';
import { setBiometricEnabled, useLock } from '@/store/lock';
import { CONTACT_KINDS, missingContact } from './contact-kinds';

export function AccountRows(): ReactNode {
  const { navigate } = useNavigation();
  const missing = missingContact(useUser());
  const biometricEnabled = useLock((state) => state.lock?.biometricEnabled ?? false);
  return (
    <RowGroup title="Sign-in and lock">
      {missing && (
        <LinkRow
          icon={CONTACT_KINDS[missing].field.icon}
          label={CONTACT_KINDS[missing].title}
          caption="To sign in with, and be invited by"
          onPress={() => navigate('AddContact')}
        />
      )}
      <LinkRow
        icon="dialpad"
        label="Change PIN"
        caption="It unlocks the app on this phone"
        onPress={() => navigate('ChangePin')}
      />
      <BiometricSwitch enabled={biometricEnabled} onChange={setBiometricEnabled} />
    </RowGroup>
  );
}
