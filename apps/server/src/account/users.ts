import { randomUUID } from 'node:crypto';
import { contactKind } from '@insights/domain/contact';
import type { User } from '@insights/domain/schemas/account';
import type { Db, UserRow } from '../database/tables';
import type { Write } from '../database/write';
import { notSignedIn } from '../errors';
import { toInstant } from '../time';

export function toUser({ id, authId, displayName, needsName, email, phone, createdAt }: UserRow): User {
  return { id, authId, displayName, needsName: needsName === 1, email, phone, createdAt: toInstant(createdAt) };
}

export function contactsOf({ email, phone }: Pick<UserRow, 'email' | 'phone'>): string[] {
  return [email, phone].filter((contact) => contact !== null);
}

export function findUserByContact(db: Db, contact: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where(contactKind(contact), '=', contact).executeTakeFirst();
}

/** The caller's own account, which can be missing only if it was deleted a moment ago. */
export function readUser(db: Db, id: string): Promise<UserRow> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notSignedIn());
}

export function updateUser(db: Db, id: string, change: Partial<UserRow>): Promise<UserRow> {
  return db
    .updateTable('users')
    .set(change)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(() => notSignedIn());
}

export async function findOrCreateUser({ trx, now }: Write, contact: string): Promise<UserRow> {
  const known = await findUserByContact(trx, contact);
  if (known) return known;
  const user: UserRow = {
    id: randomUUID(),
    authId: contact,
    displayName: contact.replace(/@.*/, ''),
    needsName: 1,
    email: null,
    phone: null,
    [contactKind(contact)]: contact,
    mutedTypes: '[]',
    everJoined: 0,
    createdAt: now,
  };
  await trx.insertInto('users').values(user).execute();
  return user;
}
