import type { AppStateStatus } from 'react-native';

const newPhone = () => ({
  keychain: new Map<string, string>(),
  /** What the next face or fingerprint check does. */
  biometrics: 'absent' as 'passes' | 'fails' | 'absent',
  biometricChecks: 0,
  /** The phone's clock less the server's. `server.setNow` moves both. */
  clockErrorMs: 0,
  appStateListeners: new Set<(state: AppStateStatus) => void>(),
});

/** What the native modules' stand-ins read and write. */
export const phone = newPhone();

export function resetPhone() {
  Object.assign(phone, newPhone());
}

export const secureStore = {
  getItem: (key: string) => phone.keychain.get(key) ?? null,
  setItem: (key: string, value: string) => void phone.keychain.set(key, value),
  deleteItemAsync: async (key: string) => void phone.keychain.delete(key),
};

export const localAuthentication = {
  hasHardwareAsync: async () => phone.biometrics !== 'absent',
  isEnrolledAsync: async () => phone.biometrics !== 'absent',
  async authenticateAsync() {
    phone.biometricChecks += 1;
    return phone.biometrics === 'passes' ? { success: true } : { success: false, error: 'authentication_failed' };
  },
};

export const localization = {
  getCalendars: () => [{ timeZone: 'Asia/Kolkata' }],
  getLocales: () => [{ languageTag: 'en-IN', decimalSeparator: '.' }],
};

export function listenToAppState(_event: string, listener: (state: AppStateStatus) => void) {
  const { appStateListeners } = phone;
  appStateListeners.add(listener);
  return { remove: () => void appStateListeners.delete(listener) };
}
