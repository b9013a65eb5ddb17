import { beforeEach, expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { planReminders } from '@/lib/push/reminder-plan';
import { leaveFor, openApp, press, restart, seedOwner, signOut, typePin } from '../support/app';
import { centre } from '../support/notification-centre';
import { phone } from '../support/phone';
import { server } from '../support/server';

const HOUR_MS = 3_600_000;
const WEEK = ['10', '11', '12', '13', '14', '15', '16'].map((day) => `2026-05-${day}`);

const waiting = () => [...centre.scheduled.values()].sort((a, b) => a.trigger.date - b.trigger.date);
const expectReminders = (days: string[]) =>
  waitFor(() => expect(waiting().map(({ content }) => content.data.date)).toEqual(days));

beforeEach(() => void (centre.permission = 'granted'));

async function openWithReminders(route?: string, params?: object) {
  const { owner, company } = await seedOwner();
  await openApp(owner, { company, route, params });
  await expectReminders(WEEK);
  return { owner, company };
}

test("is set for 20:00 on the company's clock, on a phone in another zone that runs an hour fast", async () => {
  phone.clockErrorMs = HOUR_MS;
  const { owner, company } = await seedOwner({ timeZone: 'Asia/Dubai' });
  await openApp(owner, { company });
  await expectReminders(WEEK);
  const { content, trigger } = waiting()[0];
  expect(content).toMatchObject({ title: 'Sample Traders', data: { type: 'entry_reminder', companyId: company.id } });
  expect(Math.abs(trigger.date - HOUR_MS - Date.parse('2026-05-10T16:00:00Z'))).toBeLessThan(60_000);
});

test('keeps to 20:00 across a change of daylight saving, and to what a phone can hold', () => {
  const company = { id: 'a', name: 'Harbour Store', timeZone: 'America/Los_Angeles', enteredToday: false };
  const clock = { now: Date.parse('2026-03-07T18:00:00Z'), offsetMs: 0 };
  const times = planReminders([company], clock).map(({ at }) => new Date(at).toISOString());
  expect(times.slice(0, 2)).toEqual(['2026-03-08T04:00:00.000Z', '2026-03-09T03:00:00.000Z']);

  const companies = Array.from({ length: 20 }, (_, index) => ({ ...company, id: `c${index}` }));
  const days = planReminders(companies, clock).map(({ subject }) => subject.date);
  expect(days).toEqual(['07', '08', '09'].flatMap((day) => Array(20).fill(`2026-03-${day}`)));
});

test('is not set again after a restart, nor once 20:00 has passed', async () => {
  await openWithReminders();
  server.setNow('2026-05-10T14:31:00Z');
  await restart();
  await expectReminders(WEEK.slice(1));
});

test("is cancelled once someone else's record is seen, and comes back if that is deleted", async () => {
  const { owner, company } = await openWithReminders();
  await company.save(WEEK[0], 100);
  leaveFor(1);
  await expectReminders(WEEK.slice(1));
  await owner.ok('DELETE', company.dayPath(WEEK[0]));
  leaveFor(1);
  await expectReminders(WEEK);
});

test('is cancelled by a save that is still on the phone', async () => {
  await openWithReminders('Record', { date: WEEK[0] });
  const retail = await screen.findByLabelText('Retail');
  server.switches.offline = true;
  fireEvent.changeText(retail, '100');
  await press('Save draft');
  await expectReminders(WEEK.slice(1));
});

test('follows its switch', async () => {
  await openWithReminders('NotificationSettings');
  fireEvent(await screen.findByLabelText('Daily reminder'), 'valueChange', false);
  await expectReminders([]);
  fireEvent(screen.getByLabelText('Daily reminder'), 'valueChange', true);
  await expectReminders(WEEK);
});

test('is cancelled at sign-out', async () => {
  await openWithReminders();
  await signOut();
  await expectReminders([]);
});

test('is cancelled at a lockout', async () => {
  await openWithReminders();
  leaveFor(5);
  await typePin('0'.repeat(20));
  await expectReminders([]);
});

test('is cancelled for a member who no longer enters days', async () => {
  const { owner, company } = await seedOwner();
  const clerk = await company.addMember('entry');
  await openApp(clerk, { company });
  await expectReminders(WEEK);
  await owner.ok('PATCH', `${company.path}/members/${clerk.user.id}`, { role: 'view' });
  leaveFor(1);
  await expectReminders([]);
});

test('comes from the phone or the gateway, never both', async () => {
  await openWithReminders();
  const tokens = () => server.services.db.selectFrom('pushTokens').selectAll().execute();
  expect(await tokens()).toEqual([]);

  server.services.senders.push = async () => undefined;
  leaveFor(1);
  await expectReminders([]);
  await waitFor(async () => expect(await tokens()).toHaveLength(1));
});
