import { idSchema } from '@insights/domain/schemas/common';
import { invalid } from '../errors';

const PAGE_SIZE = 50;

/** Newest first. `fetch` gets the id to start below, if any, and how many rows to take. */
export async function readPage<Row extends { id: string }>(
  cursor: string | undefined,
  fetch: (before: string | undefined, limit: number) => Promise<Row[]>,
): Promise<{ rows: Row[]; nextCursor: string | null }> {
  if (cursor && !idSchema.safeParse(cursor).success) throw invalid('This is not a cursor.', 'cursor');
  const found = await fetch(cursor, PAGE_SIZE + 1);
  const rows = found.slice(0, PAGE_SIZE);
  return { rows, nextCursor: found.length > PAGE_SIZE ? (rows.at(-1)?.id ?? null) : null };
}
