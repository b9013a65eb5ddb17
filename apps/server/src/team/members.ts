import { roleAllows, type MemberRole } from '@insights/domain/roles';
import type { AccessChange, AccessEvent, Member } from '@insights/domain/schemas/team';
import { lockOwnCompanies, type CompanyWrite } from '../access/company-write';
import { contactsOf } from '../account/users';
import type { CompanyRow } from '../database/tables';
import type { Write } from '../database/write';
import { absent, ApiError, invalid, noPermission } from '../errors';
import { withdrawInvites } from '../invites/withdraw';
import { logAccess } from './access-log';
import { listMembers } from './queries';

interface RoleChange {
  company: CompanyRow;
  member: Member;
  /** Null is no access. */
  role: MemberRole | null;
  actorId: string;
}

const noSuchMember = (): ApiError => absent('This person is not a member.');

function currentRoleOf(member: Member, companyId: string): string | null {
  return member.access.find((access) => access.companyId === companyId)?.role ?? null;
}

function actionOf({ company, member, role, actorId }: RoleChange): AccessEvent['action'] {
  if (role === null) return actorId === member.user.id ? 'left' : 'removed';
  return currentRoleOf(member, company.id) === null ? 'granted' : 'changed';
}

/** A removed member's notifications for the company go with the membership, by cascade. */
async function setRole(write: Write, change: RoleChange): Promise<void> {
  const { trx, now } = write;
  const { company, member, role, actorId } = change;
  const key = { companyId: company.id, userId: member.user.id };
  if (key.userId === company.ownerId)
    throw new ApiError(409, 'is_owner', 'The owner cannot be removed or given another role.');
  // Otherwise a waiting invite would undo this decision at the member's next refresh.
  await withdrawInvites(trx, contactsOf(member.user), [company.id]);
  if (role === currentRoleOf(member, company.id)) return;

  if (role === null) {
    await trx
      .deleteFrom('memberships')
      .where((eb) => eb.and(key))
      .execute();
  } else {
    await trx
      .insertInto('memberships')
      .values({ ...key, role, addedAt: now })
      .onConflict((conflict) => conflict.columns(['companyId', 'userId']).doUpdateSet({ role }))
      .execute();
  }
  await logAccess(write, company, { action: actionOf(change), actorId, subjectId: key.userId, role });
}

/** Changes or removes an existing member. Anyone may remove themselves; the rest is the owner's. */
export async function changeMember(write: CompanyWrite, userId: string, role: MemberRole | null): Promise<void> {
  const { trx, company, actor } = write;
  const isLeaving = role === null && userId === actor.id;
  if (!isLeaving && !roleAllows(actor.role, 'manageCompany')) throw noPermission();
  const [member] = await listMembers(trx, company.ownerId, userId);
  if (!member || currentRoleOf(member, company.id) === null) throw noSuchMember();
  await setRole(write, { company, member, role, actorId: actor.id });
}

/** Only for someone who is already on the owner's team: nobody is put in a stranger's company unasked. */
export async function changeAccess(write: Write, ownerId: string, userId: string, change: AccessChange): Promise<void> {
  const roles = new Map(change.access.map(({ companyId, role }) => [companyId, role]));
  if (roles.size < change.access.length) throw invalid('A company is listed twice.', 'access');
  const companies = await lockOwnCompanies(write.trx, ownerId, [...roles.keys()]);
  const [member] = await listMembers(write.trx, ownerId, userId);
  if (!member) throw noSuchMember();
  for (const company of companies)
    await setRole(write, { company, member, role: roles.get(company.id) ?? null, actorId: ownerId });
}
