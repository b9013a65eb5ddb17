import { ROLE_LABELS, ROLES, type Role } from '@insights/domain/roles';
import type { Invite, Member, Team } from '@insights/domain/schemas/team';

/** The team as one flat list, so that only the rows in view are drawn. */
export type TeamRow =
  | { kind: 'heading'; key: string; title: string; count: number }
  | { kind: 'member'; key: string; member: Member }
  | { kind: 'invite'; key: string; invite: Invite };

export function contactsOf({ email, phone }: Pick<Invite, 'email' | 'phone'>): string[] {
  return [email, phone].filter((contact) => contact !== null);
}

export function addressOf(invite: Invite): string {
  return contactsOf(invite).join();
}

export function roleIn(member: Member, companyId: string): Role | null {
  return member.access.find((access) => access.companyId === companyId)?.role ?? null;
}

export function isOwner(member: Member): boolean {
  return member.access.some(({ role }) => role === 'owner');
}

/** Keeps those whose name, email or number holds the typed text. */
export function searchTeam({ members, invites }: Team, typed: string): Team {
  const plain = (text: string): string => text.toLowerCase().replace(/\s/g, '');
  const wanted = plain(typed);
  const matches = (texts: string[]): boolean => texts.some((text) => plain(text).includes(wanted));
  return {
    members: members.filter(({ user }) => matches([user.displayName, ...contactsOf(user)])),
    invites: invites.filter((invite) => matches(contactsOf(invite))),
  };
}

function section(title: string, rows: TeamRow[]): TeamRow[] {
  return rows.length === 0 ? [] : [{ kind: 'heading', key: title, title, count: rows.length }, ...rows];
}

const byName = new Intl.Collator().compare;

function memberRows(members: Member[]): TeamRow[] {
  return [...members]
    .sort((a, b) => Number(isOwner(b)) - Number(isOwner(a)) || byName(a.user.displayName, b.user.displayName))
    .map((member) => ({ kind: 'member', key: member.user.id, member }));
}

function inviteRows(invites: Invite[], status: Invite['status']): TeamRow[] {
  return invites
    .filter((invite) => invite.status === status)
    .map((invite) => ({ kind: 'invite', key: invite.id, invite }));
}

export function rowsByPerson({ members, invites }: Team): TeamRow[] {
  return [
    ...section('Pending invites', inviteRows(invites, 'pending')),
    ...section('Members', memberRows(members)),
    ...section('Expired invites', inviteRows(invites, 'expired')),
  ];
}

/** Who can see this company, role by role, and who will once they sign in. */
export function rowsOfCompany({ members, invites }: Team, companyId: string): TeamRow[] {
  const holding = (role: Role): Member[] => members.filter((member) => roleIn(member, companyId) === role);
  const invited = invites.filter(({ companyIds }) => companyIds.includes(companyId));
  return [
    ...ROLES.flatMap((role) => section(ROLE_LABELS[role], memberRows(holding(role)))),
    ...section('Pending invites', inviteRows(invited, 'pending')),
  ];
}
