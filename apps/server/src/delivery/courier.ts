import type { OutboxRow } from '../database/tables';
import { messageOf } from '../errors';
import { oneAtATime } from '../jobs/one-at-a-time';
import type { Services } from '../services';
import { HOUR_MS, MINUTE_MS } from '../time';
import { DeadTokenError, type Letter, type Push } from './senders';

export interface Courier {
  /** Tries every message that is due. It never rejects: what fails is tried again later. */
  deliverDue: () => Promise<void>;
  /** Waits for the messages in hand, and takes no more. */
  stop: () => Promise<void>;
}

type Post = Pick<Services, 'db' | 'now' | 'senders' | 'log'>;

const CHANNELS = ['mail', 'text', 'push'] as const;
const SENT_AT_ONCE = 5;

/** Books the next try before making this one: that claims the row, and a crash while sending loses nothing. */
async function claim({ db, now }: Post, { id, attempts }: OutboxRow): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('outbox')
    .set({ attempts: attempts + 1, dueAt: now() + Math.min(MINUTE_MS * 2 ** attempts, HOUR_MS) })
    .where('id', '=', id)
    .where('attempts', '=', attempts)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

async function sendPush({ db, senders }: Post, push: Push): Promise<void> {
  const stillSignedIn = await db
    .selectFrom('pushTokens')
    .innerJoin('notifications', 'notifications.userId', 'pushTokens.userId')
    .select('token')
    .where('token', '=', push.token)
    .where('notifications.id', '=', push.data.notificationId)
    .executeTakeFirst();
  try {
    if (stillSignedIn) await senders.push?.(push);
  } catch (error) {
    if (!(error instanceof DeadTokenError)) throw error;
    await db.deleteFrom('pushTokens').where('token', '=', push.token).execute();
  }
}

async function deliver(post: Post, row: OutboxRow): Promise<void> {
  if (!(await claim(post, row))) return;
  try {
    if (row.channel === 'push') await sendPush(post, JSON.parse(row.message) as Push);
    else await post.senders[row.channel]?.(JSON.parse(row.message) as Letter);
  } catch (error) {
    post.log(`A ${row.channel} was not sent, and will be tried again: ${messageOf(error)}`);
    return;
  }
  await post.db.deleteFrom('outbox').where('id', '=', row.id).execute();
}

async function deliverChannel(post: Post, channel: OutboxRow['channel'], stopped: AbortSignal): Promise<void> {
  while (!stopped.aborted) {
    const due = await post.db
      .selectFrom('outbox')
      .selectAll()
      .where('channel', '=', channel)
      .where('dueAt', '<=', post.now())
      .where('expiresAt', '>', post.now())
      .orderBy('dueAt')
      .limit(SENT_AT_ONCE)
      .execute();
    if (due.length === 0) return;
    await Promise.all(due.map((row) => deliver(post, row)));
  }
}

/** Each channel has its own lane, so that a gateway that is down holds up no mail. */
export function createCourier(post: Post): Courier {
  const lanes = CHANNELS.filter((channel) => post.senders[channel]).map((channel) =>
    oneAtATime(
      (stopped) => deliverChannel(post, channel, stopped),
      (error) => post.log(`The ${channel} outbox could not be read: ${messageOf(error)}`),
    ),
  );
  return {
    deliverDue: async () => void (await Promise.all(lanes.map((lane) => lane.run()))),
    stop: async () => void (await Promise.all(lanes.map((lane) => lane.stop()))),
  };
}
