import { seedCompany } from './support/company';
import { expect, inspectScreen, test } from './support/fixtures';
import { button, field, tab, text } from './support/phone';
import { accessChoice, changeAccess, dialog, dialogButton, inviteCard, memberCard, seedTwoMore } from './support/team';

for (const width of [390, 320]) {
  test(`the owner sees who sees what, changes it, and reads the log, ${width} wide`, async ({
    server,
    owner,
    company,
    openApp,
  }) => {
    const { mills, cafe } = await seedTwoMore(server, owner);
    const clerk = await company.addMember('entry');
    await company.addMember('view');
    await mills.addMember('view');
    const pending = 'new.counter.assistant@accounts.example.com';
    await owner.ok('POST', '/invites', { email: pending, role: 'entry', companyIds: [mills.id, cafe.id] });
    const page = await openApp(owner, {
      company,
      path: '/app/team',
      viewport: { width, height: width === 320 ? 568 : 844 },
    });
    await expect(memberCard(page, 'Firm Accountant')).toContainText('Data View · Sample Mills and Sample Traders');
    await expect(memberCard(page, 'Demo Owner').getByRole('button')).toHaveCount(0);
    await inspectScreen(page, `team-${width}`);

    await button(page, 'Change access of Shop Clerk').click();
    await expect(button(page, 'Save changes')).toBeDisabled();
    await accessChoice(page, 'Data View', 'Sample Traders').click();
    await accessChoice(page, 'Data Entry', 'Sample Cafe').click();
    await expect(text(page, 'Drafts for Sample Traders that are still unsent')).toBeVisible();
    await inspectScreen(page, `member-${width}`);
    await button(page, 'Save changes').click();
    await expect(memberCard(page, 'Shop Clerk')).toContainText('Data Entry · Sample Cafe');
    await expect(memberCard(page, 'Shop Clerk')).toContainText('Data View · Sample Traders');
    expect(await clerk.status('PUT', cafe.dayPath('2026-05-09'), { salesByCategory: {} })).toBe(200);

    await tab(page, 'By company').click();
    await expect(text(page, 'Data View · 2')).toBeVisible();
    await expect(inviteCard(page, pending)).toBeHidden();
    await button(page, 'Who can see: Sample Traders').click();
    await dialog(page).getByRole('radio', { name: 'Sample Mills' }).click();
    await expect(page.getByTestId(/^member /)).toHaveText([/Demo Owner/, /Firm Accountant/]);
    await expect(inviteCard(page, pending)).toBeVisible();
    await inspectScreen(page, `team-by-company-${width}`);
    await button(page, 'Remove Firm Accountant').click();
    await expect(dialog(page)).toContainText('Their access to Sample Mills ends at once.');
    await dialogButton(page, 'Remove').click();
    await expect(memberCard(page, 'Firm Accountant')).toBeHidden();
    await tab(page, 'By person').click();
    await expect(memberCard(page, 'Firm Accountant')).toContainText('Data View · Sample Traders');

    await button(page, 'Access log').click();
    const entries = page.getByTestId('log entry');
    await expect(entries.first()).toContainText(
      'Demo Owner removed Firm Accountant from Sample Mills10 May 2026, 12:0',
    );
    for (const sentence of [
      'Demo Owner changed Shop Clerk to Data View in Sample Traders',
      'Demo Owner added Shop Clerk to Sample Cafe as Data Entry',
      `Demo Owner invited ${pending} to Sample Cafe and Sample Mills as Data Entry`,
      'Shop Clerk joined Sample Traders as Data Entry',
    ])
      await expect(entries.filter({ hasText: sentence })).toHaveCount(1);
    await inspectScreen(page, `access-log-${width}`);
  });
}

test('taking away the last company asks first, and withdraws a waiting invite too', async ({
  server,
  owner,
  company,
  openApp,
}) => {
  const { mills } = await seedTwoMore(server, owner);
  const clerk = await company.addMember('entry');
  await owner.ok('POST', '/invites', { email: clerk.user.email, role: 'view', companyIds: [mills.id] });
  const page = await openApp(owner, { company, path: '/app/team' });
  await button(page, 'Change access of Shop Clerk').click();
  await accessChoice(page, 'No access', 'Sample Traders').click();
  await button(page, 'Save changes').click();
  await expect(dialog(page)).toContainText('Their access to Sample Traders ends at once.');
  await inspectScreen(page, 'member-remove');
  await dialogButton(page, 'Remove').click();

  await expect(text(page, 'Only you can see your figures')).toBeVisible();
  expect((await clerk.ok('GET', '/companies')).items).toEqual([]);
});

test('offline, Team shows what it last knew, and a change is kept until it can be saved', async ({
  server,
  owner,
  company,
  openApp,
}) => {
  const clerk = await company.addMember('entry');
  const page = await openApp(owner, { company, path: '/app/team' });
  await memberCard(page, 'Shop Clerk').waitFor();
  server.switches.offline = true;
  await button(page, 'Access log').click();
  await expect(text(page, 'Could not load this')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, 'Last updated')).toBeVisible();
  await inspectScreen(page, 'team-offline');

  await button(page, 'Change access of Shop Clerk').click();
  await accessChoice(page, 'Data View', 'Sample Traders').click();
  await expect(text(page, 'Team changes need a connection.')).toBeVisible();
  await expect(button(page, 'Save changes')).toBeDisabled();
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();

  Object.assign(server.switches, { offline: false, forbidden: 'writes' });
  await button(page, 'Save changes').click();
  await expect(text(page, "You don't have permission for this company")).toBeVisible();
  await expect(accessChoice(page, 'Data View', 'Sample Traders')).toBeChecked();
  server.switches.forbidden = false;
  await button(page, 'Save changes').click();
  await expect(memberCard(page, 'Shop Clerk')).toContainText('Data View');
  expect((await clerk.ok('GET', '/companies')).items).toMatchObject([{ role: 'view' }]);
});

test('a save does not undo a change that was made elsewhere meanwhile', async ({ server, owner, company, openApp }) => {
  const { mills } = await seedTwoMore(server, owner);
  const clerk = await company.addMember('entry');
  await mills.addMember('entry');
  const page = await openApp(owner, { company, path: '/app/team' });
  await button(page, 'Change access of Shop Clerk').click();
  await accessChoice(page, 'Data View', 'Sample Traders').click();
  await owner.ok('DELETE', `${mills.path}/members/${clerk.user.id}`);
  await button(page, 'Save changes').click();
  await expect(text(page, 'Access changed')).toBeVisible();
  expect((await clerk.ok('GET', '/companies')).items).toMatchObject([{ id: company.id, role: 'view' }]);
});

test('a larger team can be searched, and a long log shows earlier pages', async ({ owner, company, openApp }) => {
  const clerk = await company.addMember('entry');
  for (let number = 1; number <= 7; number++) await company.addMember('view', `Branch Reader ${number}`);
  for (let turn = 0; turn < 50; turn++)
    await owner.ok('PATCH', `${company.path}/members/${clerk.user.id}`, { role: turn % 2 ? 'entry' : 'view' });
  const page = await openApp(owner, { company, path: '/app/team' });
  await field(page, 'Search the team').fill('nobody');
  await expect(text(page, 'Nobody matches')).toBeVisible();
  await field(page, 'Search the team').fill('SHOP.clerk');
  await expect(page.getByTestId(/^member /)).toHaveText([/Shop Clerk/]);
  await changeAccess(page, 'Shop Clerk', { 'Sample Traders': 'Data View' });

  await button(page, 'Access log').click();
  await button(page, 'Show earlier').click();
  await expect(text(page, 'Demo Owner invited shop.clerk@example.com')).toBeVisible();
  await expect(button(page, 'Show earlier')).toBeHidden();
});

test("Team is for owners, whichever company is active, and holds nothing of another owner's", async ({
  server,
  owner,
  company,
  openApp,
}) => {
  const clerk = await company.addMember('entry');
  await company.addMember('view');
  for (const path of ['/app/team', '/app/invite', '/app/access-log', `/app/member/${owner.user.id}`]) {
    const page = await openApp(clerk, { company, path });
    await expect(text(page, 'Only an owner manages a team')).toBeVisible();
    await page.close();
  }

  await seedCompany(server, clerk, { name: 'Sample Stall' });
  const page = await openApp(clerk, { company, path: '/app/team' });
  await expect(page.getByTestId(/^member /)).toHaveText([/Shop Clerk.*Owner · Sample Stall$/]);
  const stranger = await openApp(clerk, { company, path: `/app/member/${owner.user.id}` });
  await expect(text(stranger, 'Not on your team')).toBeVisible();
  const self = await openApp(owner, { company, path: `/app/member/${owner.user.id}` });
  await expect(text(self, 'An owner cannot be removed or given another role.')).toBeVisible();
});
