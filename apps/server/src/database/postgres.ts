import { PostgresDialect, type Dialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { messageOf } from '../errors';
import { LostRaceError, UnavailableError } from './failures';

// Connection, resource, operator and system errors, and a standby that takes no writes.
const UNAVAILABLE = /^(08|53|57|58|25006)/;
// A deadlock, or a key that another transaction took or deleted after it was checked.
const LOST_RACE = /^(40|23503|23505)/;

function unavailable(cause: unknown): never {
  throw new UnavailableError(messageOf(cause), { cause });
}

function queryFailed(cause: unknown): never {
  // The driver reports a lost connection as a plain Error.
  if (!(cause instanceof pg.DatabaseError) || UNAVAILABLE.test(cause.code ?? '')) unavailable(cause);
  throw LOST_RACE.test(cause.code ?? '') ? new LostRaceError(cause.message, { cause }) : cause;
}

function ignoreIdleError(): void {
  // The pool drops the broken connection, and the next query on it reports the failure.
}

export function postgresDialect(connectionString: string): Dialect {
  // Amounts and times fit a JavaScript number; a sum that does not is caught by `exact`.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000, keepAlive: true });
  pool.on('error', ignoreIdleError);
  pool.on('connect', (client) => client.on('error', ignoreIdleError));

  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect().catch(unavailable);
    const query = (text: string, values: unknown[]): Promise<unknown> => client.query(text, values).catch(queryFailed);
    return { query: query as PostgresPoolClient['query'], release: () => client.release() };
  }
  return new PostgresDialect({ pool: { connect, end: () => pool.end() } });
}
