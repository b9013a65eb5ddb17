import { serverInfoSchema } from '@insights/domain/schemas/account';
import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { ask, send } from '@/lib/api';
import { pushChannel } from '@/lib/push/channel';
import { useLock } from '@/store/lock';
import { askPushPermission, readPushPermission, usePushPermission } from '@/store/push-permission';
import { useSession } from '@/store/session';
import { useActiveCompanyIfAny } from '../useActiveCompany';
import { useNotificationPolling } from './useNotifications';
import { usePushArrivals } from './usePushArrivals';
import { useReminders } from './useReminders';

/** The user may change it in the phone's settings, so it is read at every return to the app. */
function usePermissionWatch(): void {
  useEffect(() => {
    void readPushPermission();
    return focusManager.subscribe((focused) => focused && void readPushPermission());
  }, []);
}

/** Asked once, when a company is first on show: by then there is something to be told about. */
function usePermissionQuestion(): void {
  const unasked = usePushPermission() === 'unasked';
  const unlocked = useLock((state) => state.unlocked);
  const hasCompany = useActiveCompanyIfAny() !== null;
  useEffect(() => {
    if (unasked && unlocked && hasCompany) askPushPermission();
  }, [unasked, unlocked, hasCompany]);
}

/** Whether the server has a push gateway; undefined until it has said. */
function useHasGateway(enabled: boolean): boolean | undefined {
  const queryFn = (): Promise<boolean> => ask(serverInfoSchema, { path: '/server-info' }).then(({ pushes }) => pushes);
  return useQuery({ queryKey: ['push-gateway'], queryFn, enabled }).data;
}

/** A query, so that it runs again at every return and reconnection: a token can change, and a call can fail. */
function useTokenBinding(enabled: boolean): void {
  const queryFn = async (): Promise<null> => {
    await send({ method: 'PUT', path: '/push-token', body: await pushChannel.register() });
    return null;
  };
  useQuery({ queryKey: ['push-token'], queryFn, enabled });
}

/** Not an effect's clean-up, which also runs when Android merely closes the app's window. */
function useClearAtSignOut(): void {
  useEffect(() => useSession.subscribe(({ session }) => session === null && void pushChannel.clear()), []);
}

/**
 * The phone either gives the server its token or raises the reminder itself, never both, so nobody is reminded twice:
 * not even when the server gains a gateway while the app is closed.
 */
export function usePush(): void {
  const reachable = usePushPermission() === 'granted' && !pushChannel.isLocal;
  const hasGateway = useHasGateway(reachable);
  usePermissionWatch();
  usePermissionQuestion();
  useTokenBinding(reachable && hasGateway === true);
  useReminders(reachable && hasGateway === false);
  useClearAtSignOut();
  usePushArrivals();
  useNotificationPolling();
}
