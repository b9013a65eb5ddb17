import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { databaseFileIn } from '../src/settings';
import { eventually, runToEnd, scratchFolder, serveProgram } from './support/program';
import { addCompany } from './support/scenario';
import { tablesOf } from './support/sqlite-file';

const refusal = (message: RegExp) => ({
  code: 1,
  output: expect.stringMatching(new RegExp(`^.*${message.source}.*\\n$`)),
});

/** A running server with a closed day and a pending invite, and the name for a backup of it. */
async function setUp() {
  const settings = { DATA_DIR: scratchFolder() };
  const server = await serveProgram(settings);
  const owner = await server.signIn('owner@example.com');
  const company = await addCompany(owner, { categories: ['Retail', 'किराना'] });
  await company.close('2020-05-03', 1400.5);
  await owner.ok('POST', '/invites', { email: 'clerk@example.com', role: 'entry', companyIds: [company.id] });
  const live = databaseFileIn(settings.DATA_DIR);
  await eventually(() => tablesOf(live).outbox.length === 0);
  const backup = path.join(scratchFolder(), 'backup.db');
  const insights = (...args: string[]) => runToEnd(args, settings);
  return { settings, server, owner, company, live, backup, insights };
}

const keptFileIn = (output: string) => /kept as (.+)/.exec(output)![1];

function changeFile(file: string, statement: string) {
  new Sqlite(file).exec(statement).close();
}

test('a backup of a running server restores every table, and the replaced database is kept whole', async () => {
  const { settings, server, owner, company, live, backup, insights } = await setUp();
  const backedUp = tablesOf(live);
  expect((await insights('backup', backup)).code).toBe(0);
  if (process.platform !== 'win32') expect(statSync(backup).mode & 0o777).toBe(0o600);

  await company.close('2020-05-04', 999);
  const replaced = tablesOf(live);
  // The kill leaves the latest writes in the write-ahead log alone.
  await server.kill();
  const { code, output } = await insights('restore', backup);

  expect(code).toBe(0);
  expect(tablesOf(live)).toEqual(backedUp);
  expect(tablesOf(keptFileIn(output))).toEqual(replaced);
  const restored = (await serveProgram(settings)).client(owner.token);
  expect(await restored.ok('GET', company.day('2020-05-03'))).toMatchObject({ salesByCategory: { Retail: 1400.5 } });
  expect(await restored.status('GET', company.day('2020-05-04'))).toBe(404);
});

test('a backup taken during writes holds one instant, and restores on a new machine', async () => {
  const { company, backup, insights } = await setUp();
  let backingUp = true;
  const done = insights('backup', backup).finally(() => (backingUp = false));
  for (let amount = 1; backingUp; amount++) await company.save('2020-05-04', amount);
  expect((await done).code).toBe(0);

  const DATA_DIR = path.join(scratchFolder(), 'new');
  expect((await runToEnd(['restore', backup], { DATA_DIR })).code).toBe(0);
  const { records, recordHistory } = tablesOf(databaseFileIn(DATA_DIR));
  const { version, grossSales } = records.find(({ date }) => date === '2020-05-04');
  expect(grossSales).toBe(version * 100);
  expect(recordHistory.filter(({ date }) => date === '2020-05-04')).toHaveLength(version);
});

test('restore refuses while the server runs', async () => {
  const { company, backup, insights } = await setUp();
  await insights('backup', backup);
  await company.save('2020-05-04', 1);
  expect(await insights('restore', backup)).toEqual(refusal(/in use. Stop the server/));
  expect((await company.save('2020-05-04', 2)).version).toBe(2);
});

test('restore replaces a database that is damaged', async () => {
  const { server, live, backup, insights } = await setUp();
  await insights('backup', backup);
  await server.kill('SIGTERM');
  const wreck = Buffer.alloc(8192, 'wreck');
  writeFileSync(live, wreck);
  const { output } = await insights('restore', backup);
  expect(tablesOf(live)).toEqual(tablesOf(backup));
  expect(readFileSync(keptFileIn(output))).toEqual(wreck);
});

test('restore refuses a bad file with one line, and changes nothing', async () => {
  const { settings, server, live, backup, insights } = await setUp();
  await insights('backup', backup);
  await server.kill('SIGTERM');
  const before = tablesOf(live);
  const filesBefore = readdirSync(settings.DATA_DIR);
  const good = readFileSync(backup);

  async function restoring(bytes: Buffer | string, statement?: string) {
    const file = path.join(scratchFolder(), 'bad.db');
    writeFileSync(file, bytes);
    if (statement) changeFile(file, statement);
    return insights('restore', file);
  }
  expect(await insights('restore', `${backup}.absent`)).toEqual(refusal(/There is no database/));
  expect(await restoring('')).toEqual(refusal(/not a Business Insights database/));
  expect(await restoring('Date,Retail\n'.repeat(50))).toEqual(refusal(/not a database/));
  expect(await restoring('', 'create table migrations (name text)')).toEqual(refusal(/not a Business Insights/));
  expect(await restoring(good.subarray(0, good.length / 2))).toEqual(refusal(/malformed/));
  expect(await restoring(Buffer.from(good).fill(7, 8192, 32_768))).toEqual(refusal(/(malformed|damaged)/));
  expect(await restoring(good, 'insert into migrations values (999)')).toEqual(refusal(/newer release/));

  expect(tablesOf(live)).toEqual(before);
  expect(readdirSync(settings.DATA_DIR)).toEqual(filesBefore);
});

test('backup overwrites nothing, and says when there is nothing for it to copy', async () => {
  const { settings, server, backup, insights } = await setUp();
  writeFileSync(backup, 'last week');
  expect(await insights('backup', backup)).toEqual(refusal(/already exists/));
  expect(readFileSync(backup, 'utf8')).toBe('last week');

  const other = `${backup}.new`;
  expect(await insights('backup', path.join(other, 'backup.db'))).toEqual(refusal(/no such file or directory/));
  expect(await runToEnd(['backup', other], { DATA_DIR: scratchFolder() })).toEqual(refusal(/There is no database/));
  const onPostgres = { ...settings, DATABASE_URL: server.url.replace('http', 'postgres') };
  expect(await runToEnd(['backup', other], onPostgres)).toEqual(refusal(/Use pg_dump/));
});
