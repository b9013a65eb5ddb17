import type { Page } from '@playwright/test';
import { seedCompany } from './support/company';
import { expect, inspectScreen, test } from './support/fixtures';
import { button, restart, tab, text } from './support/phone';

const LIST = '/app/notifications';
const DAY = '2026-05-03';

const cards = (page: Page) => button(page, /, \d+ May 2026, \d+:\d\d [ap]m$/);
const typeSwitch = (page: Page, name: string) => page.getByRole('switch', { name });
const emit = (page: Page, subject: object, tapped: boolean) =>
  page.evaluate((push) => (globalThis as any).localPushChannel.emit(push), { subject, tapped });

test('a member sees that a day was reopened, and opens it (acceptance check 7)', async ({
  owner,
  company,
  openApp,
}) => {
  const clerk = await company.addMember('entry');
  await company.close(DAY, 1500);
  await owner.ok('POST', `${company.dayPath(DAY)}/reopen`, { reason: 'Returns were left out' });

  const page = await openApp(clerk, { company });
  await expect(tab(page, 'More')).toHaveAccessibleName('More, 2 unread');
  await tab(page, 'More').click();
  await button(page, 'Notifications, 2 unread').click();
  await expect(cards(page).first()).toHaveAccessibleName(/^Unread, 3 May 2026 was reopened, .*Returns were left out/);

  await cards(page).first().click();
  await expect(page).toHaveURL(new RegExp(`/app/day/${DAY}`));
  await page.goBack();
  await expect(cards(page).first()).toHaveAccessibleName(/^3 May 2026 was reopened/);
  await expect(text(page, '1 unread')).toBeVisible();
  await inspectScreen(page, 'notifications');

  await button(page, 'Mark all as read').click();
  await expect(text(page, 'All read')).toBeVisible();
  await button(page, 'Back').click();
  await expect(tab(page, 'More')).toHaveAccessibleName('More');
});

test("a tap switches to the notification's company", async ({ server, owner, company, openApp }) => {
  const bakery = await seedCompany(server, owner, { name: 'Corner Bakery' });
  await bakery.addMember('view');
  const { secret } = await owner.ok('POST', `${bakery.path}/connector-secret`);
  const amounts = {
    currentAssets: 5000,
    currentLiabilities: 2000,
    fixedAssets: 8000,
    loans: 3000,
    otherLiabilities: 0,
  };
  await server.client(secret).ok('POST', `${bakery.path}/snapshots`, amounts);

  const page = await openApp(owner, { company, path: LIST });
  await button(page, / joined, Corner Bakery/).click();
  await expect(page).toHaveURL(/\/app\/team/);
  await button(page, 'Back').click();
  await button(page, /Balance sheet synced/).click();
  await expect(tab(page, 'Balance sheet')).toHaveAttribute('aria-selected', 'true');
  await tab(page, 'Dashboard').click();
  await expect(button(page, 'Corner Bakery, switch company')).toBeVisible();
});

test('a push refreshes the count, and a tapped one opens its day', async ({ company, openApp }) => {
  const page = await openApp(await company.addMember('view'), { company });
  await expect(tab(page, 'More')).toHaveAccessibleName('More');
  await company.close(DAY, 100);
  const subject = { type: 'record_closed', companyId: company.id, date: DAY };
  await emit(page, subject, false);
  await expect(tab(page, 'More')).toHaveAccessibleName('More, 1 unread');
  await emit(page, subject, true);
  await expect(page).toHaveURL(new RegExp(`/app/day/${DAY}`));
});

test("the reminder is listed, and a server with a gateway never gets the browser's made-up token", async ({
  server,
  company,
  openApp,
}) => {
  server.services.senders.push = async () => undefined;
  const page = await openApp(await company.addMember('entry'), { company, path: LIST });
  await expect(text(page, 'No notifications yet')).toBeVisible();
  await inspectScreen(page, 'notifications-empty');

  server.setNow('2026-05-10T14:31:00Z');
  await server.runJobs();
  await restart(page);
  await expect(cards(page)).toHaveAccessibleName(/^Unread, No record yet for 10 May 2026/);
  expect(await server.services.db.selectFrom('pushTokens').selectAll().execute()).toEqual([]);
});

test('with permission denied the list still fills, under a banner', async ({ owner, company, openApp }) => {
  await company.addMember('view');
  const page = await openApp(owner, { company, path: LIST, viewport: { width: 320, height: 640 } });
  await expect(cards(page)).toHaveCount(1);
  await page.evaluate(() => {
    (globalThis as any).localPushChannel.setPermission('denied');
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
  await expect(text(page, 'Alerts are off')).toBeVisible();
  await inspectScreen(page, 'notifications-denied-narrow');
  await button(page, 'Open settings').click();
  await expect(text(page, 'Alerts are off')).toBeHidden();
});

test('a long list comes a page at a time', async ({ company, openApp }) => {
  const accountant = await company.addMember('view');
  for (const month of ['03', '04'])
    for (let day = 1; day <= 26; day++) await company.close(`2026-${month}-${String(day).padStart(2, '0')}`, 100);
  const page = await openApp(accountant, { company, path: LIST });
  await expect(text(page, '52 unread')).toBeVisible();

  const scrollTo = (name: string | RegExp) =>
    expect(async () => {
      await cards(page).last().scrollIntoViewIfNeeded();
      await expect(button(page, name)).toBeVisible({ timeout: 500 });
    }).toPass();
  await scrollTo(/, 3 Mar 2026 was closed/);
  await button(page, 'Show earlier').click();
  await scrollTo(/, 1 Mar 2026 was closed/);
  await expect(button(page, 'Show earlier')).toBeHidden();
});

test('a switched-off type leaves the list, and a switch that fails moves back', async ({
  server,
  company,
  openApp,
}) => {
  const clerk = await company.addMember('entry');
  await company.close(DAY, 100);
  const page = await openApp(clerk, { company, path: LIST });
  await expect(cards(page)).toHaveCount(1);
  await button(page, 'Notification settings').click();

  server.switches.delayMs = 300;
  await typeSwitch(page, 'Record closed').click();
  await typeSwitch(page, 'Sync done').click();
  await expect.poll(async () => (await clerk.ok('GET', '/notification-prefs')).enabledTypes).toHaveLength(6);
  await inspectScreen(page, 'notification-settings');

  server.switches.offline = true;
  await typeSwitch(page, 'Daily reminder').click();
  await expect(text(page, 'The server cannot be reached')).toBeVisible();
  await expect(typeSwitch(page, 'Daily reminder')).toBeChecked();
  await expect(typeSwitch(page, 'Record closed')).not.toBeChecked();

  server.switches.offline = false;
  await button(page, 'Back').click();
  await expect(text(page, 'No notifications yet')).toBeVisible();
});

test("offline, the list is the cached one, and a revoked company's notifications are not in it", async ({
  server,
  owner,
  company,
  openApp,
}) => {
  const bakery = await seedCompany(server, owner, { name: 'Corner Bakery' });
  const clerk = await company.addMember('entry');
  await bakery.addMember('entry');
  await company.close(DAY, 100);
  await bakery.close(DAY, 100);
  const page = await openApp(clerk, { company, path: LIST });
  await expect(cards(page)).toHaveCount(2);

  await owner.ok('DELETE', `${bakery.path}/members/${clerk.user.id}`);
  await button(page, /was closed, Corner Bakery/).click();
  await expect(text(page, "You don't have permission for this company").first()).toBeVisible();
  await page.goBack();
  await expect(cards(page)).toHaveCount(1);

  server.switches.offline = true;
  await restart(page);
  await expect(text(page, /^Last updated/)).toBeVisible();
  await expect(cards(page)).toHaveAccessibleName(/Sample Traders/);
  await inspectScreen(page, 'notifications-offline');
});

test('a list that cannot be loaded offers a retry', async ({ server, owner, openApp }) => {
  server.switches.offline = true;
  const page = await openApp(owner, { path: LIST });
  await expect(text(page, 'Could not load this')).toBeVisible();
  await expect(button(page, 'Retry')).toBeVisible();
  server.switches.offline = false;
  await expect(text(page, 'No notifications yet')).toBeVisible();
});
