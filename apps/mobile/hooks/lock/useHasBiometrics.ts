import { useEffect, useState } from 'react';
import { hasBiometrics } from '@/lib/device/biometrics';

export function useHasBiometrics(): boolean {
  const [available, setAvailable] = useState(false);
  useEffect(() => {
    hasBiometrics().then(setAvailable, () => setAvailable(false));
  }, []);
  return available;
}
