import { beforeEach } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
// Compiled here, so that its first, slow load is no part of any test's wait.
import '@/app/Main';
import { Root } from '@/app/Root';
import { navigationRef } from '@/lib/navigation';
import { setActiveCompany, useDevice } from '@/store/device';
import { setPin, useLock } from '@/store/lock';
import { usePushPermission } from '@/store/push-permission';
import { startSession, useSession } from '@/store/session';
import { seedCompany } from '../../../../e2e/support/company';
import type { SignedIn } from '../../../server/test/support/stand-in';
import { phone } from './phone';
import { server } from './server';

export const PIN = '1234';

function forgetWhatWasInMemory() {
  usePushPermission.setState(null, true);
  useSession.setState({ session: null, endedBecause: null, tokenToRevoke: null });
  useLock.setState({ lock: null, unlocked: false });
}

beforeEach(async () => {
  forgetWhatWasInMemory();
  useDevice.setState({ activeCompanyId: null, figuresHidden: false, clockOffsetMs: 0 });
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  await AsyncStorage.clear();
});

/** An owner, and their "Sample Traders", selling Retail and Wholesale. */
export async function seedOwner(companyFields?: object) {
  const owner = await server.signIn('owner@example.com', 'Demo Owner');
  return { owner, company: await seedCompany(server, owner, companyFields) };
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function typePin(pin = PIN) {
  for (const digit of pin) await press(digit);
}

interface Launch {
  /** The active company; without one, the app opens on the company list. */
  company?: { id: string };
  biometricEnabled?: boolean;
}

/** Leaves on the phone what signing in and setting the PIN would. */
export function installFor({ token, user }: SignedIn, { company, biometricEnabled = false }: Launch = {}) {
  startSession({ token, user });
  setPin(user.id, PIN, biometricEnabled);
  if (company) setActiveCompany(company.id);
}

/** Starts the whole app with only what the keychain holds, so at the lock screen. */
export async function coldStart() {
  const kept = new Map(phone.keychain);
  forgetWhatWasInMemory();
  phone.keychain = kept;
  await Promise.all([useSession.persist.rehydrate(), useLock.persist.rehydrate()]);
  render(<Root />);
}

export async function restart() {
  screen.unmount();
  await coldStart();
}

export async function goTo(route: string, params?: object) {
  await waitFor(() => navigationRef.getRootState().key);
  act(() => navigationRef.navigate(route, params));
}

/** The whole app, unlocked for this user. A tab is `{ route: 'Home', params: { screen: 'Daily' } }`. */
export async function openApp(
  user: SignedIn,
  { route, params, ...launch }: Launch & { route?: string; params?: object } = {},
) {
  installFor(user, launch);
  render(<Root />);
  await screen.findByRole(launch.company ? 'tab' : 'heading', { name: launch.company ? 'Dashboard' : 'Companies' });
  if (route) await goTo(route, params);
}

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => phone.appStateListeners.forEach((listener) => listener(state)));
}

/** Puts the app in the background, and brings it back so many minutes later. */
export function leaveFor(minutes: number) {
  setAppState('background');
  server.setNow(new Date(server.services.now() + minutes * 60_000).toISOString());
  setAppState('active');
}

export async function signOut() {
  await goTo('Home', { screen: 'More' });
  await press('Sign out');
  await screen.findByText('Sign out?');
  fireEvent.press(screen.getAllByRole('button', { name: /^Sign out/ }).at(-1)!);
}
