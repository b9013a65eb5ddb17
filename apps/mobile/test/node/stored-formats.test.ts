import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DraftQueue } from '@/lib/draft-queue/queue';
import { TypedForms } from '@/lib/draft-queue/typed-forms';
import { MemoryDisk, rupeesIn } from './device';
// What the first release leaves on a phone. Never edit it: add a fixture for each new format.
import formatOne from './fixtures/format-1.json';

const FORM = 'company-1/2026-05-04';

async function open(disk = new MemoryDisk(), stored: object = formatOne) {
  for (const [key, value] of Object.entries(stored)) disk.entries.set(key, JSON.stringify(value));
  const queue = new DraftQueue({ userId: 'user-1', disk, newId: randomUUID, now: Date.now });
  const typed = new TypedForms(disk, 'user-1');
  await Promise.all([queue.load(), typed.load()]);
  return { disk, queue, typed };
}

test('a queue and a typed form in format 1 open whole', async () => {
  const { queue, typed } = await open();
  expect(
    queue.actions.map(({ kind, date, figures, refusal }) => [kind, date, rupeesIn(figures), refusal?.code]),
  ).toEqual([
    ['save', '2026-05-03', 300.5, 'record_closed'],
    ['save', '2026-05-04', 400, undefined],
    ['submit', '2026-05-04', 400, undefined],
  ]);
  expect(queue.actions[1]).toMatchObject({ base: { version: 2 }, figures: { tax: 700, note: 'Rain' } });
  expect(typed.valuesOf(FORM)).toMatchObject({ sales: [{ category: 'किराना', text: '1,2' }], directCost: '40.' });
});

test('an entry that is damaged, or from a later release, is counted and left alone', async () => {
  const disk = new MemoryDisk();
  disk.entries.set('unsent/user-1/torn', '{"format":1,"id":');
  disk.entries.set('unsent/user-1/newer', '{"format":2}');
  const { queue } = await open(disk);
  expect(queue.state.getState().unreadable).toBe(2);
  expect(queue.actions).toHaveLength(3);

  await queue.discard(queue.actions.map(({ id }) => id));
  expect([...disk.entries.keys()].filter((key) => key.startsWith('unsent'))).toHaveLength(2);
});

test('a typed form keeps the copy that it began on, and follows only its own applied action', async () => {
  const { disk, queue, typed } = await open();
  typed.keep(FORM, typed.valuesOf(FORM)!, { base: { version: 9, after: null }, figures: null });
  typed.follow(queue.actions[1]!, 3);
  expect(typed.state.getState().forms.get(FORM)!.start.base.version).toBe(2);

  typed.follow(queue.actions[2]!, 4);
  const restarted = await open(disk, {});
  expect(restarted.typed.state.getState().forms.get(FORM)!.start.base).toEqual({ version: 4, after: null });
});
