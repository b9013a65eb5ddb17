import { contactKind } from '@insights/domain/contact';
import { redeemCode, wrongCode } from '../auth/codes';
import type { UserRow } from '../database/tables';
import { inTransaction } from '../database/write';
import { ApiError } from '../errors';
import { acceptInvites } from '../invites/accept';
import type { Services } from '../services';
import { findUserByContact, updateUser } from './users';

/** Sets the account's email or phone. That a contact is taken is told only to someone who has proved it theirs. */
export async function addContact(services: Services, userId: string, contact: string, code: string): Promise<UserRow> {
  const user = await inTransaction(services, async (write) => {
    if (!(await redeemCode(write, { contact, addingTo: userId }, code))) return undefined;
    const holder = await findUserByContact(write.trx, contact);
    if (holder && holder.id !== userId)
      throw new ApiError(409, 'contact_taken', 'This contact belongs to another account.', { field: 'contact' });
    return updateUser(write.trx, userId, { [contactKind(contact)]: contact });
  });
  if (!user) throw wrongCode(400);
  await acceptInvites(services, user);
  return user;
}
