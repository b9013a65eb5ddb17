import { statSync, writeFileSync } from 'node:fs';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { SCHEMA_VERSION } from '../src/database/migrate';
import { openDatabase } from '../src/database/open';
import { SetupError } from '../src/errors';
import { createServer } from '../src/server';
import { readSettings } from '../src/settings';
import { clientFor } from './support/client';
import { ENGINES } from './support/databases';
import { addCompany, freshDatabase, outcome, sales, startServer } from './support/scenario';

const freshFile = async () => ((await freshDatabase('sqlite')) as { file: string }).file;

test('settings have safe defaults', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: '' })).toMatchObject({
    PORT: 4000,
    HOST: '127.0.0.1',
    RATE_LIMIT_PER_MINUTE: 600,
    TRUST_PROXY: [],
  });
});

test.each([
  ['PORT', '70000'],
  ['PORT', 'abc'],
  ['RATE_LIMIT_PER_MINUTE', '-1'],
  ['DATABASE_URL', 'mysql://user:hunter2@db.example.com'],
  ['SMTP_URL', 'user:hunter2@mail.example.com'],
  ['SMS_GATEWAY_URL', 'https://user:hunter2@sms.example.com'],
  ['PUSH_GATEWAY_URL', 'nowhere'],
  ['TRUST_PROXY', '127.0.0.1, everyone'],
])('%s=%s stops the server with one line that does not repeat the value', (name, value) => {
  const read = () => readSettings({ [name]: value });
  expect(read).toThrow(new RegExp(`^${name} must [^\\n]+$`));
  expect(read).not.toThrow(value);
});

test.each(ENGINES)('a database from a newer release is refused [%s]', async (engine) => {
  const location = await freshDatabase(engine);
  const db = await openDatabase(location);
  await db
    .insertInto('migrations')
    .values({ version: SCHEMA_VERSION + 1 })
    .execute();
  await db.destroy();
  await expect(openDatabase(location)).rejects.toThrow(/newer release/);
});

test.each(ENGINES)('a migration that fails leaves nothing half made [%s]', async (engine) => {
  const location = await freshDatabase(engine);
  const db = await openDatabase(location);
  onTestFinished(() => db.destroy());
  await db.deleteFrom('migrations').execute();
  await db.schema.alterTable('users').renameTo('earlier').execute();
  // The first table is made again, and the second is in the way.
  await expect(openDatabase(location)).rejects.toThrow(/sessions.* already exists/);
  await expect(sql`select * from users`.execute(db)).rejects.toThrow(/no such table|does not exist/);
});

test.runIf(ENGINES.includes('postgres'))('servers that start at once on PostgreSQL migrate it once', async () => {
  const database = await freshDatabase('postgres');
  const [{ services }] = await Promise.all([1, 2, 3, 4].map(() => startServer({ database })));
  expect(await services.db.selectFrom('migrations').selectAll().execute()).toHaveLength(SCHEMA_VERSION);
});

test('a file that is no database stops the server with one line', async () => {
  const file = await freshFile();
  writeFileSync(file, 'Just some text that is long enough to be read as a header.');
  await expect(openDatabase({ file })).rejects.toEqual(new SetupError(`Cannot open ${file}: file is not a database`));
});

test.skipIf(process.platform === 'win32')('only its owner can read the database file', async () => {
  const file = await freshFile();
  await startServer({ database: { file } });
  for (const part of [file, `${file}-wal`]) expect(statSync(part).mode & 0o777).toBe(0o600);
});

test('a busy port stops the server with one line', async () => {
  const { port } = new URL((await startServer()).url);
  const server = await createServer({
    database: { file: ':memory:' },
    senders: { printed: false },
    rateLimitPerMinute: 0,
  });
  onTestFinished(server.close);
  await expect(server.listen('127.0.0.1', Number(port))).rejects.toThrow(`Port ${port} is already in use.`);
});

test('a request in hand is answered before the server stops', async () => {
  let closing: Promise<void> | undefined;
  const server = await createServer({
    database: { file: ':memory:' },
    senders: { printed: false, mail: async () => undefined },
    rateLimitPerMinute: 0,
    extend: (app) =>
      app.addHook('preHandler', async () => {
        closing = server.close();
        await vi.waitUntil(() => !app.server.listening, { timeout: 30_000 });
      }),
  });
  const nobody = clientFor(await server.listen('127.0.0.1', 0));
  expect(await nobody.status('POST', '/auth/code', { contact: 'owner@example.com' })).toBe(200);
  await closing;
  await expect(nobody.send('GET', '/health')).rejects.toThrow();
});

test('a full database is a clear 503 for writes, while reads go on and nothing is lost', async () => {
  const server = await startServer();
  const owner = await server.signIn('owner@example.com');
  const { day, actions } = await addCompany(owner);
  const allowPages = (count: number) => sql.raw(`pragma max_page_count = ${count}`).execute(server.services.db);
  const save = async () => outcome(await owner.send('PUT', day('2026-05-03'), sales(1, { note: 'x'.repeat(500) })));

  await allowPages(1);
  const outcomes = [];
  for (let count = 0; count < 20; count++) outcomes.push(await save());
  expect(outcomes.at(-1)).toBe('503 storage_unavailable');
  expect(await actions('2026-05-03')).toHaveLength(outcomes.filter((each) => each === '200').length);
  await allowPages(10_000);
  expect(await save()).toBe('200');
});
