import { expect, inspectScreen, test } from './support/fixtures';
import { button, field, restart, sharedBy, text } from './support/phone';
import {
  companyTick,
  dialog,
  dialogButton,
  fillInvite,
  invite,
  inviteCard,
  memberCard,
  roleCard,
  seedTwoMore,
  submitInvite,
} from './support/team';

const CLERK = 'clerk.one@example.com';

test('an invite explains the roles, is confirmed, goes out, and can be passed on', async ({
  server,
  owner,
  company,
  openApp,
}) => {
  await seedTwoMore(server, owner);
  const page = await openApp(owner, { company, path: '/app/team' });
  await expect(text(page, 'Only you can see your figures')).toBeVisible();
  await inspectScreen(page, 'team-empty');

  await button(page, 'Send an invite').click();
  await expect(roleCard(page, 'Data Entry')).toContainText('Can see the dashboard with profit');
  await expect(roleCard(page, 'Data Entry')).toContainText('Cannot see monthly reports and the balance sheet');
  await expect(roleCard(page, 'Data View')).toContainText('Cannot add, edit and submit daily drafts');
  await inspectScreen(page, 'invite');
  await fillInvite(page, ' Clerk.One@Example.COM ', 'Data Entry', ['Sample Traders', 'Sample Mills']);
  await button(page, 'Review invite').click();
  await expect(dialog(page)).toContainText(CLERK);
  await expect(dialog(page)).toContainText('Data Entry · Sample Mills and Sample Traders');
  expect((await owner.ok('GET', '/team')).invites).toEqual([]);
  await inspectScreen(page, 'invite-confirm');

  await button(page, 'Send invite').click();
  await expect(text(page, 'The invite is ready')).toBeVisible();
  await inspectScreen(page, 'invite-sent');
  await server.runJobs();
  const letters = server.messages.filter(({ to }) => to === CLERK);
  expect(letters).toHaveLength(1);

  expect(await sharedBy(page, 'Share invitation')).toBe(letters[0].text);

  await button(page, 'Done').click();
  await expect(inviteCard(page, CLERK)).toContainText('7 days left');
  await expect(inviteCard(page, CLERK)).toContainText('Data Entry · Sample Mills and Sample Traders');
});

test('each mistake gets its message at the field, and the form is kept', async ({
  server,
  owner,
  company,
  openApp,
}) => {
  await seedTwoMore(server, owner);
  await company.addMember('entry');
  const page = await openApp(owner, { company, path: '/app/invite' });
  const contact = field(page, 'Email or mobile number');

  await contact.fill('clerk@example');
  await button(page, 'Review invite').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter an email address or a mobile number.',
    'Choose at least one company.',
    'Choose Data Entry or Data View.',
    'First check the address, choose a company and choose a role.',
  ]);
  await expect(contact).toHaveValue('clerk@example');
  await inspectScreen(page, 'invite-errors');

  await fillInvite(page, 'Owner@example.com', 'Data View', ['Sample Traders', 'Sample Cafe']);
  await submitInvite(page);
  await expect(text(page, 'this is your own address')).toBeVisible();

  await contact.fill('shop.clerk@example.com');
  await submitInvite(page);
  await expect(page.getByRole('alert').first()).toHaveText('Already a member of Sample Traders.');
  await expect(dialog(page)).toBeHidden();
  await expect(contact).toBeFocused();
  await expect(companyTick(page, 'Sample Cafe')).toBeChecked();
  await expect(roleCard(page, 'Data View')).toBeChecked();
  await inspectScreen(page, 'invite-already-member');

  await button(page, 'Change access').click();
  await expect(text(page, 'What the roles mean')).toBeVisible();
  await button(page, 'Close').click();
  await expect(contact).toHaveValue('shop.clerk@example.com');
  await button(page, 'Close').click();
  await expect(dialog(page)).toContainText('Discard changes?');
  expect((await owner.ok('GET', '/team')).invites).toEqual([]);
});

test('an invite waits for a connection, and a refusal leaves the owner where they are', async ({
  server,
  owner,
  company,
  openApp,
}) => {
  const page = await openApp(owner, { company, path: '/app/invite' });
  await expect(companyTick(page, 'Sample Traders')).toBeChecked();
  await fillInvite(page, '98765 43210', 'Data View', []);

  server.switches.offline = true;
  await submitInvite(page);
  await expect(dialog(page)).toContainText('Team changes need a connection.');
  await inspectScreen(page, 'invite-offline');

  Object.assign(server.switches, { offline: false, forbidden: 'writes' });
  await expect(dialog(page)).toContainText('The connection was lost. Try again.');
  await button(page, 'Send invite').click();
  await expect(dialog(page)).toContainText("You don't have permission for this company");

  Object.assign(server.switches, { forbidden: false, loseNextReply: true });
  await button(page, 'Send invite').click();
  await expect(dialog(page)).toContainText('it replaces the invite');
  await button(page, 'Send invite').click();
  await expect(text(page, 'when +919876543210 joins')).toBeVisible();
  expect((await owner.ok('GET', '/team')).invites).toMatchObject([{ phone: '+919876543210', role: 'view' }]);
});

test('the sixth invite to one address in a day is refused with the reason', async ({ owner, company, openApp }) => {
  for (let sent = 0; sent < 5; sent++)
    await owner.ok('POST', '/invites', { email: CLERK, role: 'view', companyIds: [company.id] });
  const page = await openApp(owner, { company, path: '/app/team' });
  await button(page, `Send again, ${CLERK}`).click();
  await dialogButton(page, 'Send again').click();
  await expect(dialog(page)).toContainText('You have sent this address 5 invites in a day.');
});

test('an invite runs down and expires, is sent again, and once cancelled grants nothing', async ({
  server,
  owner,
  company,
  openApp,
}) => {
  const page = await openApp(owner, { company, path: '/app/team' });
  await invite(page, CLERK, 'Data Entry', []);

  server.setNow('2026-05-17T01:00:00Z');
  await restart(page);
  await expect(inviteCard(page, CLERK)).toContainText('5 hours left');
  server.setNow('2026-05-17T07:00:00Z');
  await restart(page);
  await expect(text(page, 'Expired invites · 1')).toBeVisible();
  await expect(button(page, `Share, ${CLERK}`)).toBeHidden();
  await inspectScreen(page, 'team-expired');

  await button(page, `Send again, ${CLERK}`).click();
  await dialogButton(page, 'Send again').click();
  await expect(inviteCard(page, CLERK)).toContainText('7 days left');

  await button(page, `Cancel invite, ${CLERK}`).click();
  await dialogButton(page, 'Cancel invite').click();
  await expect(inviteCard(page, CLERK)).toBeHidden();
  const clerkPage = await openApp(await server.signIn(CLERK, 'Shop Clerk'));
  await expect(text(clerkPage, 'No companies shared with you yet')).toBeVisible();
});

test('cancelling an invite that was just accepted says so, and shows the new member', async ({
  server,
  owner,
  company,
  openApp,
}) => {
  await owner.ok('POST', '/invites', { email: CLERK, role: 'view', companyIds: [company.id] });
  const page = await openApp(owner, { company, path: '/app/team' });
  await button(page, `Cancel invite, ${CLERK}`).click();
  await server.signIn(CLERK, 'Shop Clerk');
  await dialogButton(page, 'Cancel invite').click();
  await expect(dialog(page)).toContainText('This invite was already accepted.');
  await dialogButton(page, 'Dismiss').click();
  await expect(memberCard(page, 'Shop Clerk')).toContainText('Data View · Sample Traders');
});
