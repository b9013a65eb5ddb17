import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../src/database/open';
import type { Db } from '../src/database/tables';
import { transactionsOn } from '../src/database/transactions';
import { freshDatabase } from './support/scenario';
import { tablesOf } from './support/sqlite-file';

async function emptyDatabase() {
  const location = (await freshDatabase('sqlite')) as { file: string };
  const db = await openDatabase(location);
  onTestFinished(() => db.destroy());
  const onDisk = () => tablesOf(location.file).allowances.map(({ key }) => key);
  return { db, transact: transactionsOn(db, 'sqlite'), onDisk };
}

const store = (trx: Db, key: string, uses = '[]') =>
  trx.insertInto('allowances').values({ key, uses, expiresAt: 0 }).execute();

test('a refused write is undone alone, and the others are answered once all are on disk', async () => {
  const { transact, onDisk } = await emptyDatabase();
  const refusal = new Error('Refused');
  const outcomes = await Promise.allSettled([
    transact((trx) => store(trx, 'a')).then(onDisk),
    transact((trx) => store(trx, 'b').then(() => Promise.reject(refusal))),
    transact((trx) => store(trx, 'c')).then(onDisk),
  ]);
  expect(outcomes).toMatchObject([{ value: ['a', 'c'] }, { reason: refusal }, { value: ['a', 'c'] }]);
});

test('when room runs out, no write of the group is kept, acknowledged or seen by a reader', async () => {
  const { db, transact, onDisk } = await emptyDatabase();
  await sql`pragma max_page_count = 1`.execute(db);
  let seen: Promise<unknown> | undefined;
  const outcomes = await Promise.allSettled([
    transact(async (trx) => {
      await store(trx, 'a');
      seen = db.selectFrom('allowances').select('key').execute();
    }),
    transact((trx) => store(trx, 'b', 'x'.repeat(100_000))),
    transact((trx) => store(trx, 'c')),
  ]);
  expect(outcomes).toMatchObject(Array(3).fill({ reason: { code: 'SQLITE_FULL' } }));
  expect([await seen, onDisk()]).toEqual([[], []]);

  await transact((trx) => store(trx, 'c'));
  expect(onDisk()).toEqual(['c']);
});
