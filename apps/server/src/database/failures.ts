import Sqlite from 'better-sqlite3';
import pg from 'pg';

/** The driver reports a lost connection as a plain Error, which could not be told from a bug. */
export class ConnectionLostError extends Error {}

const SQLITE_UNAVAILABLE = /^SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY|CORRUPT|NOTADB)/;
// Connection, resource, operator and system errors, and a standby that takes no writes.
const POSTGRES_UNAVAILABLE = /^(08|53|57|58|25006)/;
// A deadlock, or a key that another transaction took or deleted after it was checked.
const POSTGRES_RACE = /^(40|23503|23505)/;

export function isStorageFailure(error: unknown): boolean {
  if (error instanceof Sqlite.SqliteError) return SQLITE_UNAVAILABLE.test(error.code);
  if (error instanceof pg.DatabaseError) return POSTGRES_UNAVAILABLE.test(error.code ?? '');
  return error instanceof ConnectionLostError;
}

export function isLostRace(error: unknown): boolean {
  if (error instanceof Sqlite.SqliteError) return error.code === 'SQLITE_CONSTRAINT_FOREIGNKEY';
  return error instanceof pg.DatabaseError && POSTGRES_RACE.test(error.code ?? '');
}
