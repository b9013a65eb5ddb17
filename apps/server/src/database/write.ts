import { queueParcels, type Parcel } from '../delivery/outbox';
import type { Services } from '../services';
import type { Db } from './tables';

export interface Write {
  /** Every query of the write goes through this; the outer handle would wait for ever on SQLite. */
  trx: Db;
  now: number;
  /** Messages to send if, and only if, the write commits. */
  outbox: Parcel[];
}

export async function inTransaction<Result>(
  services: Services,
  work: (write: Write) => Promise<Result>,
): Promise<Result> {
  const outbox: Parcel[] = [];
  const result = await services.transact(async (trx) => {
    const now = services.now();
    const outcome = await work({ trx, now, outbox });
    const deliverable = outbox.filter(({ channel }) => services.senders[channel]);
    await queueParcels(trx, deliverable, now);
    return outcome;
  });
  if (outbox.length > 0) void services.courier.deliverDue();
  return result;
}
