import { expect, inspectScreen, test } from './support/fixtures';
import { button, choosePin, field, kpi, restart, signInWithCode, text } from './support/phone';

test('a new user signs in, sets a PIN and creates a company (acceptance checks 1 and 2)', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await button(page, 'Send code').waitFor();
  await inspectScreen(page, 'sign-in');
  await signInWithCode(page, server, ' Owner@Example.com ');
  await field(page, 'Your name').fill('Demo Owner');
  await inspectScreen(page, 'name');
  await button(page, 'Continue').click();
  await choosePin(page);

  await expect(text(page, 'Create your first company')).toBeVisible();
  await inspectScreen(page, 'companies-empty');
  await button(page, 'New company').click();
  await field(page, 'Company name').fill('Sample Traders');
  await field(page, 'Category 1').fill('Retail');
  await button(page, 'Add category').click();
  await field(page, 'Category 2').fill('Wholesale');
  await expect(button(page, 'Financial year starts in: April')).toBeVisible();
  await expect(button(page, 'Time zone: Asia/Kolkata')).toBeVisible();
  await inspectScreen(page, 'new-company');
  await button(page, 'Create company').click();

  for (const label of ['Net revenue', 'EBITDA', 'Profit before tax', 'MTD sales', 'YTD sales']) {
    await expect(kpi(page, label)).toContainText('₹0');
    await expect(kpi(page, label)).toContainText('No data to compare');
  }
  await inspectScreen(page, 'dashboard-empty');
  await restart(page);
  await button(page, 'Sample Traders, switch company').click();
  await expect(button(page, /^Sample Traders, Owner, Not synced/)).toBeVisible();
});

test('a mistyped contact or code gets its message, and what was typed stays', async ({ server, openApp }) => {
  const page = await openApp();
  await field(page, 'Email or mobile number').fill('98765');
  await button(page, 'Send code').click();
  await expect(text(page, 'Enter an email address or a mobile number.')).toBeVisible();
  await expect(field(page, 'Email or mobile number')).toHaveValue('98765');

  server.switches.offline = true;
  await field(page, 'Email or mobile number').fill('98765 43210');
  await button(page, 'Send code').click();
  await expect(text(page, 'The server cannot be reached')).toBeVisible();
  server.switches.offline = false;
  await button(page, 'Send code').click();

  await expect(text(page, '+919876543210')).toBeVisible();
  const code = server.codeFor('9876543210');
  await field(page, 'Six-digit code').fill(code === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toContainText('code');
  await inspectScreen(page, 'code');
  await field(page, 'Six-digit code').fill(code);
  await expect(field(page, 'Your name')).toBeVisible();
});
