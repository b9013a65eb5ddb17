import { sql } from 'kysely';
import { SetupError } from '../errors';
import { createFirstTables } from './migrations/001-first-tables';
import { createMonthTotals } from './migrations/002-month-totals';
import type { Db, Engine } from './tables';

/** Append only: a migration's version is its place here, from 1. */
const MIGRATIONS = [createFirstTables, createMonthTotals];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** One transaction for all, so that a crash leaves no half-made table and a second server waits its turn. */
export async function migrate(db: Db, engine: Engine): Promise<void> {
  await db.transaction().execute(async (trx) => {
    if (engine === 'postgres') await sql`select pg_advisory_xact_lock(hashtext('insights migrations'))`.execute(trx);
    await sql`create table if not exists migrations (version integer primary key)`.execute(trx);
    const applied = (await trx.selectFrom('migrations').select('version').execute()).length;
    if (applied > SCHEMA_VERSION)
      throw new SetupError('This database was written by a newer release. Update Business Insights to open it.');
    for (const [index, migration] of MIGRATIONS.entries()) {
      if (index < applied) continue;
      await migration(trx, engine);
      await trx
        .insertInto('migrations')
        .values({ version: index + 1 })
        .execute();
    }
  });
}
