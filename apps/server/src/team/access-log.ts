import type { AccessEvent } from '@insights/domain/schemas/team';
import { FORMER_MEMBER } from '@insights/domain/wording';
import { readPage } from '../database/pages';
import type { AccessLogRow, CompanyRow, Db } from '../database/tables';
import type { Write } from '../database/write';
import { sortableId } from '../identifiers';
import { toInstant } from '../time';

type NewEvent = Pick<AccessLogRow, 'action' | 'actorId'> &
  Partial<Pick<AccessLogRow, 'subjectId' | 'subjectContact' | 'role'>>;

export async function logAccess(
  { trx, now }: Write,
  { id: companyId, ownerId }: Pick<CompanyRow, 'id' | 'ownerId'>,
  event: NewEvent,
): Promise<void> {
  await trx
    .insertInto('accessLog')
    .values({ id: sortableId(now), ownerId, companyId, at: now, ...event })
    .execute();
}

export async function readAccessLog(
  db: Db,
  ownerId: string,
  cursor: string | undefined,
): Promise<{ items: AccessEvent[]; nextCursor: string | null }> {
  const events = db
    .selectFrom('accessLog')
    .leftJoin('users as actors', 'actors.id', 'accessLog.actorId')
    .leftJoin('users as subjects', 'subjects.id', 'accessLog.subjectId')
    .select(['accessLog.id', 'action', 'at', 'companyId', 'role', 'subjectContact'])
    .select(['actors.displayName as actorName', 'subjects.displayName as subjectName'])
    .where('ownerId', '=', ownerId)
    .orderBy('accessLog.id', 'desc');
  const { rows, nextCursor } = await readPage(cursor, (before, limit) =>
    (before ? events.where('accessLog.id', '<', before) : events).limit(limit).execute(),
  );
  const items = rows.map(({ at, actorName, subjectName, subjectContact, ...event }) => ({
    ...event,
    at: toInstant(at),
    actorName: actorName ?? FORMER_MEMBER,
    subjectName: subjectContact ?? subjectName ?? FORMER_MEMBER,
  }));
  return { items, nextCursor };
}
