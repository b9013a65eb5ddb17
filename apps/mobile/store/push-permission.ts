import { create } from 'zustand';
import { pushChannel } from '@/lib/push/channel';
import type { PermissionState } from '@/lib/push/push-channel';

/** Null until the phone has said. */
export const usePushPermission = create<PermissionState | null>()(() => null);

export async function readPushPermission(): Promise<void> {
  usePushPermission.setState(await pushChannel.permissionState(), true);
}

export function askPushPermission(): void {
  void pushChannel.requestPermission().then(readPushPermission);
}

export function openPushSettings(): void {
  void pushChannel.openSettings().then(readPushPermission);
}
