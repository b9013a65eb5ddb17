import DataLoader from 'dataloader';
import { CompiledQuery } from 'kysely';
import { isStorageFailure } from './failures';
import type { Db, Engine } from './tables';

type Work<Result> = (trx: Db) => Promise<Result>;

/** Applies all of `work` or none of it, and resolves once it is on disk. */
export type Transact = <Result>(work: Work<Result>) => Promise<Result>;

/** Bounds how long reads, and the first of a group, wait for the rest. */
const MOST_WRITES_A_COMMIT = 50;

const SAVEPOINT = CompiledQuery.raw('savepoint write');
const UNDO = CompiledQuery.raw('rollback to write');
const RELEASE = CompiledQuery.raw('release write');

async function attempt(trx: Db, work: Work<unknown>): Promise<PromiseSettledResult<unknown>> {
  await trx.executeQuery(SAVEPOINT);
  const [outcome] = await Promise.allSettled([work(trx)]);
  if (outcome.status === 'rejected') {
    // SQLite may have undone the whole transaction by itself, so the others cannot be acknowledged.
    if (isStorageFailure(outcome.reason)) throw outcome.reason;
    await trx.executeQuery(UNDO);
  }
  await trx.executeQuery(RELEASE);
  return outcome;
}

/** Writes that arrive together run one after another and share a wait for the disk. A refused one is undone alone. */
function sharingCommits(db: Db): Transact {
  const runTogether = (works: readonly Work<unknown>[]): Promise<PromiseSettledResult<unknown>[]> =>
    db.transaction().execute(async (trx) => {
      const outcomes = [];
      for (const work of works) outcomes.push(await attempt(trx, work));
      return outcomes;
    });
  const groups = new DataLoader(runTogether, {
    cache: false,
    batchScheduleFn: setImmediate,
    maxBatchSize: MOST_WRITES_A_COMMIT,
  });

  return async <Result>(work: Work<Result>) => {
    const outcome = await groups.load(work);
    if (outcome.status === 'rejected') throw outcome.reason;
    return outcome.value as Result;
  };
}

/** PostgreSQL groups the commits of its connections itself. */
export function transactionsOn(db: Db, engine: Engine): Transact {
  return engine === 'sqlite' ? sharingCommits(db) : (work) => db.transaction().execute(work);
}
