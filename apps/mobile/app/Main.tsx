import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import * as z from 'zod';
import { KeyboardProvider } from '@/components/ui/keyboard';
import { ThemeProviders } from '@/components/ui/ThemeProviders';
import { useServerWatch } from '@/hooks/useServerWatch';
import { eraseSharedFiles } from '@/lib/device/files';
import { useIsLocked, useLock } from '@/store/lock';
import { useSession } from '@/store/session';
import { NameScreen } from './access/NameScreen';
import { PinSetupScreen } from './access/PinSetupScreen';
import { SignInScreen } from './access/SignInScreen';
import { FaultScreen } from './FaultScreen';
import { UserScope } from './UserScope';

// Compiling parsers needs eval, which the web app's content policy forbids and a phone's engine does slowly.
z.config({ jitless: true });

function CurrentStep(): ReactNode {
  const user = useSession((state) => state.session?.user);
  const hasPin = useLock((state) => state.lock !== null);
  useEffect(() => {
    if (!user) eraseSharedFiles();
  }, [user]);

  if (!user) return <SignInScreen />;
  if (user.needsName) return <NameScreen />;
  if (!hasPin) return <PinSetupScreen userId={user.id} />;
  return (
    <ErrorBoundary key={user.id} FallbackComponent={FaultScreen}>
      <UserScope user={user} />
    </ErrorBoundary>
  );
}

/** At a cold start this mounts after the dark unlock screen, and so would overrule it. */
function AppStatusBar(): ReactNode {
  return <StatusBar style={useIsLocked() ? 'light' : 'auto'} />;
}

export default function Main(): ReactNode {
  useServerWatch();
  return (
    <KeyboardProvider>
      <ThemeProviders>
        <AppStatusBar />
        <CurrentStep />
      </ThemeProviders>
    </KeyboardProvider>
  );
}
