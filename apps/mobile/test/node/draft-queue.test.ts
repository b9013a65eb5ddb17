import { addDays } from '@insights/domain/calendar';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { ApiError } from '@/lib/api-error';
import { Device, openShop, rupeesIn, type Shop } from './device';

const DAY = '2026-05-09';
let shop: Shop;
let phone: Device;

beforeEach(async () => {
  shop = await openShop();
  phone = new Device(shop, shop.clerk);
});
afterEach(async () => {
  vi.useRealTimers();
  await shop.server.close();
});

const salesOn = async (date = DAY) => rupeesIn((await shop.recordOf(date))!);
const actionsOn = async (date = DAY) => (await shop.historyOf(date)).map(({ action }) => action);
const refusals = (device = phone) => device.refused.map(({ kind, refusal }) => `${kind} ${refusal!.code}`);
const failing = (status: number, code = 'failure') => new ApiError(status, { code, message: 'It failed.' });

function loseOneReply() {
  let lost = 0;
  phone.losesReply = () => lost++ === 0;
}

describe('the disk', () => {
  test('an edit that cannot be written whole is not queued at all', async () => {
    phone.disk.writesLeft = 1;
    await expect(phone.act(DAY, ['save', 'submit'], 100)).rejects.toThrow('full');
    expect(phone.queue.actions).toEqual([]);
    expect(phone.disk.entries.size).toBe(0);

    phone.disk.writesLeft = Infinity;
    await phone.act(DAY, ['save'], 100);
    expect(phone.pending).toHaveLength(1);
  });

  test('a failure while noting a reply makes the action go again, and apply once', async () => {
    await phone.act(DAY, ['save', 'submit'], 100);
    phone.disk.writesLeft = 0;
    await phone.upload();
    phone.disk.writesLeft = Infinity;
    await phone.restart();
    await phone.upload();
    expect(await actionsOn()).toEqual(['saved', 'submitted']);
    expect(phone.disk.entries.size).toBe(0);
  });

  test("another user on the same phone neither sees nor erases the first one's queue", async () => {
    await phone.act(DAY, ['save'], 100);
    const other = new Device(shop, shop.owner);
    other.disk = phone.disk;
    await other.restart();
    await other.upload();
    await other.queue.erase();
    expect(other.sent).toEqual([]);
    expect(phone.disk.entries.size).toBe(1);

    await phone.queue.erase();
    expect(phone.disk.entries.size).toBe(0);
  });
});

describe("a phone's own actions on one day", () => {
  test('apply in order, even when its clock goes back between them', async () => {
    for (const [kinds, rupees] of [
      [['save'], 1],
      [['save', 'submit'], 2],
      [['delete']],
      [['save'], 3],
      [['save'], 4],
    ] as const) {
      await phone.act(DAY, [...kinds], rupees);
      phone.clockErrorMs -= 3_600_000;
    }
    await phone.upload();
    expect(await actionsOn()).toEqual(['saved', 'saved', 'submitted', 'deleted', 'saved', 'saved']);
    expect(await salesOn()).toBe(4);
  });

  test('an editor opened on a pending save goes on from the version that the save made', async () => {
    await phone.act(DAY, ['save'], 100);
    const start = phone.onShow(DAY);
    await phone.upload();
    await phone.act(DAY, ['submit'], undefined, start);
    await phone.upload();
    expect(await actionsOn()).toEqual(['saved', 'submitted']);
  });

  test("are never based on someone else's version that a retry's reply carries", async () => {
    await phone.act(DAY, ['save', 'submit'], 100);
    loseOneReply();
    await phone.upload();
    await shop.company.save(DAY, 200);
    await phone.upload();
    expect(refusals()).toEqual(['submit figures_changed']);
    expect(await shop.recordOf(DAY)).toMatchObject({ submittedAt: null });
  });

  test('a refused save parks its submit, and a later save stands on its own', async () => {
    await phone.act(DAY, ['save', 'submit'], 100);
    shop.passMinutes(10);
    await shop.company.save(DAY, 200);
    shop.passMinutes(10);
    await phone.act(DAY, ['save'], 300);
    await phone.upload();
    expect(refusals()).toEqual(['save newer_copy', 'submit save_refused']);
    expect(rupeesIn(phone.refused[0]!.refusal!.serverCopy!)).toBe(200);
    expect(await salesOn()).toBe(300);
  });

  test('a delete is refused if the figures changed, and done if the draft has gone', async () => {
    for (const date of [DAY, '2026-05-08']) {
      await shop.company.save(date, 100, shop.clerk);
      await phone.refresh(date);
      await phone.act(date, ['delete']);
    }
    await shop.company.save(DAY, 200);
    await shop.owner.ok('DELETE', shop.company.dayPath('2026-05-08'));
    await phone.upload();
    expect(refusals()).toEqual(['delete figures_changed']);
    expect(await salesOn()).toBe(200);
  });

  test('a save whose reply was lost does not bring back a draft that was deleted since', async () => {
    await phone.act(DAY, ['save'], 100);
    loseOneReply();
    await phone.upload();
    await shop.owner.ok('DELETE', shop.company.dayPath(DAY));
    await phone.upload();
    expect(phone.queue.actions).toEqual([]);
    expect(await actionsOn()).toEqual(['saved', 'deleted']);
  });
});

test.each(['first', 'second'])('the later of two offline edits wins when it uploads %s', async (turn) => {
  const later = new Device(shop, shop.owner);
  await phone.act(DAY, ['save'], 100);
  shop.passMinutes(10);
  await later.act(DAY, ['save'], 200);
  for (const device of turn === 'first' ? [later, phone] : [phone, later]) await device.upload();

  expect(await salesOn()).toBe(200);
  const kept =
    turn === 'first'
      ? rupeesIn(phone.refused[0]!.figures)
      : (await shop.historyOf(DAY))[0].after.salesByCategory.Retail;
  expect(kept).toBe(100);
});

test('a queued draft follows its category through a rename and a removal', async () => {
  await phone.act(DAY, ['save'], 100);
  await shop.owner.ok('PATCH', shop.company.path, { renameCategories: { Retail: 'Shop' } });
  await shop.owner.ok('PATCH', shop.company.path, { categories: ['Wholesale'] });
  await phone.upload();
  expect((await shop.recordOf(DAY))!.salesByCategory).toEqual({ Shop: 10_000 });
});

test("a demoted member's drafts are parked with their figures, across a restart", async () => {
  await phone.act(DAY, ['save'], 100);
  await shop.owner.ok('PATCH', `${shop.company.path}/members/${shop.clerk.user.id}`, { role: 'view' });
  await phone.upload();
  await phone.restart();
  await phone.upload();
  expect(refusals()).toEqual(['save no_permission']);
  expect(rupeesIn(phone.refused[0]!.figures)).toBe(100);
  expect(phone.sent).toHaveLength(1);
});

describe('retries', () => {
  async function triesWithin(seconds: number, failure: ApiError) {
    await phone.act(DAY, ['save'], 100);
    phone.failure = () => failure;
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    await phone.keepUploading();
    await vi.advanceTimersByTimeAsync(seconds * 1000);
    expect(phone.pending).toHaveLength(1);
    return phone.sent.length;
  }

  test.each([failing(0), failing(429), failing(503), failing(403, 'unexpected_reply')])(
    'status $status backs off: at once, then after 1, 2, 4, 8, 16, 32 and 60 seconds',
    async (failure) => expect(await triesWithin(125, failure)).toBe(8),
  );

  test('a 401 pauses the queue', async () => expect(await triesWithin(600, failing(401))).toBe(1));

  test('a day that the server keeps failing on holds up no other', async () => {
    for (const date of ['2026-05-07', '2026-05-08', DAY]) await phone.act(date, ['save'], 100);
    phone.failure = ({ path }) => (path.endsWith(DAY) ? undefined : failing(500));
    for (let run = 0; run < 3; run++) await phone.upload();
    expect(phone.pending.map(({ date }) => date)).toEqual(['2026-05-07', '2026-05-08']);
  });
});

test('200 drafts go in one run, with one request each and one refresh at the end', async () => {
  for (let back = 0; back < 200; back++) await phone.act(addDays(DAY, -back), ['save'], back);
  await phone.upload();
  expect([phone.pending.length, phone.sent.length, phone.rests]).toEqual([0, 200, 1]);
});
