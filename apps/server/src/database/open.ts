import { Kysely, type Dialect } from 'kysely';
import { messageOf, SetupError } from '../errors';
import { databaseFileIn, type Settings } from '../settings';
import { migrate } from './migrate';
import { sqliteDialect } from './sqlite';
import type { Db, Engine } from './tables';

export type DatabaseLocation = { url: string } | { file: string };

export function databaseLocationOf(settings: Settings): DatabaseLocation {
  return settings.DATABASE_URL ? { url: settings.DATABASE_URL } : { file: databaseFileIn(settings.DATA_DIR) };
}

export function engineOf(location: DatabaseLocation): Engine {
  return 'url' in location ? 'postgres' : 'sqlite';
}

/** PostgreSQL's driver is loaded only where it is used. */
async function dialectFor(location: DatabaseLocation): Promise<Dialect> {
  return 'url' in location ? (await import('./postgres')).postgresDialect(location.url) : sqliteDialect(location.file);
}

/** Opens the database and brings its tables up to this release. */
export async function openDatabase(location: DatabaseLocation): Promise<Db> {
  let db: Db | undefined;
  try {
    db = new Kysely({ dialect: await dialectFor(location) });
    await migrate(db, engineOf(location));
    return db;
  } catch (error) {
    await db?.destroy();
    if (error instanceof SetupError) throw error;
    const name = 'url' in location ? 'the database at DATABASE_URL' : location.file;
    throw new SetupError(`Cannot open ${name}: ${messageOf(error)}`);
  }
}
