import { existsSync, mkdirSync, renameSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { openDatabase } from '../database/open';
import { SetupError } from '../errors';
import { toInstant } from '../time';
import { withCheckedCopy } from './copy';

/** A database's latest writes may be in its log, so its files move together. */
const FILE_SUFFIXES = ['', '-wal', '-shm'];

/** A server holds a shared lock for as long as it runs, and the system drops that lock however the server ends. */
function refuseIfInUse(databaseFile: string): void {
  const database = new Sqlite(databaseFile, { timeout: 0 });
  try {
    database.pragma('locking_mode = EXCLUSIVE');
    database.exec('begin exclusive; commit');
  } catch (error) {
    if (!(error instanceof Sqlite.SqliteError)) throw error;
    if (error.code.startsWith('SQLITE_BUSY'))
      throw new SetupError(`${databaseFile} is in use. Stop the server, then restore.`);
    // Any other failure means that the database is damaged, which is a reason to restore.
  } finally {
    database.close();
  }
}

function setAside(databaseFile: string): string | undefined {
  if (existsSync(databaseFile)) refuseIfInUse(databaseFile);
  const time = toInstant(Date.now()).replace(/[:.]/g, '-');
  const kept = path.join(path.dirname(databaseFile), `replaced-${time}.db`);
  for (const suffix of FILE_SUFFIXES) {
    if (existsSync(databaseFile + suffix)) renameSync(databaseFile + suffix, kept + suffix);
  }
  return existsSync(kept) ? kept : undefined;
}

/** Resolves with the file that now holds the replaced database, if there was one. */
export async function restore(backupFile: string, databaseFile: string): Promise<string | undefined> {
  let kept: string | undefined;
  mkdirSync(path.dirname(databaseFile), { recursive: true, mode: 0o700 });
  await withCheckedCopy(backupFile, databaseFile, async (copy) => {
    // Opening refuses a newer release's backup, and upgrades an older one's, before anything is replaced.
    await (await openDatabase({ file: copy })).destroy();
    kept = setAside(databaseFile);
    renameSync(copy, databaseFile);
  });
  return kept;
}
