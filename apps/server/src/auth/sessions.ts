import type { Write } from '../database/write';
import { messageOf } from '../errors';
import { hashOf, newSecret } from '../identifiers';
import type { Services } from '../services';
import { DAY_MS } from '../time';

export const SESSION_LIFE_MS = 90 * DAY_MS;

export async function startSession({ trx, now }: Write, userId: string): Promise<string> {
  const token = newSecret();
  await trx
    .insertInto('sessions')
    .values({ tokenHash: hashOf(token), userId, lastUsedAt: now })
    .execute();
  return token;
}

/** Written at most daily, so that a read stays a read; and on a full disk the read still succeeds. */
export async function keepSessionAlive(services: Services, tokenHash: string, lastUsedAt: number): Promise<void> {
  const now = services.now();
  if (now - lastUsedAt < DAY_MS) return;
  await services.db
    .updateTable('sessions')
    .set({ lastUsedAt: now })
    .where('tokenHash', '=', tokenHash)
    .execute()
    .catch((error: unknown) => services.log(`A session's last use was not stored: ${messageOf(error)}`));
}

/** The session's push token goes with it. */
export async function endSession({ db }: Services, tokenHash: string): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}
