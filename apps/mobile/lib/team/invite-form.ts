import { contactKind, normaliseContact } from '@insights/domain/contact';
import type { MemberRole } from '@insights/domain/roles';
import { contactSchema } from '@insights/domain/schemas/contact';
import { newInviteSchema, type Member, type NewInvite, type Team } from '@insights/domain/schemas/team';
import { listed } from '@insights/domain/wording';
import type { FormikErrors } from 'formik';
import * as z from 'zod';
import { contactsOf, isOwner } from './team-rows';

export interface InviteValues {
  contact: string;
  /** Access is never given by default. */
  role: MemberRole | null;
  companyIds: string[];
}

/** One field takes an email or a number, where the API has a field for each. */
export const inviteFormSchema = z.object({
  contact: contactSchema,
  role: newInviteSchema.shape.role,
  companyIds: newInviteSchema.shape.companyIds,
});

export type InviteTerms = z.output<typeof inviteFormSchema>;

export function toNewInvite({ contact, ...terms }: InviteTerms): NewInvite {
  return { [contactKind(contact)]: contact, ...terms };
}

/** The member whom this address belongs to, for whom no invite is needed. */
export function memberAt(team: Team, typed: string): Member | undefined {
  const contact = normaliseContact(typed);
  return team.members.find((member) => contact && !isOwner(member) && contactsOf(member.user).includes(contact));
}

export function replacesInvite(team: Team, { contact, companyIds }: InviteTerms): boolean {
  return team.invites.some(
    (invite) =>
      invite.status === 'pending' &&
      contactsOf(invite).includes(contact) &&
      invite.companyIds.some((id) => companyIds.includes(id)),
  );
}

const REMEDIES = [
  ['contact', 'check the address'],
  ['companyIds', 'choose a company'],
  ['role', 'choose a role'],
] as const;

/** The form is taller than a phone, so the button names the fields whose message may be out of view. */
export function problemSummary(errors: FormikErrors<InviteValues>): string | undefined {
  const remedies = REMEDIES.filter(([field]) => errors[field]).map(([, remedy]) => remedy);
  return remedies.length > 0 ? `First ${listed(remedies)}.` : undefined;
}
