import { randomUUID } from 'node:crypto';
import { existsSync, rmSync, writeFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { messageOf, SetupError } from '../errors';
import { databaseFileIn, type Settings } from '../settings';

export function embeddedDatabaseOf(settings: Settings): string {
  if (settings.DATABASE_URL)
    throw new SetupError('DATABASE_URL is set, so the data is in PostgreSQL. Use pg_dump and pg_restore for it.');
  return databaseFileIn(settings.DATA_DIR);
}

function read(file: string, work: (database: Sqlite.Database) => void): void {
  const database = new Sqlite(file, { readonly: true, fileMustExist: true });
  try {
    work(database);
  } finally {
    database.close();
  }
}

function checkWhole(database: Sqlite.Database): void {
  if (database.pragma('integrity_check', { simple: true }) !== 'ok') throw new Error('the database is damaged');
  const tables = database.prepare('select name from sqlite_schema').pluck().all();
  if (!tables.includes('migrations') || !tables.includes('recordHistory'))
    throw new Error('it is not a Business Insights database');
}

/**
 * Copies a database as it stood at one instant, even while a server writes to it, and checks the copy. The copy has a
 * temporary name beside `destination` until `putInPlace` moves it, so that half a copy is never taken for a whole one.
 */
export async function withCheckedCopy(
  source: string,
  destination: string,
  putInPlace: (copy: string) => void | Promise<void>,
): Promise<void> {
  if (!existsSync(source)) throw new SetupError(`There is no database at ${source}.`);
  const copy = `${destination}.${randomUUID()}.partial`;
  try {
    writeFileSync(copy, '', { mode: 0o600 });
    read(source, (database) => {
      database.pragma('synchronous = FULL');
      database.prepare('vacuum into ?').run(copy);
    });
    read(copy, checkWhole);
    await putInPlace(copy);
  } catch (error) {
    if (error instanceof SetupError) throw error;
    throw new SetupError(`Cannot copy ${source} to ${destination}: ${messageOf(error)}.`);
  } finally {
    if (existsSync(copy)) rmSync(copy);
  }
}
