import { describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { navigationRef } from '@/lib/navigation';
import { useDevice } from '@/store/device';
import { seedCompany } from '../../../../e2e/support/company';
import { coldStart, goTo, installFor, leaveFor, openApp, press, seedOwner, signOut, typePin } from '../support/app';
import { centre, deliver, DEVICE_TOKEN, tap } from '../support/notification-centre';
import { server } from '../support/server';

const boundTokens = () => server.services.db.selectFrom('pushTokens').select(['token', 'platform']).execute();
const currentRoute = () => navigationRef.getCurrentRoute();

function addGateway() {
  server.services.senders.push = async () => undefined;
}

describe('the permission', () => {
  test('is asked for once, after the unlock and with a company on show', async () => {
    const { owner } = await seedOwner();
    installFor(owner);
    await coldStart();
    await screen.findByText('Sample Traders', { includeHiddenElements: true });
    await typePin();
    await screen.findByText('Sample Traders');
    expect(centre.questions).toBe(0);

    await press(/^Sample Traders/);
    await waitFor(() => expect(centre.questions).toBe(1));
    leaveFor(5);
    await typePin();
    await goTo('Notifications');
    await screen.findByRole('button', { name: 'Open settings' });
    expect(centre.questions).toBe(1);
  });

  test('is not asked for over the lock screen', async () => {
    const { owner, company } = await seedOwner();
    installFor(owner, { company });
    await coldStart();
    await screen.findByText('Net revenue', { includeHiddenElements: true });
    expect(centre.questions).toBe(0);
    await typePin();
    await waitFor(() => expect(centre.questions).toBe(1));
  });

  test('denied: the list still fills, and a banner offers the settings until it is granted there', async () => {
    addGateway();
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const { owner, company } = await seedOwner();
    await company.addMember('view');
    await openApp(owner, { company, route: 'Notifications' });
    await screen.findByText(/ joined$/);
    await press('Open settings');
    expect(openSettings).toHaveBeenCalled();
    expect(await boundTokens()).toEqual([]);

    centre.permission = 'granted';
    leaveFor(1);
    await waitFor(() => expect(screen.queryByText('Alerts are off')).toBeNull());
    await waitFor(async () => expect(await boundTokens()).toHaveLength(1));
  });

  test("granted: the device's own token is bound, a push refreshes the count, and signing out unbinds it", async () => {
    addGateway();
    centre.answer = 'granted';
    const { company } = await seedOwner();
    const clerk = await company.addMember('entry');
    await openApp(clerk, { company });
    await waitFor(async () => expect(await boundTokens()).toEqual([{ token: DEVICE_TOKEN, platform: Platform.OS }]));
    expect(centre.scheduled.size).toBe(0);

    await company.close('2026-05-03', 100);
    const { message } = await server.services.db
      .selectFrom('outbox')
      .select('message')
      .where('channel', '=', 'push')
      .executeTakeFirstOrThrow();
    act(() => deliver(JSON.parse(message).data));
    await press('More, 1 unread', 'tab');

    await signOut();
    await waitFor(async () => expect(await boundTokens()).toEqual([]));
    expect(centre.tray).toEqual([]);
  });
});

describe('a tapped push', () => {
  test('that starts the app waits for the PIN, then opens its day in its company and is read', async () => {
    const { owner, company } = await seedOwner();
    const bakery = await seedCompany(server, owner, { name: 'Corner Bakery' });
    const clerk = await bakery.addMember('entry');
    await bakery.save('2026-05-03', 100, clerk);
    await clerk.ok('POST', `${bakery.dayPath('2026-05-03')}/submit`, {});
    const [{ id, type, date }] = (await owner.ok('GET', '/notifications')).items;
    tap({ notificationId: id, type, companyId: bakery.id, date });

    installFor(owner, { company });
    await coldStart();
    await screen.findByText('Net revenue', { includeHiddenElements: true });
    expect(useDevice.getState().activeCompanyId).toBe(company.id);
    await typePin();
    await waitFor(() => expect(currentRoute()).toMatchObject({ name: 'Record', params: { date: '2026-05-03' } }));
    expect(useDevice.getState().activeCompanyId).toBe(bakery.id);
    await waitFor(async () => expect((await owner.ok('GET', '/notifications')).items[0].read).toBe(true));
    expect(centre.lastTap).toBeNull();
  });

  test('opens the balance sheet from a company whose role has no such tab', async () => {
    const { company } = await seedOwner();
    const clerk = await company.addMember('entry');
    const own = await seedCompany(server, clerk, { name: 'Corner Bakery' });
    await openApp(clerk, { company });
    act(() => tap({ type: 'sync_failed', companyId: own.id }));
    await waitFor(() => expect(currentRoute()?.name).toBe('BalanceSheet'));
  });

  test('does not switch company under a half-typed form', async () => {
    const { owner, company } = await seedOwner();
    const bakery = await seedCompany(server, owner, { name: 'Corner Bakery' });
    await openApp(owner, { company, route: 'EditCompany' });
    fireEvent.changeText(await screen.findByLabelText('Company name'), 'Half Typ');
    act(() => tap({ type: 'member_joined', companyId: bakery.id }));
    await press('Keep editing');
    expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Half Typ');
    expect(useDevice.getState().activeCompanyId).toBe(company.id);
  });

  test('of a company that is no longer shared says so, and stays', async () => {
    const { owner, company } = await seedOwner();
    await openApp(owner, { company });
    act(() => tap({ type: 'record_closed', companyId: 'gone', date: '2026-05-03' }));
    await screen.findByText("You don't have permission for this company");
    expect(currentRoute()?.name).toBe('Dashboard');
  });
});
