import { useState, type ReactNode } from 'react';
import type { Action } from '@/components/ui/Notice';
import { PIN_LENGTH } from '@/constants/config';
import { buzz } from '@/lib/device/haptics';
import { LockPage } from './LockPage';
import { PinPad } from './PinPad';

interface ChoosePinProps {
  title: string;
  escape?: Action;
  onChosen: (pin: string) => void;
}

/** Takes a new PIN twice. */
export function ChoosePin({ title, escape, onChosen }: ChoosePinProps): ReactNode {
  const [first, setFirst] = useState<string | null>(null);
  const [mismatched, setMismatched] = useState(false);

  const take = (pin: string): void => {
    if (pin === first) return onChosen(pin);
    if (first !== null) buzz('error');
    setMismatched(first !== null);
    setFirst(first === null ? pin : null);
  };

  return (
    <LockPage
      title={first === null ? title : 'Repeat the PIN'}
      message={
        first === null ? `${PIN_LENGTH} digits that unlock the app on this phone` : 'Type it once more to be sure'
      }
      problem={mismatched ? 'The two PINs differed. Start again.' : undefined}
      escape={escape}
    >
      <PinPad onPin={take} />
    </LockPage>
  );
}
