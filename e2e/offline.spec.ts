import type { Page } from '@playwright/test';
import { expect, inspectScreen, test } from './support/fixtures';
import { button, choosePin, field, kpi, restart, sharedBy, signInWithCode, tab, text } from './support/phone';
import { addDay, DAILY, dayRow, enterDay, fillDay, historyOf, shown } from './support/records';

const NO_PERMISSION = "You don't have permission for this company";
const listLoaded = (page: Page) => shown(page, 'month totals').waitFor();

test('a draft saved in airplane mode is pending, and uploads on reconnecting (acceptance check 9)', async ({
  owner,
  company,
  openApp,
}) => {
  const page = await openApp(owner, { company, path: DAILY });
  await listLoaded(page);
  await page.context().setOffline(true);
  await addDay(page, '9 May');
  await fillDay(page, { Retail: 750 });
  await button(page, 'Close record').click();
  await expect(page.getByRole('alert')).toContainText('Closing needs a connection');
  await inspectScreen(page, 'editor-offline');
  await button(page, 'Save draft').click();

  await expect(dayRow(page, 'Sat, 9 May, Pending, ₹750')).toBeVisible();
  await expect(shown(page, 'month totals')).toContainText('Sales in 0 closed days₹0');
  await expect(tab(page, 'Daily')).toHaveAccessibleName('Daily, unsent drafts');
  await inspectScreen(page, 'daily-offline');
  expect(await owner.status('GET', company.dayPath('2026-05-09'))).toBe(404);

  await page.context().setOffline(false);
  await expect(dayRow(page, 'Sat, 9 May, Draft, ₹750')).toBeVisible();
  await expect(tab(page, 'Daily')).toHaveAccessibleName('Daily');
});

test('of three queued days, a closed one is not applied and the others land once, past a reload and a lost reply', async ({
  server,
  owner,
  company,
  openApp,
}) => {
  const page = await openApp(await company.addMember('entry'), { company, path: DAILY });
  await listLoaded(page);
  await page.context().route('**/companies/**', (route) => route.abort());
  for (const day of [3, 4, 5]) await enterDay(page, `${day} May`, day * 100);
  await company.close('2026-05-03', 1000);
  await restart(page);
  await expect(dayRow(page, 'Mon, 4 May, Pending, ₹400')).toBeVisible();

  let repliesLost = 0;
  await page.context().route('**/companies/**', async (route) => {
    if (!route.request().url().endsWith('2026-05-04') || repliesLost > 0) return route.continue();
    repliesLost += 1;
    await route.fetch();
    await route.abort();
  });
  await expect(dayRow(page, 'Mon, 4 May, Draft, ₹400')).toBeVisible();
  await expect(dayRow(page, 'Tue, 5 May, Draft, ₹500')).toBeVisible();
  expect(repliesLost).toBe(1);
  for (const date of ['2026-05-04', '2026-05-05']) expect(await historyOf(company, owner, date)).toEqual(['saved']);

  await expect(dayRow(page, 'Sun, 3 May, Not applied, ₹300')).toBeVisible();
  server.switches.offline = true;
  await enterDay(page, '6 May', 600, 'Submit for closing');
  await button(page, 'See unsent').click();
  await expect(shown(page, 'unsent 2026-05-03')).toContainText(/already closed.*Retail₹300₹1,000/);
  await expect(shown(page, 'unsent 2026-05-06')).toContainText('Saved and submitted on this phone');
  await inspectScreen(page, 'unsent');
  expect((await sharedBy(page, 'Share these figures')).split('\n')).toEqual([
    'Sample Traders, Sun, 3 May 2026: these figures were not applied.',
    'Retail: ₹300 (on record: ₹1,000)',
    'Gross sales: ₹300 (on record: ₹1,000)',
    'Profit before tax: ₹300 (on record: ₹1,000)',
  ]);
  await button(page, 'Discard').click();
  await button(page, 'Discard my copy').click();
  server.switches.offline = false;
  await expect(text(page, 'Everything is sent')).toBeVisible();
  expect(await historyOf(company, owner, '2026-05-06')).toEqual(['saved', 'submitted']);
});

test('a save that lost to a newer edit can be entered again', async ({ server, owner, company, openApp }) => {
  const page = await openApp(await company.addMember('entry'), { company, path: DAILY });
  await listLoaded(page);
  await page.context().setOffline(true);
  await enterDay(page, '9 May', 100, 'Submit for closing');
  server.setNow('2026-05-10T07:30:00Z');
  await company.save('2026-05-09', 200);
  await page.context().setOffline(false);

  await expect(dayRow(page, 'Sat, 9 May, Not applied')).toBeVisible();
  await button(page, 'See unsent').click();
  await expect(text(page, 'so the day was not submitted')).toBeVisible();
  await button(page, 'Re-enter').click();
  await expect(field(page, 'Retail')).toHaveValue('100');
  await inspectScreen(page, 'editor-not-applied');
  await button(page, 'Submit for closing').click();
  await expect(text(page, 'Everything is sent')).toBeVisible();
  expect(await owner.ok('GET', company.dayPath('2026-05-09'))).toMatchObject({
    salesByCategory: { Retail: 100 },
    submittedAt: expect.any(String),
  });
});

test('a corrupt cache leaves unsent drafts whole, and a month never seen can be entered offline', async ({
  server,
  owner,
  company,
  openApp,
}) => {
  const page = await openApp(owner, { company, path: DAILY });
  await listLoaded(page);
  server.switches.offline = true;
  await button(page, 'Previous month').click();
  await addDay(page, '30 April');
  await expect(text(page, 'cannot tell whether the day already has a record')).toBeVisible();
  await fillDay(page, { Retail: 430 });
  await button(page, 'Save draft').click();
  await expect(dayRow(page, 'Thu, 30 Apr, Pending, ₹430')).toBeVisible();
  await expect(dayRow(page, 'Wed, 29 Apr')).toHaveCount(0);

  const spoiled = await page.evaluate(() => {
    const keys = Object.keys(localStorage).filter((key) => key.startsWith('cache'));
    for (const key of keys) localStorage.setItem(key, '{"state":');
    return keys.length;
  });
  expect(spoiled).toBeGreaterThan(0);
  await restart(page);
  await button(page, 'See unsent').click();
  await expect(shown(page, 'unsent 2026-04-30')).toContainText(/Sample Traders.*Retail₹430/);
  server.switches.offline = false;
  await expect(text(page, 'Everything is sent')).toBeVisible();
  expect((await owner.ok('GET', company.dayPath('2026-04-30'))).salesByCategory).toEqual({ Retail: 430 });
});

test('a cache that reads but cannot be drawn is rebuilt, and typing is kept', async ({ owner, company, openApp }) => {
  await company.close('2026-05-03', 1500);
  const page = await openApp(owner, { company, path: '/app/day/2026-05-09' });
  await fillDay(page, { Retail: 430 });
  await button(page, 'Close').click();
  await expect(kpi(page, 'MTD sales')).toContainText('₹1,500');
  await page.addInitScript(() => {
    for (const [key, value] of Object.entries(localStorage)) localStorage.setItem(key, value.replace('mtdSales', 'x'));
  });
  await restart(page);
  await expect(text(page, 'This screen could not be shown')).toBeVisible();
  await inspectScreen(page, 'fault');
  await button(page, 'Start again').click();
  await expect(kpi(page, 'MTD sales')).toContainText('₹1,500');
  await expect(text(page, '1 day begun and not saved')).toBeVisible();
});

test('a refused write says so and keeps the user in place; after revoking, the figures stay readable', async ({
  server,
  owner,
  company,
  openApp,
}) => {
  const clerk = await company.addMember('entry');
  const page = await openApp(clerk, { company, path: DAILY });
  await listLoaded(page);
  server.switches.forbidden = 'writes';
  await enterDay(page, '8 May', 80);
  await expect(dayRow(page, 'Fri, 8 May, Not applied')).toContainText(NO_PERMISSION);
  server.switches.forbidden = false;

  await page.context().setOffline(true);
  await enterDay(page, '9 May', 90);
  await owner.ok('DELETE', `${company.path}/members/${clerk.user.id}`);
  await page.context().setOffline(false);
  await expect(text(page, 'No companies shared with you yet')).toBeVisible();
  await expect(text(page, '2 days not applied')).toBeVisible();
  await button(page, 'See unsent').click();
  await expect(shown(page, 'unsent 2026-05-09')).toContainText(new RegExp(`Sample Traders.*${NO_PERMISSION}.*₹90`));
  await inspectScreen(page, 'unsent-revoked');
});

test("one user's queue waits through another's session on the same phone", async ({
  server,
  owner,
  company,
  openApp,
}) => {
  const clerk = await company.addMember('entry');
  const page = await openApp(clerk, { company, path: DAILY });
  await listLoaded(page);
  await page.context().setOffline(true);
  await enterDay(page, '9 May', 90);
  await clerk.ok('POST', '/auth/sign-out');
  await page.context().setOffline(false);

  await signInWithCode(page, server, 'owner@example.com');
  await choosePin(page);
  await tab(page, 'Daily').click();
  await expect(dayRow(page, 'Sat, 9 May, Missing')).toBeVisible();
  await enterDay(page, '8 May', 80, 'Close record');
  await tab(page, 'Dashboard').click();
  await expect(kpi(page, 'MTD sales')).toContainText('₹80');
  expect(await historyOf(company, owner, '2026-05-09')).toEqual([]);

  await page.evaluate(() => localStorage.removeItem('session'));
  await page.reload();
  await signInWithCode(page, server, 'shop.clerk@example.com');
  await choosePin(page);
  await tab(page, 'Daily').click();
  await expect(dayRow(page, 'Sat, 9 May, Draft, ₹90')).toContainText('Shop Clerk');
});

test('a half-typed day is found from the dashboard, and stays readable after access has gone', async ({
  owner,
  company,
  openApp,
}) => {
  const clerk = await company.addMember('entry');
  const page = await openApp(clerk, { company, path: '/app/day/2026-03-14' });
  const card = shown(page, 'unsent 2026-03-14');
  await fillDay(page, { Retail: '1,250', 'Direct costs': '3,9', Note: 'Fair day' });
  await button(page, 'Close').click();
  await expect(text(page, '1 day begun and not saved')).toBeVisible();
  await button(page, 'See typing').click();
  await expect(card).toContainText(/Sample Traders.*Retail1,250Direct costs3,9Note: Fair day/);
  await inspectScreen(page, 'unsent-typed');

  await button(page, 'Open day').click();
  await fillDay(page, { 'Direct costs': 390 });
  await button(page, 'Close').click();
  await expect(card).toContainText('Direct costs390');

  await owner.ok('DELETE', `${company.path}/members/${clerk.user.id}`);
  await restart(page);
  await expect(card).toContainText(/no longer have.*Retail1,250/);
  await button(page, 'Discard').click();
  await button(page, 'Discard typing').click();
  await expect(text(page, 'Everything is sent')).toBeVisible();
});
