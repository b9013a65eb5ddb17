import { copyFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { addDays, eachDay } from '@insights/domain/calendar';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { SCHEMA_VERSION } from '../../src/database/migrate';
import { openDatabase } from '../../src/database/open';
import { databaseFileIn } from '../../src/settings';
import type { Client } from '../support/client';
import { eventually, scratchFolder, serveProgram } from '../support/program';
import { tablesOf } from '../support/sqlite-file';
import { expectDaysWhole, persistentClient, workThroughDays } from './support/clerk';
import { setUpCompany } from './support/company';

const KILLS = { savesAndCloses: 60, imports: 20, migration: 20 };
const DAYS_AN_IMPORT = 450;

const seededIntegers = (count: number, min: number, max: number) =>
  fc.sample(fc.noBias(fc.integer({ min, max })), count);

const dieAfter = (statement: string, count: number) => ({ DIE_AFTER: statement, DIE_COUNT: String(count) });

function importDays(owner: Client, companyRoute: string, round: number) {
  const from = addDays('1980-01-01', round * DAYS_AN_IMPORT);
  const rows = eachDay({ from, to: addDays(from, DAYS_AN_IMPORT - 1) }).map((date) => `${date},10.25,5`);
  const csv = ['Date,Retail,Wholesale', ...rows].join('\n');
  return owner.send('POST', `${companyRoute}/import?commit=true&as=closed`, csv, { 'content-type': 'text/csv' });
}

// Windows has no SIGKILL to tell a kill from a failure by.
describe.skipIf(process.platform === 'win32')('a server killed with -9', { timeout: 300_000 }, () => {
  test(`${KILLS.savesAndCloses} times during saves and closes loses none and repeats none`, async () => {
    const settings = { DATA_DIR: scratchFolder() };
    let server = serveProgram(settings);
    const { owner, accountant, C } = await setUpCompany(await server);
    const client = persistentClient(async () => (await server).url, owner.token);
    const work = workThroughDays(client, C, 4);

    for (const calls of seededIntegers(KILLS.savesAndCloses, 1, 20)) {
      const target = client.counts.answered + calls;
      await Promise.race([eventually(() => client.counts.answered >= target), work.done]);
      const victim = await server;
      server = victim.kill().then(() => serveProgram(settings));
      await server;
    }
    const days = await work.finish();

    expect(client.counts.repeated).toBeGreaterThan(KILLS.savesAndCloses / 2);
    await expectDaysWhole((await server).client(accountant.token), C, days);
    expect(tablesOf(databaseFileIn(settings.DATA_DIR)).records).toHaveLength(days);
  });

  test(`${KILLS.imports} times during imports keeps each one whole or not at all`, async () => {
    const settings = { DATA_DIR: scratchFolder() };
    const first = await serveProgram(settings);
    const { owner, C } = await setUpCompany(first);
    const began = performance.now();
    await importDays(owner, C, KILLS.imports);
    const importMs = performance.now() - began;
    await first.kill();
    let stored = DAYS_AN_IMPORT;

    function expectWholeImports(outcomes: number[]) {
      const { records, recordHistory } = tablesOf(databaseFileIn(settings.DATA_DIR));
      expect(outcomes).toContain((records.length - stored) / DAYS_AN_IMPORT);
      expect(recordHistory).toHaveLength(records.length);
      expect(records.filter(({ status, grossSales }) => status !== 'closed' || grossSales !== 1525)).toEqual([]);
      stored = records.length;
    }

    for (const [round, percent] of seededIntegers(KILLS.imports, 60, 130).entries()) {
      // Every other kill is placed between two of the import's inserts, where chance would seldom put one.
      const isPlaced = round % 2 === 0;
      const tripwire = isPlaced ? dieAfter('^insert into "record', 1 + ((round / 2) % 6)) : {};
      const server = await serveProgram({ ...settings, ...tripwire });
      const upload = importDays(server.client(owner.token), C, round).catch(() => undefined);
      await (isPlaced ? upload : sleep((importMs * percent) / 100));
      expect(await server.kill()).toBe('SIGKILL');

      const reply = await upload;
      if (reply) expect(reply.body).toMatchObject({ created: DAYS_AN_IMPORT });
      expectWholeImports(isPlaced ? [0] : reply ? [1] : [0, 1]);
    }
  });

  test(`${KILLS.migration} times during its migration leaves no table behind, and starts afterwards`, async () => {
    const unharmed = databaseFileIn(scratchFolder());
    await (await openDatabase({ file: unharmed })).destroy();
    const settings = { DATA_DIR: scratchFolder() };
    const file = databaseFileIn(settings.DATA_DIR);

    for (let kill = 0; kill < KILLS.migration; kill++) {
      const isLast = kill === KILLS.migration - 1;
      const tripwire = isLast
        ? dieAfter('^insert into "migrations"', 1)
        : dieAfter('^create', 1 + Math.floor(1.5 * kill));
      await expect(serveProgram({ ...settings, ...tripwire })).rejects.toThrow('Ended by SIGKILL');
      expect(tablesOf(file)).toEqual({});
    }

    const { close } = await setUpCompany(await serveProgram(settings));
    expect((await close('2020-05-03', 100)).status).toBe('closed');
    expect(Object.keys(tablesOf(file))).toEqual(Object.keys(tablesOf(unharmed)));
    expect(tablesOf(file).migrations).toHaveLength(SCHEMA_VERSION);
  });

  test("while it upgrades an earlier release's database leaves that as it was", async () => {
    const settings = { DATA_DIR: scratchFolder() };
    const file = databaseFileIn(settings.DATA_DIR);
    copyFileSync(new URL('../fixtures/format-1.db', import.meta.url), file);
    const before = tablesOf(file);
    for (const statement of ['insert into "monthTotals"', '^create trigger', '^insert into "migrations"']) {
      await expect(serveProgram({ ...settings, ...dieAfter(statement, 1) })).rejects.toThrow('Ended by SIGKILL');
      expect(tablesOf(file)).toEqual(before);
    }
    await serveProgram(settings);
    expect(tablesOf(file)).toMatchObject({ records: before.records, migrations: { length: SCHEMA_VERSION } });
  });
});
