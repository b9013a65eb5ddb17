import type { Day } from '@insights/domain/calendar';
import { todayIn } from '@insights/domain/time-zone';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import { hashOf } from '../identifiers';

const CACHE_BYTES = 32 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 400;

interface CachedReply {
  dataVersion: number;
  today: Day;
  body: string;
  etag: string;
}

/** Sends the company's report of that name, calling `build` for its wire form only if the cached one no longer stands. */
export type SendReport = (reply: FastifyReply, name: string, build: (today: Day) => Promise<object>) => Promise<void>;

/**
 * A reply stands while the company's data version and its today do. The gate reads the version from the
 * database on every request, so a write through another server outdates the reply as well.
 */
export function createReplyCache(now: () => number): SendReport {
  const replies = new LRUCache<string, CachedReply>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ body }) => body.length + ENTRY_OVERHEAD_BYTES,
  });

  return async (reply, name, build) => {
    const { admission, headers } = reply.request;
    const { id, dataVersion, timeZone } = admission.company;
    const today = todayIn(timeZone, now());
    const key = `${id} ${name}`;

    let cached = replies.get(key);
    if (cached?.dataVersion !== dataVersion || cached.today !== today) {
      const body = JSON.stringify(await build(today));
      // From the body and not the version, which starts again from an earlier number after a restore.
      cached = { dataVersion, today, body, etag: `"${hashOf(body)}"` };
      replies.set(key, cached);
    }

    reply.header('etag', cached.etag);
    if (headers['if-none-match']?.includes(cached.etag)) reply.status(304).send();
    else reply.type('application/json; charset=utf-8').send(cached.body);
  };
}
