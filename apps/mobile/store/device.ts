import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface DeviceState {
  activeCompanyId: string | null;
  figuresHidden: boolean;
  /** The server's clock less this phone's, as last seen. */
  clockOffsetMs: number;
}

/** What this phone remembers whoever is signed in. It holds no figure and no name. */
export const useDevice = create<DeviceState>()(
  persist((): DeviceState => ({ activeCompanyId: null, figuresHidden: false, clockOffsetMs: 0 }), {
    name: 'device',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setActiveCompany(activeCompanyId: string): void {
  useDevice.setState({ activeCompanyId });
}

export function toggleFiguresHidden(): void {
  useDevice.setState(({ figuresHidden }) => ({ figuresHidden: !figuresHidden }));
}

/** Replies take a varying time to arrive, and following that would only write to the disk more. */
const CLOCK_TOLERANCE_MS = 2000;

export function noteServerTime(serverTime: number): void {
  const clockOffsetMs = serverTime - Date.now();
  if (Math.abs(clockOffsetMs - useDevice.getState().clockOffsetMs) > CLOCK_TOLERANCE_MS)
    useDevice.setState({ clockOffsetMs });
}

/** Now by the server's clock, even on a phone whose own is wrong. */
export function serverNow(): number {
  return Date.now() + useDevice.getState().clockOffsetMs;
}
