import type { NotificationPage, PushToken } from '@insights/domain/schemas/notifications';
import { readUser } from '../account/users';
import { readPage } from '../database/pages';
import type { Db } from '../database/tables';
import type { Write } from '../database/write';
import { toInstant } from '../time';
import { enabledTypesOf } from './prefs';

export async function listNotifications(db: Db, userId: string, cursor: string | undefined): Promise<NotificationPage> {
  const types = enabledTypesOf(await readUser(db, userId));
  if (types.length === 0) return { items: [], nextCursor: null, unreadCount: 0 };
  const listed = db.selectFrom('notifications').where('userId', '=', userId).where('type', 'in', types);

  const { rows, nextCursor } = await readPage(cursor, (before, limit) =>
    (before ? listed.where('id', '<', before) : listed).selectAll().orderBy('id', 'desc').limit(limit).execute(),
  );
  const { unreadCount } = await listed
    .select(({ fn }) => fn.countAll<number>().as('unreadCount'))
    .where('read', '=', 0)
    .executeTakeFirstOrThrow();
  const items = rows.map((row) => ({ ...row, read: row.read === 1, createdAt: toInstant(row.createdAt) }));
  return { items, nextCursor, unreadCount };
}

/** All of the user's, unless `ids` names some. */
export async function markRead(db: Db, userId: string, ids: string[] | undefined): Promise<void> {
  if (ids?.length === 0) return;
  const unread = db.updateTable('notifications').set({ read: 1 }).where('userId', '=', userId).where('read', '=', 0);
  await (ids ? unread.where('id', 'in', ids) : unread).execute();
}

/** A session has one token, and a token belongs to whoever signed in on its device last. */
export async function bindPushToken(
  { trx, now }: Write,
  session: { userId: string; sessionHash: string },
  { token, platform }: PushToken,
): Promise<void> {
  const binding = { ...session, platform, updatedAt: now };
  await trx.deleteFrom('pushTokens').where('sessionHash', '=', session.sessionHash).execute();
  await trx
    .insertInto('pushTokens')
    .values({ token, ...binding })
    .onConflict((conflict) => conflict.column('token').doUpdateSet(binding))
    .execute();
}
