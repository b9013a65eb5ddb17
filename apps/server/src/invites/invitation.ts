import { momentLabel } from '@insights/domain/date-labels';
import { ROLE_LABELS } from '@insights/domain/roles';
import { counted, listed } from '@insights/domain/wording';
import type { InviteRow } from '../database/tables';
import type { Letter } from '../delivery/senders';

const COMPANIES_NAMED = 5;

export interface Invitation extends Pick<InviteRow, 'contact' | 'role' | 'expiresAt'> {
  ownerName: string;
  /** Of one of the companies. */
  timeZone: string;
  companies: { id: string; name: string }[];
}

/** Plain text with a fixed subject, so that names stay names. It holds no secret: only the contact grants access. */
export function invitationLetter(invitation: Invitation, publicUrl: string | undefined): Letter {
  const { contact, role, ownerName, companies, expiresAt, timeZone } = invitation;
  const names = companies.map(({ name }) => name).sort();
  const rest = names.splice(COMPANIES_NAMED).length;
  if (rest > 0) names.push(counted(rest, 'more company', 'more companies'));
  return {
    to: contact,
    subject: 'You are invited to Business Insights',
    text:
      `${ownerName} has invited you to ${listed(names)} on Business Insights, with the ${ROLE_LABELS[role]} role. ` +
      `To join, open ${publicUrl ?? 'the app'} and sign in with ${contact} by ${momentLabel(expiresAt, timeZone)}.`,
  };
}
