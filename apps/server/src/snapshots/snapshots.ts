import { balanceTotalsOf } from '@insights/domain/balance-sheet';
import type { NewSnapshot, Snapshot } from '@insights/domain/schemas/snapshots';
import { todayIn } from '@insights/domain/time-zone';
import type { CompanyRow, Db, SnapshotRow } from '../database/tables';
import type { Write } from '../database/write';
import { absent, invalid } from '../errors';
import { sortableId } from '../identifiers';
import { notices } from '../notifications/notices';
import { notify } from '../notifications/notify';
import { HOUR_MS, toInstant } from '../time';

const OUTAGE_AFTER_MS = 48 * HOUR_MS;

function toSnapshot(row: SnapshotRow): Snapshot {
  return { ...row, ...balanceTotalsOf(row), receivedAt: toInstant(row.receivedAt) };
}

/** `company` must be locked. Totals that cannot be exact throw here, which rolls the snapshot back. */
export async function receiveSnapshot(write: Write, company: CompanyRow, posted: NewSnapshot): Promise<Snapshot> {
  const { trx, now } = write;
  const today = todayIn(company.timeZone, now);
  const asOf = posted.asOf ?? today;
  if (asOf > today) throw invalid('A balance sheet cannot be dated in the future.', 'asOf');

  const row = { ...posted, id: sortableId(now), companyId: company.id, asOf, receivedAt: now };
  await trx.insertInto('snapshots').values(row).execute();
  await trx
    .updateTable('companies')
    .set({ lastSyncAt: now, syncDueAt: now + OUTAGE_AFTER_MS })
    .where('id', '=', company.id)
    .execute();

  // An outage spans two days, so the snapshot that ends one is also the first of its day.
  const isFirstToday = company.lastSyncAt === null || todayIn(company.timeZone, company.lastSyncAt) !== today;
  if (isFirstToday) await notify(write, company, notices.syncDone(asOf), { only: company.ownerId });
  return toSnapshot(row);
}

/** The latest by date and, of two with one date, the later received. */
export async function readLatestSnapshot(db: Db, companyId: string): Promise<Snapshot> {
  const row = await db
    .selectFrom('snapshots')
    .selectAll()
    .where('companyId', '=', companyId)
    .orderBy('asOf', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!row) throw absent('No balance sheet has been synced yet.');
  return toSnapshot(row);
}
