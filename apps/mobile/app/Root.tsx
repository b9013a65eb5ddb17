import { lazy, startTransition, Suspense, useEffect, useState, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { View } from '@/components/ui/primitives';
import { useAutoLock } from '@/hooks/lock/useAutoLock';
import { useIsLocked } from '@/store/lock';
import { UnlockScreen } from './access/UnlockScreen';

// The only split in the bundle: with a second, what the two share would be loaded before the keypad.
const Main = lazy(() => import('./Main'));

/** Shows the keypad first, and builds the rest of the app out of sight while the PIN is typed. */
export function Root(): ReactNode {
  const locked = useIsLocked();
  const [mainWanted, setMainWanted] = useState(!locked);
  useAutoLock();

  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setMainWanted(true)));
    return () => cancelAnimationFrame(frame);
  }, []);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {/* Hidden, not unmounted, so that the lock keeps a half-typed form. */}
      <View aria-hidden={locked} className={locked ? 'flex-1 opacity-0 web:invisible' : 'flex-1 bg-page opacity-100'}>
        <Suspense>{mainWanted && <Main />}</Suspense>
      </View>
      {locked && (
        <View className="absolute inset-0">
          <UnlockScreen />
        </View>
      )}
    </SafeAreaProvider>
  );
}
