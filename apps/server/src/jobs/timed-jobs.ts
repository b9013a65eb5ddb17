import { setImmediate as letRequestsThrough } from 'node:timers/promises';
import { messageOf } from '../errors';
import type { Services } from '../services';
import { clearExpired } from './clear-expired';
import { dueReminders } from './entry-reminder';
import { oneAtATime, type Runner } from './one-at-a-time';
import { dueOutageReports } from './sync-outage';

/** One company's share of a job. It claims its work in the database, so several servers may all try it. */
export type Chore = () => Promise<void>;

export function createTimedJobs(services: Services): Runner {
  const report = (error: unknown): void => services.log(`A timed job failed, and will run again: ${messageOf(error)}`);

  return oneAtATime(async (stopped) => {
    for (const dueChores of [dueReminders, dueOutageReports]) {
      for await (const chore of dueChores(services)) {
        if (stopped.aborted) return;
        await chore().catch(report);
        // SQLite answers without leaving the event loop, so a long job would starve every request.
        await letRequestsThrough();
      }
    }
    await clearExpired(services);
  }, report);
}
