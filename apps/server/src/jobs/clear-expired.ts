import { SESSION_LIFE_MS } from '../auth/sessions';
import { earliestIdAt } from '../identifiers';
import type { Services } from '../services';
import { DAY_MS } from '../time';

const NOTIFICATION_LIFE_MS = 180 * DAY_MS;

export async function clearExpired({ db, now }: Services): Promise<void> {
  for (const table of ['codes', 'allowances', 'outbox'] as const)
    await db.deleteFrom(table).where('expiresAt', '<=', now()).execute();
  await db
    .deleteFrom('sessions')
    .where('lastUsedAt', '<=', now() - SESSION_LIFE_MS)
    .execute();
  await db
    .deleteFrom('notifications')
    .where('id', '<', earliestIdAt(now() - NOTIFICATION_LIFE_MS))
    .execute();
}
