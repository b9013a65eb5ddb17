import { randomUUID } from 'node:crypto';
import { contactKind } from '@insights/domain/contact';
import type { MemberRole } from '@insights/domain/roles';
import type { Invite } from '@insights/domain/schemas/team';
import { listed } from '@insights/domain/wording';
import { lockAllowance, spendAllowance, type Limit } from '../access/allowances';
import { lockOwnCompanies } from '../access/company-write';
import { findUserByContact } from '../account/users';
import type { CompanyRow, Db, InviteRow } from '../database/tables';
import { inTransaction, type Write } from '../database/write';
import { routeTo } from '../delivery/senders';
import { ApiError } from '../errors';
import type { Services } from '../services';
import { logAccess } from '../team/access-log';
import { DAY_MS } from '../time';
import { invitationLetter } from './invitation';
import { readInvite, toInvite } from './queries';
import { alreadyAccepted, withdrawInvites } from './withdraw';

const INVITE_LIFE_MS = 7 * DAY_MS;

const daily = (name: string, most: number, problem: string): Limit => ({ name, most, periodMs: DAY_MS, problem });

const FROM_OWNER = daily('invites-from', 100, 'You have sent 100 invites in a day.');
const FROM_OWNER_TO_ADDRESS = daily('invites-between', 5, 'You have sent this address 5 invites in a day.');
const LETTERS_TO_ADDRESS = daily('invites-to', 20, 'This address has had too many invitations.');

interface InviteRequest {
  ownerId: string;
  contact: string;
  role: MemberRole;
  companyIds: string[];
}

async function refuseMembers(trx: Db, { ownerId, contact }: InviteRequest, companies: CompanyRow[]): Promise<void> {
  const user = await findUserByContact(trx, contact);
  if (!user) return;
  const memberships = await trx.selectFrom('memberships').select('companyId').where('userId', '=', user.id).execute();
  const joined = new Set(memberships.map(({ companyId }) => companyId));
  const names = companies.filter(({ id }) => joined.has(id)).map(({ name }) => name);
  if (names.length === 0) return;
  const message = `Already a member of ${listed(names.sort())}${user.id === ownerId ? ': this is your own address' : ''}.`;
  throw new ApiError(409, 'already_member', message, { field: contactKind(contact) });
}

async function storeInvite(write: Write, request: InviteRequest, companies: CompanyRow[]): Promise<string> {
  const { ownerId, contact, role } = request;
  const expiresAt = write.now + INVITE_LIFE_MS;
  const invite: InviteRow = { id: randomUUID(), contact, role, status: 'pending', createdBy: ownerId, expiresAt };
  await write.trx.insertInto('invites').values(invite).execute();
  await write.trx
    .insertInto('inviteCompanies')
    .values(companies.map(({ id }) => ({ inviteId: invite.id, companyId: id })))
    .execute();
  for (const company of companies)
    await logAccess(write, company, { action: 'invited', actorId: ownerId, subjectContact: contact, role });
  return invite.id;
}

/** The new invite takes the place of any pending one to the same contact and company. */
export function sendInvite(services: Services, request: InviteRequest): Promise<Invite> {
  const { ownerId, contact, companyIds } = request;
  return inTransaction(services, async (write) => {
    const { trx } = write;
    const companies = await lockOwnCompanies(trx, ownerId, companyIds);
    const { channel } = routeTo(services.senders, contact, contactKind(contact));
    await refuseMembers(trx, request, companies);
    await spendAllowance(write, FROM_OWNER, ownerId);
    await spendAllowance(write, FROM_OWNER_TO_ADDRESS, `${ownerId} ${contact}`);

    await withdrawInvites(trx, [contact], companyIds);
    const invite = await readInvite(trx, ownerId, await storeInvite(write, request, companies));

    // Many accounts together cannot flood an address either. The invite itself stands, or they could block it.
    const letters = await lockAllowance(write, LETTERS_TO_ADDRESS, contact);
    if (!letters.isSpent) {
      await letters.use();
      const message = invitationLetter(invite, services.publicUrl);
      write.outbox.push({ channel, message, inviteId: invite.id, expiresAt: invite.expiresAt });
    }
    return toInvite(invite, services);
  });
}

/** Makes a new invite on the same terms, so that an expired one never grants access again. */
export async function resendInvite(services: Services, ownerId: string, id: string): Promise<Invite> {
  const { status, contact, role, companies } = await readInvite(services.db, ownerId, id);
  if (status === 'accepted') throw alreadyAccepted();
  if (status === 'cancelled') throw new ApiError(409, 'invite_cancelled', 'This invite was cancelled.');
  return sendInvite(services, { ownerId, contact, role, companyIds: companies.map((company) => company.id) });
}
