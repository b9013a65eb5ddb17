import { expect, test, vi } from 'vitest';
import { sendersFor } from '../src/delivery/transports';
import { readSettings } from '../src/settings';
import { startGateway, startMailServer } from './support/receivers';
import { outcome, scenario, startServer, type World } from './support/scenario';

const GUEST = 'guest@example.com';
const sendersWith = (environment: Record<string, string>) => sendersFor(readSettings(environment), false);

/** A second server on the world's database, which alone has real senders, with the owner signed in to it. */
async function realSender({ secondServer, owner, id }: World, environment: Record<string, string>) {
  const server = await secondServer({ senders: sendersWith(environment), publicUrl: 'https://books.example.com' });
  const client = server.client(owner.token);
  const invite = (contact: object) => client.send('POST', '/invites', { ...contact, role: 'view', companyIds: [id] });
  return { server, owner: client, invite };
}

async function pushWorld(world: World) {
  const gateway = await startGateway();
  const reader = await world.member('view');
  await world.server.runJobs();
  const { server, owner } = await realSender(world, { SMS_GATEWAY_URL: gateway.url, PUSH_GATEWAY_URL: gateway.url });
  await reader.ok('PUT', '/push-token', { token: 'device-1', platform: 'android' });
  await world.close('2026-05-03', 4242);
  const reopen = () => owner.ok('POST', `${world.day('2026-05-03')}/reopen`, { reason: 'Should be 4243' });
  return { gateway, reader, server, reopen };
}

const shared = { shared: true };

test('a code goes by SMTP, with its digits in a plain subject', async () => {
  const inbox = await startMailServer();
  const server = await startServer({ senders: sendersWith({ SMTP_URL: inbox.url, MAIL_FROM: 'books@example.com' }) });
  await server.client().ok('POST', '/auth/code', { contact: GUEST });
  expect(inbox.mails).toMatchObject([{ to: [GUEST], headers: expect.stringContaining('From: books@example.com') }]);
  const code = /^Subject: (\d{6}) [ -~]+$/m.exec(inbox.mails[0].headers)?.[1];
  expect(await server.client().status('POST', '/auth/verify', { contact: GUEST, code })).toBe(200);
});

test('a code that cannot be sent is a clear error, and stays out of the log', async () => {
  const inbox = await startMailServer();
  inbox.down = true;
  const server = await startServer({ senders: sendersWith({ SMTP_URL: inbox.url }) });
  expect(outcome(await server.client().send('POST', '/auth/code', { contact: GUEST }))).toBe('503 not_sent');
  expect(server.logs).toEqual([expect.stringContaining('Subject: ******')]);
});

test('a code goes to a phone through the gateway', async () => {
  const gateway = await startGateway();
  const server = await startServer({ senders: sendersWith({ SMS_GATEWAY_URL: gateway.url, GATEWAY_TOKEN: 'key' }) });
  expect(await server.client().ok('POST', '/auth/code', { contact: '9876543210' })).toEqual({ sentBy: 'text' });
  expect(gateway.taken).toEqual([{ to: '+919876543210', text: expect.stringMatching(/^\d{6} is your code/) }]);
  expect(gateway.authorization).toBe('Bearer key');
});

test('codes are printed only when asked for, and only with no other way out', async () => {
  expect(() => sendersWith({})).toThrow('--print-codes');
  expect(sendersFor(readSettings({ SMTP_URL: 'smtp://127.0.0.1' }), true)).toEqual({
    mail: expect.anything(),
    printed: false,
  });

  const terminal = vi.spyOn(console, 'log').mockReturnValue();
  const nobody = (await startServer({ senders: sendersFor(readSettings({}), true) })).client();
  expect(await nobody.ok('GET', '/server-info')).toEqual({ printsCodes: true, pushes: false });
  expect(await nobody.ok('POST', '/auth/code', { contact: GUEST })).toEqual({ sentBy: 'terminal' });
  expect(terminal).toHaveBeenCalledWith(expect.stringMatching(/To guest@example\.com: \d{6}/));
  terminal.mockRestore();
});

scenario(
  'a kind of contact that cannot be reached is refused, for codes and invites',
  async (world) => {
    const { server, invite } = await realSender(world, { SMTP_URL: (await startMailServer()).url });
    const code = await server.client().send('POST', '/auth/code', { contact: '9876543210' });
    expect(code.body.error).toMatchObject({ code: 'unreachable_contact', field: 'contact' });
    expect((await invite({ phone: '9876543210' })).body.error).toMatchObject({
      code: 'unreachable_contact',
      field: 'phone',
    });
  },
  shared,
);

scenario(
  'an invitation outlasts a mail outage and a restart, and is sent once',
  async (world) => {
    const inbox = await startMailServer();
    inbox.down = true;
    const first = await realSender(world, { SMTP_URL: inbox.url });
    await first.owner.ok('PATCH', world.C, { name: '<b>Shop</b> Bcc: spy@example.com' });
    expect(outcome(await first.invite({ email: GUEST }))).toBe('200');
    const cancelled = await first.invite({ email: 'mistake@example.com' });
    await first.server.runJobs();
    await first.owner.ok('DELETE', `/invites/${cancelled.body.id}`);

    inbox.down = false;
    const { server } = await realSender(world, { SMTP_URL: inbox.url });
    for (const now of ['2026-05-10T06:35:00Z', '2026-05-10T09:00:00Z']) {
      server.setNow(now);
      await server.runJobs();
    }
    expect(inbox.mails).toMatchObject([{ to: [GUEST], headers: expect.stringContaining('Content-Type: text/plain') }]);
    expect(inbox.mails[0].headers).not.toContain('Shop');
    expect(inbox.mails[0].body).toMatch(/<b>Shop<\/b>.*https:\/\/books\.example\.com/);
  },
  shared,
);

scenario(
  'a push carries no amount, and a gateway that hangs does not hold up the action',
  async (world) => {
    const { gateway, server, reopen } = await pushWorld(world);
    let answer!: () => void;
    gateway.ready = new Promise((resolve) => (answer = resolve));
    await reopen();
    expect(gateway.taken).toEqual([]);
    answer();
    await server.runJobs();
    expect(gateway.taken).toEqual([
      {
        token: 'device-1',
        platform: 'android',
        title: 'Sample Traders',
        body: '3 May 2026 was reopened',
        data: { notificationId: expect.any(String), type: 'record_reopened', companyId: world.id, date: '2026-05-03' },
      },
    ]);
  },
  shared,
);

const BETWEEN_TRIES: Record<string, [number, (world: World, reader: World['owner']) => Promise<unknown>]> = {
  'nothing else happened': [1, async () => undefined],
  'its user signed out': [0, (_world, reader) => reader.ok('POST', '/auth/sign-out')],
  'its user was removed': [0, ({ owner, C }, reader) => owner.ok('DELETE', `${C}/members/${reader.user.id}`)],
  'another user took the phone': [
    0,
    ({ owner }) => owner.ok('PUT', '/push-token', { token: 'device-1', platform: 'ios' }),
  ],
};

for (const [event, [pushes, happen]] of Object.entries(BETWEEN_TRIES)) {
  scenario(
    `a failed push is ${pushes ? 'tried again' : 'dropped'} if ${event}`,
    async (world) => {
      const { gateway, reader, server, reopen } = await pushWorld(world);
      gateway.status = 500;
      await reopen();
      await server.runJobs();
      await happen(world, reader);
      gateway.status = 200;
      server.setNow('2026-05-10T06:40:00Z');
      await server.runJobs();
      expect(gateway.taken).toHaveLength(pushes);
      expect(await world.db.selectFrom('outbox').select('id').execute()).toEqual([]);
    },
    shared,
  );
}

scenario(
  'a token that the gateway calls gone is forgotten',
  async (world) => {
    const { gateway, server, reopen } = await pushWorld(world);
    gateway.status = 410;
    await reopen();
    await server.runJobs();
    expect(await world.db.selectFrom('pushTokens').select('token').execute()).toEqual([]);
  },
  shared,
);

scenario(
  'a switched-off type is not pushed',
  async (world) => {
    const { gateway, reader, server, reopen } = await pushWorld(world);
    await reader.ok('PUT', '/notification-prefs', { enabledTypes: ['record_closed'] });
    await reopen();
    await server.runJobs();
    expect(gateway.taken).toEqual([]);
  },
  shared,
);
