import Sqlite from 'better-sqlite3';

/** PostgreSQL cannot be reached, or cannot work just now. */
export class UnavailableError extends Error {}

/** Another PostgreSQL transaction got there first. */
export class LostRaceError extends Error {}

const SQLITE_UNAVAILABLE = /^SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY|CORRUPT|NOTADB)/;

export function isStorageFailure(error: unknown): boolean {
  return error instanceof Sqlite.SqliteError ? SQLITE_UNAVAILABLE.test(error.code) : error instanceof UnavailableError;
}

export function isLostRace(error: unknown): boolean {
  if (error instanceof Sqlite.SqliteError) return error.code === 'SQLITE_CONSTRAINT_FOREIGNKEY';
  return error instanceof LostRaceError;
}
