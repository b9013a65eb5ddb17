import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { addDays } from '@insights/domain/calendar';
import { expect } from 'vitest';
import { clientFor, type Client, type Reply } from '../../support/client';
import { itemsOf } from '../../support/scenario';

export type Persistent = ReturnType<typeof persistentClient>;

const FIRST_DAY = '1990-01-01';

/**
 * Does as the app's queue does: repeats a call that got no answer or a 503, and never one that was answered. So
 * whatever the faults, the data must end up exactly as it would have without them.
 */
export function persistentClient(serverUrl: () => string | Promise<string>, token: string) {
  const counts = { answered: 0, repeated: 0 };

  async function send(...call: Parameters<Client['send']>): Promise<Reply> {
    for (;;) {
      const client = clientFor(await serverUrl(), token);
      const reply = await client.send(...call).catch(() => undefined);
      if (reply && reply.status !== 503) {
        counts.answered++;
        return reply;
      }
      counts.repeated++;
      await sleep(10);
    }
  }

  async function ok(...call: Parameters<Client['send']>) {
    const { status, body } = await send(...call);
    expect(status, `${call[0]} ${call[1]}: ${JSON.stringify(body)}`).toBe(200);
    return body;
  }

  return { counts, send, ok };
}

/** The `index`-th day of work: its date, a first save, and the correction that is then closed. */
function dayOfWork(index: number) {
  return {
    date: addDays(FIRST_DAY, index),
    first: { salesByCategory: { Retail: 1 } },
    corrected: {
      salesByCategory: { Retail: index + 0.25, Wholesale: 2 * index },
      directCost: index,
      note: `Day ${index}`,
    },
  };
}

/** Several people saving, correcting and closing one new day after another. `finish` gives the number of days. */
export function workThroughDays(client: Persistent, companyRoute: string, people: number) {
  let days = 0;
  let working = true;

  async function work() {
    while (working) {
      const { date, first, corrected } = dayOfWork(days++);
      const route = `${companyRoute}/records/${date}`;
      const { version: baseVersion } = await client.ok('PUT', route, { ...first, saveId: randomUUID() });
      const { version } = await client.ok('PUT', route, { ...corrected, baseVersion, saveId: randomUUID() });
      await client.ok('POST', `${route}/close`, { version });
    }
  }
  const done = Promise.all(Array.from({ length: people }, work));
  return {
    /** Rejects as soon as a call is refused. */
    done,
    async finish() {
      working = false;
      await done;
      return days;
    },
  };
}

async function notifiedDates(member: Client): Promise<string[]> {
  const dates: string[] = [];
  for (let query: string | null = ''; query !== null;) {
    const { items, nextCursor }: any = await member.ok('GET', `/notifications${query}`);
    dates.push(...items.filter(({ type }: any) => type === 'record_closed').map(({ date }: any) => date));
    query = nextCursor && `?cursor=${nextCursor}`;
  }
  return dates.sort();
}

/** Every day has its figures, one history entry for each step, and one notification to `member`. */
export async function expectDaysWhole(member: Client, companyRoute: string, days: number) {
  const expected = Array.from({ length: days }, (_, index) => dayOfWork(index));
  for (const { date, first, corrected } of expected) {
    const route = `${companyRoute}/records/${date}`;
    expect(await member.ok('GET', route)).toMatchObject({ ...corrected, date, status: 'closed', version: 3 });
    expect(await itemsOf(member, `${route}/history`), date).toMatchObject([
      { action: 'saved', version: 1, after: first },
      { action: 'saved', version: 2, after: corrected },
      { action: 'closed', version: 3 },
    ]);
  }
  expect(await notifiedDates(member)).toEqual(expected.map(({ date }) => date));
}
