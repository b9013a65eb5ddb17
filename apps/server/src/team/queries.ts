import type { Member } from '@insights/domain/schemas/team';
import type { Db } from '../database/tables';

/** Everyone in the owner's companies, or just one of them, with their roles there and nowhere else. One query. */
export async function listMembers(db: Db, ownerId: string, onlyId?: string): Promise<Member[]> {
  const rows = await db
    .selectFrom('companies')
    .innerJoin('memberships', 'memberships.companyId', 'companies.id')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['users.id', 'displayName', 'email', 'phone', 'companyId', 'role'])
    .where((eb) => eb.and({ ownerId, userId: onlyId }))
    .orderBy('addedAt')
    .orderBy('companies.createdAt')
    .execute();

  const members = new Map<string, Member>();
  for (const { companyId, role, ...user } of rows) {
    const member = members.get(user.id) ?? { user, access: [] };
    member.access.push({ companyId, role });
    members.set(user.id, member);
  }
  return [...members.values()];
}
