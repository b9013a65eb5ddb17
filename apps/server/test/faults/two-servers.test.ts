import { randomUUID } from 'node:crypto';
import { todayIn } from '@insights/domain/time-zone';
import { expect, test } from 'vitest';
import { eventually, serveProgram, type RunningServer } from '../support/program';
import { addCompany, outcome, sales } from '../support/scenario';
import { expectDaysWhole, persistentClient, workThroughDays, type Persistent } from './support/clerk';
import { POSTGRES_PROGRAMS, startCluster } from './support/cluster';
import { setUpCompany } from './support/company';

// An edit this old applies only on top of the version that its author read.
const LONG_AGO = '2001-01-01T00:00:00Z';

/** Several people each reading one day and saving it with a rupee more. `finish` gives the saves that were taken. */
function raiseTogether(client: Persistent, route: string, people: number) {
  let taken = 0;
  let working = true;

  async function work() {
    while (working) {
      const { version, salesByCategory } = await client.ok('GET', route);
      const stamp = { baseVersion: version, updatedAt: LONG_AGO, saveId: randomUUID() };
      const result = outcome(await client.send('PUT', route, sales(salesByCategory.Retail + 1, stamp)));
      expect(['200', '409 newer_copy']).toContain(result);
      if (result === '200') taken++;
    }
  }
  const done = Promise.all(Array.from({ length: people }, work));
  async function finish() {
    working = false;
    await done;
    return taken;
  }
  return { done, finish };
}

async function askForCodes(servers: RunningServer[], times: number) {
  const asks = servers.flatMap((server) =>
    Array.from({ length: times }, () => server.client().status('POST', '/auth/code', { contact: 'busy@example.com' })),
  );
  return (await Promise.all(asks)).sort();
}

test.runIf(POSTGRES_PROGRAMS)(
  'two servers on one PostgreSQL lose and repeat nothing when one is killed and the database crashes',
  { timeout: 240_000 },
  async () => {
    const cluster = await startCluster();
    const settings = { DATABASE_URL: cluster.url };
    const [survivor, victim] = await Promise.all([serveProgram(settings), serveProgram(settings)]);
    const { owner, accountant, C } = await setUpCompany(survivor);
    const till = await addCompany(owner, { name: 'Sample Till' });
    const today = todayIn('Asia/Kolkata', Date.now());
    await till.save(today, 0);
    expect(await askForCodes([survivor, victim], 4)).toEqual([200, 200, 200, 200, 200, 429, 429, 429]);

    let pool = [survivor, victim];
    let turn = 0;
    const client = persistentClient(() => pool[turn++ % pool.length].url, owner.token);
    const closing = workThroughDays(client, C, 4);
    const raising = raiseTogether(client, till.day(today), 4);
    function moreWork() {
      const target = client.counts.answered + 150;
      return Promise.race([eventually(() => client.counts.answered >= target), closing.done, raising.done]);
    }

    for (let round = 0; round < 3; round++) {
      await moreWork();
      const [, doomed] = pool;
      pool = [survivor];
      await doomed.kill();
      await moreWork();
      pool = [survivor, await serveProgram(settings)];
      await moreWork();

      await cluster.crash();
      for (const { client } of pool)
        expect(outcome(await client(owner.token).send('GET', '/companies'))).toBe('503 storage_unavailable');
      await cluster.start();
    }
    await moreWork();
    const [days, raises] = await Promise.all([closing.finish(), raising.finish()]);

    const [here, there] = pool.map((server) => server.client(owner.token));
    await expectDaysWhole(pool[1].client(accountant.token), C, days);
    expect(raises).toBeGreaterThan(10);
    expect(await there.ok('GET', till.day(today))).toMatchObject({ ...sales(raises), version: raises + 1 });
    expect(await askForCodes(pool, 1)).toEqual([429, 429]);

    const salesOnDay = async () => (await there.ok('GET', `${till.C}/trends?days=7&to=${today}`)).total.at(-1);
    expect(await salesOnDay()).toBeNull();
    await here.ok('POST', `${till.day(today)}/close`, { version: raises + 1 });
    expect(await salesOnDay()).toBe(raises);
  },
);
