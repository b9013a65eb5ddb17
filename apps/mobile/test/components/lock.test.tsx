import { describe, expect, test } from '@jest/globals';
import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { coldStart, installFor, leaveFor, openApp, press, restart, seedOwner, typePin } from '../support/app';
import { phone } from '../support/phone';

const BIOMETRIC_KEY = 'Unlock with face or fingerprint';
const dashboardTab = () => screen.queryByRole('tab', { name: 'Dashboard' });
const seeDashboard = () => screen.findByRole('tab', { name: 'Dashboard' });

async function startLocked(biometricEnabled = false) {
  const { owner, company } = await seedOwner();
  installFor(owner, { company, biometricEnabled });
  await coldStart();
  return owner;
}

describe('biometrics', () => {
  test('a check that passes unlocks without the PIN', async () => {
    phone.biometrics = 'passes';
    await startLocked(true);
    await seeDashboard();
    expect(screen.queryByText('Enter your PIN')).toBeNull();
    expect(phone.biometricChecks).toBe(1);
  });

  test('failed checks are no wrong PINs, and the PIN still unlocks', async () => {
    phone.biometrics = 'fails';
    await startLocked(true);
    for (let again = 0; again < 5; again++) await press(BIOMETRIC_KEY);
    await waitFor(() => expect(phone.biometricChecks).toBe(6));
    expect(screen.getByText('Unlock to see your figures')).toBeOnTheScreen();
    expect(dashboardTab()).toBeNull();
    await typePin();
    await seeDashboard();
  });

  test('the switch under More turns on only after a check has passed', async () => {
    phone.biometrics = 'fails';
    const { owner, company } = await seedOwner();
    await openApp(owner, { company, route: 'Home', params: { screen: 'More' } });
    await screen.findByText('Your PIN always works too');
    const toggle = () => screen.getByLabelText('Face or fingerprint unlock');
    await fireEventAsync(toggle(), 'valueChange', true);
    expect(phone.biometricChecks).toBe(1);
    expect(phone.keychain.get('lock')).toContain('"biometricEnabled":false');

    phone.biometrics = 'passes';
    await fireEventAsync(toggle(), 'valueChange', true);
    await restart();
    await seeDashboard();
  });

  test.each([
    ['a phone that has none', 'absent', true],
    ['a user who has them switched off', 'passes', false],
  ] as const)('%s gets the PIN alone', async (_who, biometrics, enabled) => {
    phone.biometrics = biometrics;
    await startLocked(enabled);
    await typePin('123');
    expect(screen.queryByRole('button', { name: BIOMETRIC_KEY })).toBeNull();
    await typePin('4');
    await seeDashboard();
    expect(phone.biometricChecks).toBe(0);
  });
});

describe('time in the background', () => {
  test('five minutes lock the app, four do not, and a half-typed form is kept', async () => {
    const { owner, company } = await seedOwner();
    await openApp(owner, { company, route: 'NewCompany' });
    fireEvent.changeText(await screen.findByLabelText('Company name'), 'Half Typ');

    leaveFor(4);
    expect(screen.queryByText('Enter your PIN')).toBeNull();
    leaveFor(5);
    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Company name')).toBeNull();

    await typePin();
    expect(await screen.findByLabelText('Company name')).toHaveDisplayValue('Half Typ');
  });

  test('setting the clock back does not dodge the lock', async () => {
    const { owner, company } = await seedOwner();
    await openApp(owner, { company });
    leaveFor(-60);
    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });
});

describe('wrong PINs', () => {
  test('are counted across restarts, and the fifth ends the session', async () => {
    const owner = await startLocked();
    await typePin('000011112222');
    await restart();
    await screen.findByText('Wrong PIN. 2 tries left.');
    await typePin('3333');
    await restart();
    await typePin('4444');

    await screen.findByRole('button', { name: 'Send code' });
    await waitFor(async () => expect(await owner.status('GET', '/me')).toBe(401));
    await waitFor(() => expect([...phone.keychain.values()].join()).not.toMatch(new RegExp(`${owner.token}|pinHash`)));
  });

  test('are forgotten after the right one', async () => {
    await startLocked();
    await typePin('00001234');
    await seeDashboard();
    await restart();
    expect(await screen.findByText('Unlock to see your figures')).toBeOnTheScreen();
  });
});
