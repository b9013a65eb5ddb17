import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { addDays } from '@insights/domain/calendar';
import { describe, expect, test } from 'vitest';
import { databaseFileIn } from '../../src/settings';
import { runToEnd, scratchFolder, serveProgram } from '../support/program';
import { outcome, sales } from '../support/scenario';
import { tablesOf } from '../support/sqlite-file';
import { setUpCompany } from './support/company';

/** The system refuses to let any file grow past this size. Unlike a small disk, that needs no root. */
const withRoomFor = (kilobytes: number) => ['sh', '-c', `ulimit -f ${kilobytes * 2} && exec "$@"`, 'sh'];

const oneLine = (start: string) => ({ code: 1, output: expect.stringMatching(new RegExp(`^${start}.*\\n$`)) });

async function stoppedServer() {
  const settings = { DATA_DIR: scratchFolder() };
  const server = await serveProgram(settings);
  const company = await setUpCompany(server);
  await server.kill('SIGTERM');
  return { settings, file: databaseFileIn(settings.DATA_DIR), ...company };
}

describe.skipIf(process.platform === 'win32')('with no room on the disk', () => {
  test('saves are refused clearly, reads go on, and a retry works once there is room', async () => {
    const { settings, file, owner, day } = await stoppedServer();
    const cramped = await serveProgram(settings, { launcher: withRoomFor(400) });
    const saves = Array.from({ length: 60 }, (_, index) => ({
      route: day(addDays('2020-01-01', index)),
      body: sales(index + 1, { saveId: randomUUID() }),
    }));

    const outcomes: string[] = [];
    for (const { route, body } of saves)
      outcomes.push(outcome(await cramped.client(owner.token).send('PUT', route, body)));
    expect([...new Set(outcomes)]).toEqual(['200', '503 storage_unavailable']);
    expect(await cramped.client(owner.token).ok('GET', saves[0].route)).toMatchObject(sales(1));
    await cramped.kill();

    const refused = saves.filter((_, index) => outcomes[index] !== '200');
    expect(tablesOf(file).records).toHaveLength(saves.length - refused.length);
    const roomy = (await serveProgram(settings)).client(owner.token);
    for (const { route, body } of refused) await roomy.ok('PUT', route, body);
    const { records, recordHistory } = tablesOf(file);
    expect(records.map(({ grossSales }) => grossSales / 100)).toEqual(saves.map((_, index) => index + 1));
    expect(recordHistory).toHaveLength(saves.length);
  });

  test('a first start stops with one line, and the next one works', async () => {
    const settings = { DATA_DIR: scratchFolder() };
    expect(await runToEnd(['serve', '--print-codes'], settings, withRoomFor(40))).toEqual(oneLine('Cannot open'));
    const { close } = await setUpCompany(await serveProgram(settings));
    expect((await close('2020-05-03', 100)).status).toBe('closed');
  });

  test('a backup leaves no partial file, and a restore leaves the database as it was', async () => {
    const { settings, file } = await stoppedServer();
    const before = tablesOf(file);
    const folder = scratchFolder();
    const backup = path.join(folder, 'backup.db');

    expect(await runToEnd(['backup', backup], settings, withRoomFor(40))).toEqual(oneLine('Cannot copy'));
    expect(readdirSync(folder)).toEqual([]);

    expect((await runToEnd(['backup', backup], settings)).code).toBe(0);
    expect(await runToEnd(['restore', backup], settings, withRoomFor(40))).toEqual(oneLine('Cannot copy'));
    expect(tablesOf(file)).toEqual(before);
    expect(readdirSync(settings.DATA_DIR)).toEqual([path.basename(file)]);
  });
});
