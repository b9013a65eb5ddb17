import type { Page } from '@playwright/test';
import { expect, inspectScreen, test } from './support/fixtures';
import { button, choosePin, field, kpi, restart, signInWithCode, tab, text } from './support/phone';
import { enterDay } from './support/records';
import { cachedKeys, changeAccess, dialog, dialogButton, invite, memberCard, seedTwoMore } from './support/team';

const NO_PERMISSION = "You don't have permission for this company";
const TRADERS = 'Sample Traders';

const openCompany = (page: Page, name: string, role: string) => button(page, new RegExp(`^${name}, ${role}`)).click();

async function switchCompany(page: Page, name: string, role: string) {
  await tab(page, 'Dashboard').click();
  await button(page, /, switch company$/).click();
  await openCompany(page, name, role);
}

test('Data View sees the company with no add button, and a forced write is refused (acceptance check 6)', async ({
  server,
  owner,
  company,
  openApp,
}) => {
  await company.close('2026-05-03', 1500);
  const ownerPage = await openApp(owner, { company, path: '/app/more' });
  await button(ownerPage, /^Team/).click();
  await invite(ownerPage, 'accountant@example.com', 'Data View', []);

  const page = await openApp();
  await signInWithCode(page, server, 'Accountant@example.com');
  await field(page, 'Your name').fill('Firm Accountant');
  await button(page, 'Continue').click();
  await choosePin(page);
  await expect(text(page, 'Demo Owner shared Sample Traders with you as Data View')).toBeVisible();
  await inspectScreen(page, 'news-shared');
  await openCompany(page, TRADERS, 'Data View');
  await expect(kpi(page, 'MTD sales')).toContainText('₹1,500');
  await button(page, 'Got it').click();
  await tab(page, 'Daily').click();
  await expect(button(page, /^Sun, 3 May, Closed/)).toBeVisible();
  await expect(button(page, 'Add record')).toHaveCount(0);

  const forced = await page.evaluate(async (path) => {
    const { token } = JSON.parse(localStorage.session).state.session;
    const reply = await fetch(path, {
      method: 'PUT',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify({ salesByCategory: { Retail: 1 } }),
    });
    return { status: reply.status, ...(await reply.json()) };
  }, company.dayPath('2026-05-04'));
  expect(forced).toMatchObject({ status: 403, error: { message: NO_PERMISSION } });
  expect(await owner.status('GET', company.dayPath('2026-05-04'))).toBe(404);

  await restart(page);
  await tab(page, 'Dashboard').click();
  await expect(kpi(page, 'MTD sales')).toBeVisible();
  await expect(button(page, 'Got it')).toBeHidden();
  expect((await owner.ok('GET', '/notifications')).items).toMatchObject([{ type: 'member_joined' }]);
});

test('an owner, a clerk and an accountant share three companies', async ({ server, owner, company, openApp }) => {
  test.slow();
  const { mills, cafe } = await seedTwoMore(server, owner);
  await company.close('2026-05-03', 1500);
  await mills.close('2026-05-03', 7654);
  const ownerPage = await openApp(owner, { company, path: '/app/team' });
  const clerk = await openApp(await server.signIn('clerk@example.com', 'Shop Clerk'));
  await expect(text(clerk, 'Create your first company')).toBeVisible();

  await test.step('both are invited and join, the clerk without signing in again', async () => {
    await invite(ownerPage, 'clerk@example.com', 'Data Entry', [TRADERS]);
    await invite(ownerPage, '98765 43210', 'Data View', [TRADERS, 'Sample Mills']);
    await restart(clerk);
    await expect(text(clerk, 'Demo Owner shared Sample Traders with you as Data Entry')).toBeVisible();
    await button(clerk, 'Got it').click();
  });
  const accountant = await openApp(await server.signIn('9876543210', 'Firm Accountant'));
  await expect(text(accountant, 'shared Sample Mills and Sample Traders with you as Data View')).toBeVisible();
  await expect(text(accountant, 'Sample Cafe')).toBeHidden();
  await button(accountant, 'Got it').click();

  await test.step('the clerk has one role in one company and another in the next', async () => {
    await restart(ownerPage);
    await changeAccess(ownerPage, 'Shop Clerk', { 'Sample Cafe': 'Data View' });
    await restart(clerk);
    await button(clerk, 'Got it').click();
    await openCompany(clerk, 'Sample Cafe', 'Data View');
    await expect(tab(clerk, 'Reports')).toBeVisible();
    await switchCompany(clerk, TRADERS, 'Data Entry');
    await expect(clerk.getByRole('tab')).toHaveText([/Dashboard/, /Daily/, /More/]);
    await tab(clerk, 'Daily').click();
    await button(clerk, /^Sun, 3 May, Closed/).waitFor();
  });

  await test.step('demoted while offline, the clerk keeps the queued draft as Not applied', async () => {
    await clerk.context().setOffline(true);
    await enterDay(clerk, '9 May', 4321);
    await changeAccess(ownerPage, 'Shop Clerk', { [TRADERS]: 'Data View' });
    await clerk.context().setOffline(false);
    await expect(button(clerk, 'Add record')).toBeHidden();
    await expect(clerk.getByRole('heading', { name: 'Daily records' })).toBeVisible();
    await expect(tab(clerk, 'Reports')).toBeVisible();

    await tab(clerk, 'Dashboard').click();
    await expect(text(clerk, 'Demo Owner changed your role in Sample Traders to Data View')).toBeVisible();
    await inspectScreen(clerk, 'news-changed');
    await button(clerk, 'See unsent').click();
    const parked = clerk.getByTestId('unsent 2026-05-09');
    for (const words of ['Not applied', NO_PERMISSION, '₹4,321']) await expect(parked).toContainText(words);
    expect(await owner.status('GET', company.dayPath('2026-05-09'))).toBe(404);
  });

  await test.step("revoked, the accountant's phone drops that company's figures and no other's", async () => {
    await openCompany(accountant, TRADERS, 'Data View');
    await expect(kpi(accountant, 'MTD sales')).toContainText('₹1,500');
    await switchCompany(accountant, 'Sample Mills', 'Data View');
    await expect(kpi(accountant, 'MTD sales')).toContainText('₹7,654');
    const stored = () => accountant.evaluate(() => JSON.stringify(localStorage));
    await expect.poll(stored).toContain(':765400');

    await changeAccess(ownerPage, 'Firm Accountant', { 'Sample Mills': 'No access' });
    await expect(memberCard(ownerPage, 'Firm Accountant')).toContainText('Data View · Sample Traders');
    // Any contact will do, and the app may have made one of its own by now.
    await accountant.evaluate(() => document.querySelector<HTMLElement>('[aria-label="Refresh"]')?.click());
    await expect(text(accountant, 'Your access to Sample Mills has ended')).toBeVisible();
    await inspectScreen(accountant, 'news-ended');
    await expect.poll(() => cachedKeys(accountant, mills.id)).toEqual([]);
    expect(await stored()).not.toContain(':765400');
    expect(await cachedKeys(accountant, company.id)).not.toEqual([]);
    expect(await cachedKeys(accountant, cafe.id)).toEqual([]);
  });
});

test('a new role closes the reports that were open, and erases them from the phone', async ({
  owner,
  company,
  openApp,
}) => {
  await company.close('2026-05-03', { salesByCategory: {}, operatingExpense: 800 });
  const accountant = await company.addMember('view');
  const page = await openApp(accountant, { company, path: '/app/reports' });
  const cachedReports = async () => (await cachedKeys(page, company.id)).filter((key) => key.includes('monthly'));
  await expect.poll(cachedReports).not.toEqual([]);

  await owner.ok('PATCH', `${company.path}/members/${accountant.user.id}`, { role: 'entry' });
  await tab(page, 'Daily').click();
  await expect(button(page, 'Add record')).toBeVisible();
  await expect(tab(page, 'Reports')).toBeHidden();
  await expect.poll(cachedReports).toEqual([]);
});

test('removed with a draft queued, a clerk loses the company and its notifications, and keeps the draft', async ({
  server,
  owner,
  company,
  openApp,
}) => {
  const clerk = await company.addMember('entry');
  await company.close('2026-05-03', 1500);
  const page = await openApp(clerk, { company, path: '/app/daily' });
  const cached = () =>
    page.evaluate(() =>
      Object.entries(localStorage)
        .filter(([key]) => key.startsWith('cache'))
        .join(),
    );
  await expect.poll(cached).toContain('record_closed');
  await page.context().setOffline(true);
  await enterDay(page, '9 May', 4321);
  await owner.ok('DELETE', `${company.path}/members/${clerk.user.id}`);
  await page.context().setOffline(false);

  await expect(text(page, 'No companies shared with you yet')).toBeVisible();
  await expect.poll(cached).not.toContain(company.id);
  server.switches.offline = true;
  await restart(page);
  await expect(text(page, 'Your access to Sample Traders has ended')).toBeVisible();
  await button(page, 'See unsent').click();
  for (const words of [TRADERS, 'Not applied', '₹4,321'])
    await expect(page.getByTestId('unsent 2026-05-09')).toContainText(words);
});

test('a member leaves, warned of an unsent draft, and only with a connection', async ({
  server,
  owner,
  company,
  openApp,
}) => {
  const page = await openApp(await company.addMember('entry'), { company, path: '/app/daily' });
  await button(page, 'Add record').waitFor();
  server.switches.offline = true;
  await enterDay(page, '9 May', 4321);
  await tab(page, 'More').click();
  await button(page, /^Leave company/).click();
  await expect(dialog(page)).toContainText('1 unsent draft');
  await expect(dialog(page)).toContainText('Team changes need a connection.');
  await inspectScreen(page, 'leave');

  server.switches.offline = false;
  await expect(dialog(page)).not.toContainText('unsent draft');
  await dialogButton(page, 'Leave').click();
  await expect(text(page, 'No companies shared with you yet')).toBeVisible();
  await expect(button(page, 'Got it')).toBeHidden();
  expect(await owner.status('GET', company.dayPath('2026-05-09'))).toBe(200);
  const ownerPage = await openApp(owner, { company, path: '/app/access-log' });
  await expect(text(ownerPage, 'Shop Clerk left Sample Traders')).toBeVisible();
});

const CLOSED_LINKS = {
  entry: ['/app/review', '/app/import', '/app/export', '/app/edit-company'],
  view: ['/app/review', '/app/import', '/app/edit-company'],
} as const;

for (const role of ['entry', 'view'] as const) {
  test(`links that the ${role} role may not open say so`, async ({ company, openApp }) => {
    const member = await company.addMember(role);
    for (const path of CLOSED_LINKS[role]) {
      const page = await openApp(member, { company, path });
      await expect(text(page, NO_PERMISSION), path).toBeVisible();
      await page.close();
    }
  });
}

test('a link to a hidden tab leads to the dashboard, and one to a draft is read-only for Data View', async ({
  company,
  openApp,
}) => {
  const clerk = await company.addMember('entry');
  for (const path of ['/app/reports', '/app/balance-sheet']) {
    const page = await openApp(clerk, { company, path });
    await expect(kpi(page, 'MTD sales')).toBeVisible();
    await page.close();
  }
  await company.save('2026-05-09', 4321);
  const page = await openApp(await company.addMember('view'), { company, path: '/app/day/2026-05-09' });
  await expect(text(page, '₹4,321').first()).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(button(page, 'Save draft')).toHaveCount(0);
});
