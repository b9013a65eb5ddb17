import { counted } from '@insights/domain/wording';
import type { ComponentProps, ReactNode } from 'react';
import { PIN_TRIES } from '@/constants/config';
import { buzz } from '@/lib/device/haptics';
import { tryPin, useLock } from '@/store/lock';
import { LockPage } from './LockPage';
import { PinPad } from './PinPad';

interface AskPinProps extends Pick<ComponentProps<typeof LockPage>, 'title' | 'message' | 'escape'> {
  onRight?: () => void;
  onBiometrics?: () => void;
}

/** Asks for the PIN that is set, and says how many tries are left. */
export function AskPin({ onRight, onBiometrics, ...page }: AskPinProps): ReactNode {
  const failed = useLock((state) => state.lock?.failedAttempts ?? 0);
  return (
    <LockPage
      {...page}
      problem={failed > 0 ? `Wrong PIN. ${counted(PIN_TRIES - failed, 'try', 'tries')} left.` : undefined}
    >
      <PinPad onPin={(pin) => (tryPin(pin) ? onRight?.() : buzz('error'))} onBiometrics={onBiometrics} />
    </LockPage>
  );
}
