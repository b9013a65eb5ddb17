import { expect, inspectScreen, test } from './support/fixtures';
import { button, choosePin, field, kpi, signInWithCode, text, typePin } from './support/phone';
import type { Page } from '@playwright/test';

const storedValues = (page: Page) => page.evaluate(() => Object.values(localStorage).join());

test('five wrong PINs, counted across restarts, clear the session (acceptance check 10)', async ({
  server,
  owner,
  company,
  openApp,
}) => {
  await company.close('2026-05-03', 8642);
  const page = await openApp(owner, { company });
  await expect(kpi(page, 'MTD sales')).toContainText('₹8,642');
  await expect.poll(() => storedValues(page)).toContain('864200');

  await page.reload();
  await typePin(page, '00000000');
  await expect(text(page, 'Wrong PIN. 3 tries left.')).toBeVisible();
  await expect(text(page, '₹8,642')).toHaveCount(0);
  await inspectScreen(page, 'unlock');
  await page.reload();
  await typePin(page, '00000000');
  await expect(text(page, 'Wrong PIN. 1 try left.')).toBeVisible();
  await typePin(page, '0000');

  await expect(text(page, 'The PIN was wrong 5 times')).toBeVisible();
  await expect.poll(() => owner.status('GET', '/companies')).toBe(401);
  await expect.poll(() => storedValues(page)).not.toMatch(new RegExp(`${owner.token}|864200|pinHash|Sample Traders`));

  await signInWithCode(page, server, 'owner@example.com');
  await choosePin(page, '4321');
  await expect(kpi(page, 'MTD sales')).toContainText('₹8,642');
});

test('a forgotten PIN is replaced after a new sign-in, and two different entries start again', async ({
  server,
  owner,
  openApp,
}) => {
  const page = await openApp(owner);
  await page.reload();
  await button(page, 'Forgot PIN').click();
  await inspectScreen(page, 'forgot-pin');
  await button(page, 'Sign in again').click();
  await signInWithCode(page, server, 'owner@example.com');

  await text(page, 'Set your PIN').waitFor();
  await typePin(page, '11112222');
  await expect(text(page, 'The two PINs differed')).toBeVisible();
  await typePin(page, '22222222');
  await inspectScreen(page, 'biometrics');
  await button(page, 'Continue').click();
  await page.reload();
  await button(page, '2').waitFor();
  await page.keyboard.type('2222');
  await expect(text(page, 'Create your first company')).toBeVisible();
});

test('five minutes in the background lock the app and keep a half-typed form', async ({ owner, openApp }) => {
  const page = await openApp(owner);
  const stayAway = (minutes: number) =>
    page.evaluate((away) => {
      const show = (value: string) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      };
      const { now } = Date;
      show('hidden');
      Date.now = () => now() + away;
      show('visible');
    }, minutes * 60_000);

  await button(page, 'New company').click();
  await field(page, 'Company name').fill('Half typ');
  await stayAway(4);
  await expect(field(page, 'Company name')).toBeVisible();
  await stayAway(5);
  await expect(text(page, 'Enter your PIN')).toBeVisible();
  await expect(field(page, 'Company name')).toBeHidden();
  await typePin(page);
  await expect(field(page, 'Company name')).toHaveValue('Half typ');
});

test('a token that the server no longer knows leads to sign-in, and then to the same PIN', async ({
  server,
  owner,
  company,
  openApp,
}) => {
  const page = await openApp(owner, { company });
  await expect(kpi(page, 'MTD sales')).toBeVisible();
  await owner.ok('POST', '/auth/sign-out');
  await page.reload();
  await expect(text(page, 'Your sign-in has ended')).toBeVisible();
  await signInWithCode(page, server, 'owner@example.com');
  await text(page, 'Enter your PIN').waitFor();
  await typePin(page);
  await expect(kpi(page, 'MTD sales')).toBeVisible();
});

test('a lockout without signal reaches the server later, even after a restart', async ({ server, owner, openApp }) => {
  const page = await openApp(owner);
  server.switches.offline = true;
  await page.reload();
  await typePin(page, '0000'.repeat(5));
  await expect(text(page, 'The PIN was wrong 5 times')).toBeVisible();
  await page.reload();
  await button(page, 'Send code').waitFor();

  server.switches.offline = false;
  await expect.poll(() => owner.status('GET', '/companies')).toBe(401);
  await expect.poll(() => storedValues(page)).not.toContain(owner.token);
});
