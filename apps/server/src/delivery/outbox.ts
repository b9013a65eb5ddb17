import { inBatches } from '../database/batches';
import type { Db, OutboxRow } from '../database/tables';
import { sortableId } from '../identifiers';
import type { Letter, Push } from './senders';

/** A message that waits in the database until it is taken, its subject is withdrawn, or it expires. */
export type Parcel = { expiresAt: number } & (
  { channel: 'mail' | 'text'; message: Letter; inviteId: string } | { channel: 'push'; message: Push }
);

function toRow(parcel: Parcel, now: number): OutboxRow {
  return {
    id: sortableId(now),
    channel: parcel.channel,
    message: JSON.stringify(parcel.message),
    inviteId: parcel.channel === 'push' ? null : parcel.inviteId,
    notificationId: parcel.channel === 'push' ? parcel.message.data.notificationId : null,
    attempts: 0,
    dueAt: now,
    expiresAt: parcel.expiresAt,
  };
}

export async function queueParcels(trx: Db, parcels: Parcel[], now: number): Promise<void> {
  for (const rows of inBatches(parcels.map((parcel) => toRow(parcel, now))))
    await trx.insertInto('outbox').values(rows).execute();
}
