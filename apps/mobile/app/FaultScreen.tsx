import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { View } from '@/components/ui/primitives';
import { StateMessage } from '@/components/ui/StateMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { eraseCache } from '@/lib/cache-storage';
import { forgetAddress } from '@/lib/device/address-bar';

/** Stands in for a screen that could not be drawn. */
export function FaultScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const online = useIsOnline();
  async function startAgain(): Promise<void> {
    forgetAddress();
    // A damaged cache would fail the same way again, but without signal it is all that there is.
    if (online) await eraseCache();
    resetErrorBoundary();
  }
  return (
    <View className="flex-1 justify-center bg-page">
      <StateMessage
        icon="error-outline"
        title="This screen could not be shown"
        message="What you typed or saved is still on this phone."
        action={{ label: 'Start again', onPress: () => void startAgain() }}
      />
    </View>
  );
}
