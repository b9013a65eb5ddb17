import { addDays } from '@insights/domain/calendar';
import { MAX_FILE_BYTES } from '@insights/domain/schemas/spreadsheets';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { addCompany, itemsOf, outcome, scenario, type World } from '../support/scenario';

const FILE = 'Date,Retail,Sweets,Status\n2026-05-01,10,1,\n2026-05-02,20,2,\n2026-05-03,30,3,Draft';
const SWEETS = `columns=${encodeURIComponent('[{"index":2,"meaning":"sales:Sweets"}]')}`;

const upload = ({ owner, C }: Pick<World, 'owner' | 'C'>, query: string, file: string | Buffer = FILE) =>
  owner.send('POST', `${C}/import?${query}`, file, { 'content-type': 'text/csv' });

async function stateOf({ owner, db }: World) {
  const [{ categories }] = await itemsOf(owner, '/companies');
  const rows = await Promise.all(
    (['records', 'recordHistory'] as const).map((table) => db.selectFrom(table).selectAll().execute()),
  );
  return { categories, rows };
}

scenario('an import adds only new days, tells nobody, and changes nothing when repeated', async (world) => {
  const { owner, day, save, actions, dashboard } = world;
  const viewer = await world.member('view');
  await save('2026-05-02', 999);
  const before = await stateOf(world);
  const preview = (await upload(world, SWEETS)).body;
  expect(preview).toMatchObject({
    created: 2,
    drafts: 1,
    skipped: 1,
    skippedRanges: [{ from: '2026-05-02', to: '2026-05-02' }],
    span: { from: '2026-05-01', to: '2026-05-03' },
    months: [{ month: '2026-05', days: 2, grossSales: 44 }],
    newCategories: ['Sweets'],
  });
  expect((await dashboard()).mtdSales.value).toBe(0);
  expect(await stateOf(world)).toEqual(before);

  expect((await upload(world, `commit=true&as=closed&${SWEETS}`)).body).toEqual(preview);
  const records = await itemsOf(owner, `${world.C}/records`);
  expect(records.map(({ status, salesByCategory }) => [status, salesByCategory])).toEqual([
    ['closed', { Retail: 10, Sweets: 1 }],
    ['draft', { Retail: 999 }],
    ['draft', { Retail: 30, Sweets: 3 }],
  ]);
  expect((await dashboard()).mtdSales.value).toBe(11);
  expect(await actions('2026-05-01')).toEqual(['imported']);
  expect(await itemsOf(viewer, '/notifications')).toEqual([]);

  const after = await stateOf(world);
  expect((await upload(world, `commit=true&${SWEETS}`)).body).toMatchObject({ created: 0, skipped: 3 });
  expect(await stateOf(world)).toEqual(after);
  expect((await owner.ok('POST', `${day('2026-05-01')}/reopen`, { reason: 'Typo' })).version).toBe(2);
});

scenario('days come in as drafts by default, and a deleted date never reuses a version', async (world) => {
  await world.save('2026-05-01', 5);
  await world.owner.ok('DELETE', world.day('2026-05-01'));
  await upload(world, 'commit=true');
  expect(await world.owner.ok('GET', world.day('2026-05-01'))).toMatchObject({ status: 'draft', version: 3 });
  expect(await world.actions('2026-05-01')).toEqual(['saved', 'deleted', 'imported']);
});

scenario('one bad row, or a failure late in storing, leaves nothing behind', async (world) => {
  const before = await stateOf(world);
  const refusal = await upload(world, `commit=true&${SWEETS}`, `${FILE}\n2026-05-04,-1,0,`);
  expect([outcome(refusal), refusal.body.error.problems[0].row]).toEqual(['400 import_problems', 5]);

  // The last of 450 days repeats the first day's sales, which this index refuses.
  await sql`create unique index once on records ("grossSales")`.execute(world.db);
  const days = Array.from({ length: 450 }, (_, index) => `${addDays('2024-01-01', index)},${index % 449},0,`);
  const failure = await upload(world, `commit=true&${SWEETS}`, ['Date,Retail,Sweets,Status', ...days].join('\n'));
  expect(failure.status).toBeGreaterThanOrEqual(500);
  // The server is right to log this fault, which would otherwise fail the test.
  world.server.logs.length = 0;
  expect(await stateOf(world)).toEqual(before);
});

scenario(
  'two servers given one file at once store each day once',
  async (world) => {
    const elsewhere = { owner: (await world.secondServer()).client(world.owner.token), C: world.C };
    const replies = await Promise.all([world, elsewhere].map((at) => upload(at as World, 'commit=true')));
    expect(replies.map(({ body }) => body.created).sort()).toEqual([0, 3]);
  },
  { shared: true },
);

scenario('bad requests are refused clearly', async (world) => {
  const tooLarge = await upload(world, '', Buffer.alloc(MAX_FILE_BYTES + 1));
  expect([tooLarge.status, tooLarge.body.error.message]).toEqual([413, expect.stringContaining('10 MB')]);
  expect(outcome(await upload(world, '', ''))).toBe('400 unreadable_file');
  for (const query of ['columns={', 'as=final', SWEETS.replace('Sweets', '__proto__')])
    expect(outcome(await upload(world, query))).toBe('400 invalid');
  expect(await world.owner.status('GET', `${world.C}/export?from=2026-05-02&to=2026-05-01`)).toBe(400);
});

scenario('an export of a range brings its categories to another company', async ({ owner, C, close }) => {
  for (const date of ['2026-04-30', '2026-05-01']) await close(date, { salesByCategory: { Wholesale: 1.13 } });
  const { body, headers } = await owner.send('GET', `${C}/export?from=2026-05-01`);
  expect(headers.get('content-disposition')).toBe('attachment; filename="records-2026-05-01-to-2026-05-10.csv"');

  const copy = await addCompany(owner, { name: 'Copy', categories: ['Retail'] });
  const report = (await upload({ owner, C: copy.C }, 'commit=true&as=closed', body)).body;
  expect(report).toMatchObject({ created: 1, newCategories: ['Wholesale'] });
  expect((await copy.dashboard()).ytdSales.value).toBe(1.13);
});
