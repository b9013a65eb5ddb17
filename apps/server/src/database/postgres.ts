import { PostgresDialect, type Dialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { messageOf } from '../errors';
import { ConnectionLostError } from './failures';

function connectionLost(cause: unknown): never {
  throw new ConnectionLostError(messageOf(cause), { cause });
}

function queryFailed(error: unknown): never {
  if (error instanceof pg.DatabaseError) throw error;
  connectionLost(error);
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
    const client = await pool.connect().catch(connectionLost);
    const query = (text: string, values: unknown[]): Promise<unknown> => client.query(text, values).catch(queryFailed);
    return { query: query as PostgresPoolClient['query'], release: () => client.release() };
  }
  return new PostgresDialect({ pool: { connect, end: () => pool.end() } });
}
