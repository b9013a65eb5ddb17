import { useEffect } from 'react';
import { AppState, Keyboard } from 'react-native';
import { LOCK_AFTER_MS } from '@/constants/config';
import { lockApp } from '@/store/lock';

export function useAutoLock(): void {
  useEffect(() => {
    let leftAt: number | null = null;
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'background') leftAt ??= Date.now();
      if (state !== 'active' || leftAt === null) return;
      const away = Date.now() - leftAt;
      leftAt = null;
      // Setting the phone's clock back must not dodge the lock.
      if (away < LOCK_AFTER_MS && away >= 0) return;
      Keyboard.dismiss();
      lockApp();
    });
    return () => listener.remove();
  }, []);
}
