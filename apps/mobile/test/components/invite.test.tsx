import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { seedCompany } from '../../../../e2e/support/company';
import { openApp, press, seedOwner } from '../support/app';
import { server } from '../support/server';

const contactField = () => screen.findByLabelText('Email or mobile number');

async function openInviteForm() {
  const { owner, company } = await seedOwner();
  const mills = await seedCompany(server, owner, { name: 'Sample Mills' });
  await openApp(owner, { company, route: 'Invite' });
  return { owner, company, mills };
}

async function fillAndSend(contact: string, role: RegExp, companyName: string) {
  fireEvent.changeText(await contactField(), contact);
  await press(companyName, 'checkbox');
  await press(role, 'radio');
  await press('Review invite');
  await press('Send invite');
}

test('nothing is shared by default, and each empty field says what it needs', async () => {
  await openInviteForm();
  await press('Review invite');
  await screen.findByText('Enter an email address or a mobile number.');
  expect(screen.getByText('Choose at least one company.')).toBeOnTheScreen();
  expect(screen.getByText('Choose Data Entry or Data View.')).toBeOnTheScreen();
  expect(screen.queryByText('Send this invite?')).toBeNull();
});

test("an invite to a mobile number is sent, and handed to the phone's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { owner, mills } = await openInviteForm();
  await fillAndSend('98765 43210', /^Data Entry: can see the dashboard with profit/, 'Sample Mills');
  await press('Share invitation');

  const { invites } = await owner.ok('GET', '/team');
  expect(invites).toMatchObject([{ phone: '+919876543210', role: 'entry', companyIds: [mills.id] }]);
  expect(share).toHaveBeenCalledWith({ message: invites[0].message });
});

test('inviting a member names the company at the field, and keeps the form', async () => {
  const { company } = await openInviteForm();
  await company.addMember('entry');
  await fillAndSend('Shop.Clerk@example.com', /^Data View/, 'Sample Traders');

  await screen.findByText('Already a member of Sample Traders.');
  await waitFor(() => expect(screen.queryByText('Send this invite?')).toBeNull());
  expect(await contactField()).toHaveDisplayValue('Shop.Clerk@example.com');
  expect(screen.getByRole('checkbox', { name: 'Sample Traders' })).toBeChecked();
  expect(screen.getByRole('radio', { name: /^Data View/ })).toBeChecked();
});

test('without a connection the invite waits, and goes when it is sent again', async () => {
  const { owner } = await openInviteForm();
  server.switches.offline = true;
  await fillAndSend('clerk@example.com', /^Data View/, 'Sample Traders');
  await screen.findAllByText('Team changes need a connection.');

  server.switches.offline = false;
  // The button ignores presses until the first try has ended, which may be after the notice shows.
  await waitFor(
    () => {
      for (const button of screen.queryAllByRole('button', { name: 'Send invite' })) fireEvent.press(button);
      expect(screen.getByText('The invite is ready')).toBeOnTheScreen();
    },
    { interval: 500 },
  );
  expect((await owner.ok('GET', '/team')).invites).toHaveLength(1);
});
