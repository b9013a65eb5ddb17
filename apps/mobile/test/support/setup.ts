import { afterEach, beforeEach, jest } from '@jest/globals';
import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import { AppState } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { resetCentre } from './notification-centre';
import { listenToAppState, phone, resetPhone } from './phone';
import { server, startServer } from './server';

jest.mock('expo-secure-store', () => jest.requireActual<any>('./phone').secureStore);
jest.mock('expo-local-authentication', () => jest.requireActual<any>('./phone').localAuthentication);
jest.mock('expo-localization', () => jest.requireActual<any>('./phone').localization);
jest.mock('expo-notifications', () => jest.requireActual<any>('./notification-centre').notifications);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual<any>('node:crypto').randomUUID }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<any>('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 20_000 });

function hush(level: 'warn' | 'error', message: string) {
  const log = console[level];
  console[level] = (...parts) => void (String(parts[0]).includes(message) || log(...parts));
}

// Replies come over a real socket whenever they are ready, so no `act` could wrap them. Tests wait for what shows.
hush('error', 'not wrapped in act');
// The toast library still uses it.
hush('warn', 'SafeAreaView has been deprecated');

beforeEach(async () => {
  await startServer();
  resetPhone();
  resetCentre();
  Date.now = () => server.services.now() + phone.clockErrorMs;
  Object.assign(AppState, { currentState: 'active', addEventListener: listenToAppState });
});

afterEach(async () => {
  await cleanupAsync();
  await server.close();
});
