import type { Page } from '@playwright/test';
import type { StandIn } from '../apps/server/test/support/stand-in';
import { seedCompany } from './support/company';
import { expect, inspectScreen, test } from './support/fixtures';
import { button, choosePin, field, signInWithCode, tab, text, typePin } from './support/phone';

const MORE = '/app/more';
const MOBILE = '+919876543210';

const link = (page: Page, label: string) => button(page, new RegExp(`^${label}(,|$)`));
const inDialog = (page: Page, name: string) => page.getByRole('dialog').getByRole('button', { name, exact: true });
const storedOnDevice = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

async function saveDraftOffline(page: Page, server: StandIn) {
  await field(page, 'Retail').fill('4321');
  server.switches.offline = true;
  await button(page, 'Save draft').click();
  await tab(page, 'More').click();
  await expect(link(page, 'Unsent drafts')).toBeVisible();
}

async function verifyContact(page: Page, label: string, contact: string, codeFor: (contact: string) => string) {
  await field(page, label).fill(contact);
  await button(page, 'Send code').click();
  await field(page, 'Six-digit code').waitFor();
  await field(page, 'Six-digit code').fill(codeFor(contact));
}

test("an owner's rows lead to each screen", async ({ owner, company, openApp }) => {
  const page = await openApp(owner, { company, path: MORE });
  await expect(page.getByRole('switch', { name: 'Face or fingerprint unlock' })).toBeDisabled();
  await inspectScreen(page, 'more');
  const paths = {
    'Edit company': 'edit-company',
    Import: 'import',
    Export: 'export',
    'Switch company': 'companies',
    Team: 'team',
    'New company': 'new-company',
  };
  for (const [label, path] of Object.entries(paths)) {
    await link(page, label).click();
    await expect(page).toHaveURL(new RegExp(`/app/${path}$`));
    await button(page, /^(Back|Close)$/).click();
  }
  await expect(link(page, 'Leave company')).toBeHidden();
});

test('a member sees only what the role allows, and can start a company', async ({ company, openApp }) => {
  const accountant = await openApp(await company.addMember('view'), { company, path: MORE });
  await expect(link(accountant, 'Export')).toBeVisible();
  await expect(link(accountant, '(Import|Edit company|Team)')).toHaveCount(0);

  const viewport = { width: 320, height: 640 };
  const clerk = await openApp(await company.addMember('entry'), { company, path: MORE, viewport });
  await expect(link(clerk, 'Leave company')).toBeVisible();
  await expect(link(clerk, '(Import|Export|Edit company|Team)')).toHaveCount(0);
  await inspectScreen(clerk, 'more-clerk-narrow');
  await link(clerk, 'New company').click();
  await field(clerk, 'Company name').fill('Corner Bakery');
  await field(clerk, 'Category 1').fill('Bread');
  await button(clerk, 'Create company').click();
  await tab(clerk, 'More').click();
  await expect(link(clerk, 'Team')).toBeVisible();
});

test('the name can be changed with no company, and a failed save keeps it', async ({ server, owner, openApp }) => {
  const page = await openApp(owner);
  await button(page, 'Profile and settings').click();
  await inspectScreen(page, 'account');
  await button(page, 'Edit your name').click();
  await field(page, 'Your name').fill('Senior Partner');
  server.switches.offline = true;
  await button(page, 'Save name').click();
  await expect(page.getByRole('dialog')).toContainText('The server cannot be reached');
  server.switches.offline = false;
  await button(page, 'Save name').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(text(page, 'Senior Partner')).toBeVisible();
  expect((await owner.ok('GET', '/me')).displayName).toBe('Senior Partner');
});

test('someone who signs in by phone verifies an email, and gets its invite', async ({
  server,
  owner,
  company,
  openApp,
}) => {
  await owner.ok('POST', '/invites', { email: 'clerk@example.com', role: 'entry', companyIds: [company.id] });
  const page = await openApp(await server.signIn(MOBILE, 'Shop Clerk'), { path: '/app/account' });
  await link(page, 'Add an email').click();
  await verifyContact(page, 'Email', ' Clerk@Example.com', server.codeFor);
  await expect(text(page, `clerk@example.com or ${MOBILE}`)).toBeVisible();
  await inspectScreen(page, 'contact-verified');
  await button(page, 'Done').click();
  await expect(link(page, 'Add an email')).toBeHidden();
  await button(page, 'Back').click();
  await expect(button(page, /^Sample Traders, Data Entry/)).toBeVisible();
});

test("a second contact of the wrong kind, with a wrong code or of another account's is refused", async ({
  server,
  owner,
  openApp,
}) => {
  await server.signIn(MOBILE);
  const page = await openApp(owner, { path: '/app/add-contact' });
  await field(page, 'Mobile number').fill('second@example.com');
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('Enter a mobile number');
  await inspectScreen(page, 'add-contact');

  await verifyContact(page, 'Mobile number', MOBILE, (contact) =>
    server.codeFor(contact) === '000000' ? '111111' : '000000',
  );
  await expect(page.getByRole('alert')).toContainText('code');
  await field(page, 'Six-digit code').fill(server.codeFor(MOBILE));
  await expect(page.getByRole('alert')).toHaveText('This contact belongs to another account.');
  await inspectScreen(page, 'contact-refused');

  await button(page, 'Use another mobile number').click();
  await verifyContact(page, 'Mobile number', '98765 43211', server.codeFor);
  await expect(text(page, 'owner@example.com or +919876543211')).toBeVisible();
});

test('changing the PIN asks for the old one first', async ({ owner, company, openApp }) => {
  const page = await openApp(owner, { company, path: MORE });
  await link(page, 'Change PIN').click();
  await typePin(page, '9999');
  await expect(text(page, 'Wrong PIN. 4 tries left.')).toBeVisible();
  await inspectScreen(page, 'change-pin');
  await typePin(page, '1234' + '5678' + '5678');
  await expect(text(page, 'PIN changed')).toBeVisible();

  await page.reload();
  await typePin(page, '1234');
  await expect(text(page, 'Wrong PIN. 4 tries left.')).toBeVisible();
  await typePin(page, '5678');
  await expect(tab(page, 'More')).toBeVisible();
});

test('signing out erases the figures and ends the token, and the same user comes back to the PIN', async ({
  server,
  owner,
  company,
  openApp,
}) => {
  const page = await openApp(owner, { company, path: MORE });
  await link(page, 'Sign out').click();
  await inDialog(page, 'Sign out').click();
  await expect.poll(() => owner.status('GET', '/me')).toBe(401);
  await expect.poll(() => storedOnDevice(page)).not.toMatch(new RegExp(`${owner.token}|"cache-`));

  await signInWithCode(page, server, 'owner@example.com');
  await expect(text(page, 'Enter your PIN')).toBeVisible();
  await typePin(page);
  await expect(button(page, 'Sample Traders, switch company')).toBeVisible();
});

test('signing out warns of an unsent draft, which goes up at the next sign-in', async ({
  server,
  owner,
  company,
  openApp,
}) => {
  const page = await openApp(owner, { company, path: '/app/day/2026-05-09' });
  await saveDraftOffline(page, server);
  await link(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 unsent draft');
  await inspectScreen(page, 'sign-out');
  await inDialog(page, 'Sign out anyway').click();

  server.switches.offline = false;
  const reader = await server.signIn('owner@example.com');
  expect(await reader.status('GET', company.dayPath('2026-05-09'))).toBe(404);
  await signInWithCode(page, server, 'owner@example.com');
  await expect.poll(() => reader.status('GET', company.dayPath('2026-05-09'))).toBe(200);
});

test('deleting an account offers each export, asks for each name, and removes the companies', async ({
  server,
  owner,
  company,
  openApp,
}) => {
  await seedCompany(server, owner, { name: 'Corner Bakery' });
  const clerk = await company.addMember('entry');
  await company.close('2026-05-03', 1500);
  const page = await openApp(owner, { company, path: MORE });
  await button(page, 'Delete account').click();
  const download = page.waitForEvent('download');
  await button(page, 'Export the records of Sample Traders first').click();
  expect((await download).suggestedFilename()).toBe('Sample Traders records.xlsx');

  await field(page, 'Type "Corner Bakery" to confirm').fill('Corner Bakery');
  await field(page, 'Type "Sample Traders" to confirm').fill('Sample');
  await button(page, 'Delete my account').click();
  await expect(text(page, "Type the company's name exactly as shown.")).toHaveCount(1);
  await inspectScreen(page, 'delete-account');
  await field(page, 'Type "Sample Traders" to confirm').fill('Sample Traders ');
  await button(page, 'Delete my account').click();

  await expect(text(page, 'Your account has been deleted.')).toBeVisible();
  expect((await clerk.ok('GET', '/companies')).items).toEqual([]);
  await expect.poll(() => storedOnDevice(page)).not.toMatch(/Sample Traders|pinHash/);
  await signInWithCode(page, server, 'owner@example.com');
  await field(page, 'Your name').fill('Demo Owner');
  await button(page, 'Continue').click();
  await choosePin(page);
  await expect(text(page, 'Create your first company')).toBeVisible();
});

test("a member's deletion needs a tick and a connection, and erases their unsent drafts", async ({
  server,
  owner,
  company,
  openApp,
}) => {
  const clerk = await company.addMember('entry');
  await company.save('2026-05-03', 100, clerk);
  const page = await openApp(clerk, { company, path: '/app/day/2026-05-09' });
  await page.route('**/records/2026-05-09', (route) => route.fulfill({ status: 503 }));
  await saveDraftOffline(page, server);
  await button(page, 'Delete account').click();
  await expect(text(page, '1 unsent draft on this phone will be erased.')).toBeVisible();
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'I want to delete my account' }).click();
  await button(page, 'Delete my account').click();
  await expect(text(page, 'The server cannot be reached')).toBeVisible();
  await inspectScreen(page, 'delete-account-member');

  server.switches.offline = false;
  await button(page, 'Delete my account').click();
  await expect(text(page, 'Your account has been deleted.')).toBeVisible();
  await expect.poll(() => storedOnDevice(page)).not.toContain('2026-05-09');
  expect((await owner.ok('GET', company.dayPath('2026-05-03'))).updatedByName).toBe('Former member');
});
