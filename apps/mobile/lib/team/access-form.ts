import type { MemberRole } from '@insights/domain/roles';
import type { AccessChange, Member } from '@insights/domain/schemas/team';
import { roleIn } from './team-rows';

/** The roles picked on a member's sheet, by company. Null is no access. */
export type PickedRoles = Record<string, MemberRole | null>;

/** Only what differs is sent, so that a save never undoes a change made elsewhere in the meantime. */
export function changesTo(member: Member, picked: PickedRoles): AccessChange['access'] {
  return Object.entries(picked)
    .map(([companyId, role]) => ({ companyId, role }))
    .filter(({ companyId, role }) => role !== roleIn(member, companyId));
}

export function leavesNoAccess(member: Member, picked: PickedRoles): boolean {
  const keepsOne = member.access.some(({ companyId }) => picked[companyId] === undefined);
  return !keepsOne && Object.values(picked).every((role) => role === null);
}
