import { Kysely } from 'kysely';
import { messageOf, SetupError } from '../errors';
import { databaseFileIn, type Settings } from '../settings';
import { migrate } from './migrate';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Db } from './tables';

export type DatabaseLocation = { url: string } | { file: string };

export function databaseLocationOf(settings: Settings): DatabaseLocation {
  return settings.DATABASE_URL ? { url: settings.DATABASE_URL } : { file: databaseFileIn(settings.DATA_DIR) };
}

/** Opens the database and brings its tables up to this release. */
export async function openDatabase(location: DatabaseLocation): Promise<Db> {
  let db: Db | undefined;
  try {
    db = new Kysely({ dialect: 'url' in location ? postgresDialect(location.url) : sqliteDialect(location.file) });
    await migrate(db, 'url' in location ? 'postgres' : 'sqlite');
    return db;
  } catch (error) {
    await db?.destroy();
    if (error instanceof SetupError) throw error;
    const name = 'url' in location ? 'the database at DATABASE_URL' : location.file;
    throw new SetupError(`Cannot open ${name}: ${messageOf(error)}`);
  }
}
