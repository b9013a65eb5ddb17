import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { AskPin } from '@/components/lock/AskPin';
import { ChoosePin } from '@/components/lock/ChoosePin';
import { toast } from '@/lib/toast';
import { setPin, useLock, type DeviceLock } from '@/store/lock';

function Steps({ lock }: { lock: DeviceLock }): ReactNode {
  const navigation = useNavigation();
  const [proved, setProved] = useState(false);
  const escape = { label: 'Cancel', onPress: () => navigation.goBack() };
  const change = (pin: string): void => {
    setPin(lock.userId, pin, lock.biometricEnabled);
    toast.done('PIN changed');
    navigation.goBack();
  };
  if (proved) return <ChoosePin title="Set a new PIN" escape={escape} onChosen={change} />;
  return (
    <AskPin title="Change PIN" message="Enter your current PIN first" escape={escape} onRight={() => setProved(true)} />
  );
}

/** When the app locks, the change starts again from the current PIN. */
export function ChangePinScreen(): ReactNode {
  const { lock, unlocked } = useLock();
  return lock && unlocked && <Steps lock={lock} />;
}
