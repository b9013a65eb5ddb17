import { ROLE_LABELS } from '@insights/domain/roles';
import { counted, listed } from '@insights/domain/wording';
import type { InviteRow } from '../database/tables';
import type { Letter } from '../delivery/senders';

export const INVITE_LIFE_DAYS = 7;
const COMPANIES_NAMED = 5;

export interface Invitation extends Pick<InviteRow, 'contact' | 'role'> {
  ownerName: string;
  companies: { id: string; name: string }[];
}

/** Plain text with a fixed subject, so that names stay names. It holds no secret: only the contact grants access. */
export function invitationLetter(invitation: Invitation, publicUrl: string | undefined): Letter {
  const { contact, role, ownerName, companies } = invitation;
  const names = companies.map(({ name }) => name).sort();
  const rest = names.splice(COMPANIES_NAMED).length;
  if (rest > 0) names.push(counted(rest, 'more company', 'more companies'));
  return {
    to: contact,
    subject: 'You are invited to Business Insights',
    text:
      `${ownerName} has invited you to ${listed(names)} on Business Insights, with the ${ROLE_LABELS[role]} role. ` +
      `To join, open ${publicUrl ?? 'the app'} and sign in with ${contact} within ${INVITE_LIFE_DAYS} days.`,
  };
}
