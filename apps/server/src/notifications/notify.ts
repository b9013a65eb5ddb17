import { roleAllows, type Ability } from '@insights/domain/roles';
import { inBatches } from '../database/batches';
import { prepared, type Arg } from '../database/prepared';
import type { CompanyRow, NotificationRow } from '../database/tables';
import type { Write } from '../database/write';
import { sortableId } from '../identifiers';
import { DAY_MS } from '../time';
import type { Notice } from './notices';
import { enabledTypesOf } from './prefs';

/** Narrows the company's members; each part is optional. */
export interface Audience {
  able?: Ability;
  only?: string;
  except?: string;
}

// A row for each of a member's devices, or one with no token.
const selectMemberDevices = prepared((db, arg: Arg<{ companyId: string }>) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .leftJoin('pushTokens', 'pushTokens.userId', 'users.id')
    .select(['memberships.userId', 'role', 'mutedTypes', 'token', 'platform'])
    .where('companyId', '=', arg('companyId')),
);

/** Stores a notification for each member in the audience who has its type on, and queues their pushes. */
export async function notify(
  { trx, now, outbox }: Write,
  company: Pick<CompanyRow, 'id' | 'name'>,
  { type, title, detail, date }: Notice,
  { able = 'readFigures', only, except }: Audience,
): Promise<void> {
  const companyId = company.id;
  const devices = (await selectMemberDevices(trx, { companyId }))
    .filter(({ userId, role }) => roleAllows(role, able) && userId === (only ?? userId) && userId !== except)
    .filter((member) => enabledTypesOf(member).includes(type));

  const body = `${company.name}: ${detail}`;
  const rows = new Map<string, NotificationRow>();
  for (const { userId, token, platform } of devices) {
    const id = rows.get(userId)?.id ?? sortableId(now);
    rows.set(userId, { id, userId, companyId, type, title, body, date, read: 0, createdAt: now });
    if (!token || !platform) continue;
    const data = { notificationId: id, type, companyId, date };
    const message = { token, platform, title: company.name, body: title, data };
    outbox.push({ channel: 'push', message, expiresAt: now + DAY_MS });
  }
  for (const batch of inBatches([...rows.values()])) await trx.insertInto('notifications').values(batch).execute();
}
