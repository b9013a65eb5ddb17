import type { Day } from '@insights/domain/calendar';
import { todayIn } from '@insights/domain/time-zone';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import { hashOf } from '../identifiers';

const CACHE_BYTES = 32 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 600;
const ROOM_TO_GROW = 1.05;

interface CachedReply {
  dataVersion: number;
  today: Day;
  etag: string;
  /** The body is the first `length` bytes. */
  bytes: Buffer;
  length: number;
}

/** Sends the company's report of that name, calling `build` for its wire form only if the cached one no longer stands. */
export type SendReport = (reply: FastifyReply, name: string, build: (today: Day) => Promise<object>) => Promise<void>;

/** Writes over the outdated reply where it fits, since discarded ones would pile up until a full garbage collection. */
function renew(outdated: CachedReply | undefined, dataVersion: number, today: Day, body: string): CachedReply {
  const length = Buffer.byteLength(body);
  const room =
    outdated && outdated.bytes.length >= length ? outdated : { bytes: Buffer.alloc(Math.ceil(length * ROOM_TO_GROW)) };
  room.bytes.write(body);
  // From the body and not the version, which starts again from an earlier number after a restore.
  return Object.assign(room, { dataVersion, today, length, etag: `"${hashOf(body)}"` });
}

/**
 * A reply stands while the company's data version and its today do. The gate reads the version from the
 * database on every request, so a write through another server outdates the reply as well.
 */
export function createReplyCache(now: () => number): SendReport {
  const replies = new LRUCache<string, CachedReply>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ bytes }) => bytes.length + ENTRY_OVERHEAD_BYTES,
  });

  return async (reply, name, build) => {
    const { admission, headers } = reply.request;
    const { id, dataVersion, timeZone } = admission.company;
    const today = todayIn(timeZone, now());
    const key = `${id} ${name}`;

    let cached = replies.get(key);
    if (cached?.dataVersion !== dataVersion || cached.today !== today) {
      const body = JSON.stringify(await build(today));
      cached = renew(replies.peek(key), dataVersion, today, body);
      replies.set(key, cached);
    }

    reply.header('etag', cached.etag);
    if (headers['if-none-match']?.includes(cached.etag)) reply.status(304).send();
    // A copy, since the socket may still be sending it when the next body is stored.
    else reply.type('application/json; charset=utf-8').send(cached.bytes.toString('utf8', 0, cached.length));
  };
}
