import { addDays, type DayRange } from '@insights/domain/calendar';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { addCompany, sales, scenario } from './support/scenario';

const TODAY = '2026-05-10';
const IMPORTED_DAYS = 4;
// Close together around the ends of months, of the financial year and of last year's window.
const dates = fc.tuple(fc.constantFrom(0, -360), fc.nat(45)).map(([year, back]) => addDays(TODAY, year - back));
const amounts = fc.integer({ min: 1, max: 9_999_999 });
const days = fc.record({
  date: dates,
  first: amounts,
  last: amounts,
  fate: fc.constantFrom('stays', 'reopened', 'corrected'),
});

scenario('after imports, closes and reopenings, every report is the sum of the closed days', async ({ owner }) => {
  await fc.assert(
    fc.asyncProperty(fc.uniqueArray(days, { selector: ({ date }) => date, minLength: 10 }), async (entries) => {
      const { C, day, close, dashboard } = await addCompany(owner);
      const closed = new Map<string, number>();
      const rows = entries.slice(0, IMPORTED_DAYS).map(({ date, first }) => `${date},${3 * first},${first}`);
      const file = ['Date,Retail,Direct costs', ...rows].join('\n');
      await owner.send('POST', `${C}/import?commit=true&as=closed`, file, { 'content-type': 'text/csv' });
      for (const [place, { date, first, last, fate }] of entries.entries()) {
        if (place >= IMPORTED_DAYS) await close(date, sales(3 * first, { directCost: first }));
        if (fate !== 'stays') await owner.ok('POST', `${day(date)}/reopen`, { reason: 'Typo' });
        if (fate === 'corrected') await close(date, sales(3 * last, { directCost: last }));
        if (fate !== 'reopened') closed.set(date, fate === 'stays' ? first : last);
      }
      const costsIn = (range: DayRange | null, times = 1) => {
        const inside = [...closed].filter(([date]) => range && date >= range.from && date <= range.to);
        return inside.length > 0 ? inside.reduce((total, [, cost]) => total + cost * times, 0) : null;
      };

      const kpis = await dashboard();
      for (const [name, times] of Object.entries({ ytdSales: 3, mtdSales: 3, ebitda: 2 })) {
        const { range, previousRange } = kpis[name];
        expect(kpis[name]).toMatchObject({
          value: costsIn(range, times) ?? 0,
          previous: costsIn(previousRange, times),
        });
      }
      for (const year of [2025, 2026]) {
        const { months, current } = await owner.ok('GET', `${C}/monthly?report=cost&year=${year}`);
        expect(current).toEqual(months.map((month: string) => costsIn({ from: `${month}-01`, to: `${month}-31` })));
      }
    }),
    { numRuns: 3 },
  );
});

scenario(
  'a database from before the month totals gets them from its closed days',
  async ({ engine, db, owner, C, save, close, secondServer }) => {
    await close('2026-04-01', 100);
    await close('2026-04-30', 20);
    await save('2026-04-15', 3);
    for (const name of ['addImportedDay', 'addClosedDay', 'subtractReopenedDay'])
      await sql.raw(engine === 'sqlite' ? `drop trigger "${name}"` : `drop function "${name}" cascade`).execute(db);
    await db.schema.dropTable('monthTotals').execute();
    await db.deleteFrom('migrations').where('version', '=', 2).execute();

    const upgraded = (await secondServer()).client(owner.token);
    const yearSoFar = async () => (await upgraded.ok('GET', `${C}/dashboard`)).ytdSales;
    expect(await yearSoFar()).toMatchObject({ value: 120, closedDays: 2 });
    await close('2026-04-15');
    expect(await yearSoFar()).toMatchObject({ value: 123, closedDays: 3 });
  },
  { shared: true },
);
