import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { PIN_TRIES } from '@/constants/config';
import { hashPin } from '@/lib/pin';
import { secureStorage } from '@/lib/device/secure-storage';
import { endSession, useSession } from './session';

export interface DeviceLock {
  userId: string;
  pinHash: string;
  salt: string;
  biometricEnabled: boolean;
  failedAttempts: number;
}

interface LockState {
  lock: DeviceLock | null;
  /** Never stored, so a cold start is locked. */
  unlocked: boolean;
}

export const useLock = create<LockState>()(
  persist((): LockState => ({ lock: null, unlocked: false }), {
    name: 'lock',
    version: 1,
    storage: createJSONStorage(() => secureStorage),
    partialize: ({ lock }) => ({ lock }),
  }),
);

/** Whether the unlock screen covers the app. */
export function useIsLocked(): boolean {
  const signedIn = useSession((state) => state.session !== null);
  return useLock((state) => state.lock !== null && !state.unlocked) && signedIn;
}

function changeLock(change: Partial<DeviceLock>): void {
  useLock.setState(({ lock }) => ({ lock: lock && { ...lock, ...change } }));
}

export function setPin(userId: string, pin: string, biometricEnabled: boolean): void {
  const salt = randomUUID();
  useLock.setState({
    lock: { userId, pinHash: hashPin(pin, salt), salt, biometricEnabled, failedAttempts: 0 },
    unlocked: true,
  });
}

export function setBiometricEnabled(biometricEnabled: boolean): void {
  changeLock({ biometricEnabled });
}

export function lockApp(): void {
  useLock.setState({ unlocked: false });
}

export function unlockApp(): void {
  changeLock({ failedAttempts: 0 });
  useLock.setState({ unlocked: true });
}

export function erasePin(): void {
  useLock.setState({ lock: null, unlocked: false });
}

/** The session goes first, so that the app is never signed in without a PIN to ask for. */
export function forgetPin(because: string): void {
  endSession(because);
  erasePin();
}

/** Every check counts towards the lockout, wherever the PIN was asked for. */
export function tryPin(pin: string): boolean {
  const { lock } = useLock.getState();
  if (!lock) return false;
  if (hashPin(pin, lock.salt) === lock.pinHash) {
    unlockApp();
    return true;
  }
  const failedAttempts = lock.failedAttempts + 1;
  if (failedAttempts < PIN_TRIES) changeLock({ failedAttempts });
  else forgetPin(`The PIN was wrong ${PIN_TRIES} times. Sign in again to set a new one.`);
  return false;
}
