import type { CompiledQuery } from 'kysely';
import type { Db } from '../../src/database/tables';

/** The queries that the server runs outside transactions while `work` lasts. */
export async function queriesDuring(db: Db, work: () => Promise<unknown>): Promise<CompiledQuery[]> {
  const executor = db.getExecutor();
  const execute = executor.executeQuery;
  const queries: CompiledQuery[] = [];
  executor.executeQuery = (query) => {
    queries.push(query);
    return execute.call(executor, query) as never;
  };
  await work().finally(() => (executor.executeQuery = execute));
  return queries;
}
