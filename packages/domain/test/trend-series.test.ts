import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, lastDays } from '../src/calendar';
import { sum } from '../src/money';
import { buildTrend, TREND_SPANS } from '../src/trend-series';
import { amounts, days } from './arbitraries';

const WEEK = lastDays(7, '2026-05-07');
const CATEGORIES = [
  { category: 'Retail', removed: false, slot: 0 },
  { category: 'Wholesale', removed: true, slot: 2 },
];
const may = (day: number, salesBySlot: Record<number, number>, closed = true) => ({
  date: `2026-05-0${day}`,
  closed,
  salesBySlot,
});

it('leaves a gap for a missing day and a draft, and a zero for a day without trade', () => {
  const trend = buildTrend(WEEK, CATEGORIES, [
    may(1, { 0: 100 }),
    may(3, {}),
    may(4, { 0: 999 }, false),
    may(5, { 0: 50 }),
  ]);
  expect(trend.total).toEqual([100, null, 0, null, 50, null, null]);
  expect(trend.draftDates).toEqual(['2026-05-04']);
});

it('draws a removed category only while it has closed sales in view', () => {
  const drawn = (closed: boolean) => buildTrend(WEEK, CATEGORIES, [may(1, { 2: 5 }, closed)]).series;
  expect(drawn(true).map(({ category }) => category)).toEqual(['Retail', 'Wholesale']);
  expect(drawn(false).map(({ category }) => category)).toEqual(['Retail']);
});

it('has a point for every day, at which the categories add up to the total', () => {
  const records = fc.uniqueArray(
    fc.record({ back: fc.nat(100), closed: fc.boolean(), salesBySlot: fc.record({ 0: amounts, 2: amounts }) }),
    { selector: ({ back }) => back, size: 'medium' },
  );
  fc.assert(
    fc.property(days, fc.constantFrom(...TREND_SPANS), records, (today, span, list) => {
      const dated = list.map((record) => ({ ...record, date: addDays(today, -record.back) }));
      const { dates, total, series } = buildTrend(lastDays(span, today), CATEGORIES, dated);
      const closed = new Set(dated.filter((record) => record.closed).map(({ date }) => date));
      expect([dates.length, dates.at(-1)]).toEqual([span, today]);
      expect(total).toEqual(
        dates.map((date, index) => (closed.has(date) ? sum(series.map(({ values }) => values[index]!)) : null)),
      );
    }),
  );
});
