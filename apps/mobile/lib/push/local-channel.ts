import type { PermissionState, PushChannel, ReceivedPush } from './push-channel';

export interface LocalChannel extends PushChannel {
  emit: (push: ReceivedPush) => void;
  setPermission: (state: PermissionState) => void;
}

/** For where there is no push service. Tests drive it through `emit` and `setPermission`. */
export function createLocalChannel(): LocalChannel {
  const handlers = new Set<(push: ReceivedPush) => void>();
  let permission: PermissionState = 'granted';
  const grant = async (): Promise<void> => void (permission = 'granted');
  const nothingToDo = (): Promise<void> => Promise.resolve();
  return {
    isLocal: true,
    register: async () => ({ token: 'local-channel', platform: 'android' }),
    onReceive: (handler) => {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    permissionState: async () => permission,
    requestPermission: grant,
    openSettings: grant,
    setReminders: nothingToDo,
    clear: nothingToDo,
    emit: (push) => handlers.forEach((handler) => handler(push)),
    setPermission: (state) => (permission = state),
  };
}
