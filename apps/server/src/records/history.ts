import type { Figures } from '@insights/domain/figures';
import type { HistoryEntry } from '@insights/domain/schemas/records';
import { FORMER_MEMBER } from '@insights/domain/wording';
import type { Category } from '../companies/categories';
import type { Db } from '../database/tables';
import { toInstant } from '../time';
import type { DayKey } from './queries';
import { toFigures, unpackFigures } from './rows';

/** Oldest first. Only entries that set figures store them; the others carry on with those that stood. */
export async function readHistory(
  db: Db,
  { companyId, date }: DayKey,
  categories: Category[],
): Promise<HistoryEntry[]> {
  const rows = await db
    .selectFrom('recordHistory')
    .leftJoin('users', 'users.id', 'recordHistory.actorId')
    .select(['action', 'version', 'at', 'actorId', 'displayName', 'reason', 'figures'])
    .where('companyId', '=', companyId)
    .where('date', '=', date)
    .orderBy('version')
    .execute();

  let after: Figures | null = null;
  return rows.map(({ action, version, at, actorId, displayName, reason, figures }) => {
    const before = after;
    if (figures !== null) after = toFigures(unpackFigures(figures), categories);
    if (action === 'deleted') after = null;
    const byName = displayName ?? FORMER_MEMBER;
    return { action, version, at: toInstant(at), by: actorId, byName, reason, before, after };
  });
}
