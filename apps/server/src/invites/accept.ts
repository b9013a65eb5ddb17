import { lockCompanies } from '../access/company-write';
import { contactsOf, updateUser } from '../account/users';
import type { UserRow } from '../database/tables';
import { inTransaction, type Write } from '../database/write';
import { notices } from '../notifications/notices';
import { notify } from '../notifications/notify';
import type { Services } from '../services';
import { logAccess } from '../team/access-log';
import { companyIdsOf } from './queries';

async function acceptInvite(write: Write, inviteId: string, user: UserRow): Promise<void> {
  const { trx, now } = write;
  const locked = await lockCompanies(trx, await companyIdsOf(trx, inviteId));
  const invite = await trx
    .updateTable('invites')
    .set({ status: 'accepted' })
    .where('id', '=', inviteId)
    .where('status', '=', 'pending')
    .returning('role')
    .executeTakeFirst();
  if (!invite) return;

  // The owner may have withdrawn a company while this waited for the locks.
  const offered = new Set(await companyIdsOf(trx, inviteId));
  const { role } = invite;
  for (const company of locked.filter(({ id }) => offered.has(id))) {
    const joined = await trx
      .insertInto('memberships')
      .values({ companyId: company.id, userId: user.id, role, addedAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('role')
      .executeTakeFirst();
    if (!joined) continue;
    await logAccess(write, company, { action: 'joined', actorId: user.id, subjectId: user.id, role });
    await notify(write, company, notices.memberJoined(user.displayName, role), { only: company.ownerId });
  }
  await updateUser(trx, user.id, { everJoined: 1 });
}

/** Accepts every live invite to the user's verified contacts. Where two name one company, the newer sets the role. */
export async function acceptInvites(services: Services, user: UserRow): Promise<void> {
  const invites = await services.db
    .selectFrom('invites')
    .select('id')
    .where('contact', 'in', contactsOf(user))
    .where('status', '=', 'pending')
    .where('expiresAt', '>', services.now())
    .orderBy('expiresAt', 'desc')
    .execute();
  for (const { id } of invites) await inTransaction(services, (write) => acceptInvite(write, id, user));
}
