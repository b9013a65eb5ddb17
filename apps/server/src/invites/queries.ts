import { contactKind } from '@insights/domain/contact';
import type { Invite } from '@insights/domain/schemas/team';
import { contactsOf } from '../account/users';
import type { Db, InviteRow, UserRow } from '../database/tables';
import { absent } from '../errors';
import type { Services } from '../services';
import { toInstant } from '../time';
import { invitationLetter, type Invitation } from './invitation';

export type FullInvite = InviteRow & Invitation;

export function toInvite(invite: FullInvite, { now, publicUrl }: Services): Invite {
  const { id, contact, role, status, createdBy, expiresAt, companies } = invite;
  return {
    id,
    companyIds: companies.map((company) => company.id),
    email: null,
    phone: null,
    [contactKind(contact)]: contact,
    role,
    status: status === 'pending' && expiresAt <= now() ? 'expired' : status,
    createdBy,
    expiresAt: toInstant(expiresAt),
    message: invitationLetter(invite, publicUrl).text,
  };
}

/** Newest first, in one query. */
export async function listInvites(
  db: Db,
  ownerId: string,
  filter: Partial<Pick<InviteRow, 'id' | 'status'>>,
): Promise<FullInvite[]> {
  const rows = await db
    .selectFrom('invites')
    .innerJoin('users', 'users.id', 'invites.createdBy')
    .innerJoin('inviteCompanies', 'inviteCompanies.inviteId', 'invites.id')
    .innerJoin('companies', 'companies.id', 'inviteCompanies.companyId')
    .selectAll('invites')
    .select(['users.displayName as ownerName', 'companyId', 'companies.name as companyName', 'timeZone'])
    .where((eb) => eb.and({ createdBy: ownerId, 'invites.id': filter.id, status: filter.status }))
    .orderBy('expiresAt', 'desc')
    .orderBy('companies.createdAt')
    .execute();

  const invites = new Map<string, FullInvite>();
  for (const { companyId, companyName, ...row } of rows) {
    const invite = invites.get(row.id) ?? { ...row, companies: [] };
    invite.companies.push({ id: companyId, name: companyName });
    invites.set(row.id, invite);
  }
  return [...invites.values()];
}

/** Someone else's invite is as absent as one that never was. */
export async function readInvite(db: Db, ownerId: string, id: string): Promise<FullInvite> {
  const [invite] = await listInvites(db, ownerId, { id });
  if (!invite) throw absent('There is no such invite.');
  return invite;
}

export async function companyIdsOf(db: Db, inviteId: string): Promise<string[]> {
  const rows = await db.selectFrom('inviteCompanies').select('companyId').where('inviteId', '=', inviteId).execute();
  return rows.map(({ companyId }) => companyId);
}

export async function wasEverInvited(db: Db, user: UserRow): Promise<boolean> {
  if (user.everJoined) return true;
  const invite = await db
    .selectFrom('invites')
    .select('id')
    .where('contact', 'in', contactsOf(user))
    .limit(1)
    .executeTakeFirst();
  return invite !== undefined;
}
