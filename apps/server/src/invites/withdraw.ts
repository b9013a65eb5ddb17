import { lockCompanies } from '../access/company-write';
import type { Db } from '../database/tables';
import type { Write } from '../database/write';
import { ApiError } from '../errors';
import { logAccess } from '../team/access-log';
import { companyIdsOf, readInvite } from './queries';

export function alreadyAccepted(): ApiError {
  return new ApiError(409, 'invite_accepted', 'This invite was already accepted. Remove the member instead.');
}

/** Ends a pending invite, along with its message if that is still unsent. */
async function markCancelled(trx: Db, id: string): Promise<void> {
  await trx.updateTable('invites').set({ status: 'cancelled' }).where('id', '=', id).execute();
  await trx.deleteFrom('outbox').where('inviteId', '=', id).execute();
}

export async function cancelInvite(write: Write, ownerId: string, id: string): Promise<void> {
  const { trx } = write;
  const before = await readInvite(trx, ownerId, id);
  await lockCompanies(
    trx,
    before.companies.map((company) => company.id),
  );
  const { status, companies, contact, role } = await readInvite(trx, ownerId, id);
  if (status === 'accepted') throw alreadyAccepted();
  if (status === 'cancelled') return;

  await markCancelled(trx, id);
  const event = { action: 'invite_cancelled', actorId: ownerId, subjectContact: contact, role } as const;
  for (const company of companies) await logAccess(write, { id: company.id, ownerId }, event);
}

/** Takes these locked companies out of the contacts' pending invites, and cancels any invite left with none. */
export async function withdrawInvites(trx: Db, contacts: string[], companyIds: string[]): Promise<void> {
  const pending = trx
    .selectFrom('invites')
    .select('id')
    .where('contact', 'in', contacts)
    .where('status', '=', 'pending');
  const withdrawn = await trx
    .deleteFrom('inviteCompanies')
    .where('companyId', 'in', companyIds)
    .where('inviteId', 'in', pending)
    .returning('inviteId')
    .execute();
  for (const id of new Set(withdrawn.map(({ inviteId }) => inviteId)))
    if ((await companyIdsOf(trx, id)).length === 0) await markCancelled(trx, id);
}
