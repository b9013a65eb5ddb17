import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, lastDays, weekdayOf } from '../src/calendar';
import { amountTicks, labelledColumns } from '../src/chart-axis';
import { MAX_AMOUNT, sum } from '../src/money';
import { categoryLines, isLoneDay, movingAverage, stack } from '../src/trend-lines';
import { comparisonEnds, COMPARISONS, periodOf, totalOf } from '../src/trend-period';
import { buildTrend, TREND_SPANS } from '../src/trend-series';
import { matchedChange, summarise } from '../src/trend-summary';
import { gapLabel, moverSentence, shareLabel, spokenDay, spokenSummary } from '../src/trend-wording';

const TODAY = '2026-05-10';

/** Each day is keyed by how long ago it was, and lists its sales by slot. */
type Days = Record<number, number[] | 'draft'>;

function historyOf(names: string[], days: Days, { span = 90, removed = [] as string[] } = {}) {
  const categories = names.map((category, slot) => ({ category, slot, removed: removed.includes(category) }));
  const records = Object.entries(days).map(([ago, sales]) => ({
    date: addDays(TODAY, -Number(ago)),
    closed: sales !== 'draft',
    salesBySlot: sales === 'draft' ? { 0: 999 } : { ...sales },
  }));
  const trendTo = (to: string) => buildTrend(lastDays(span, to), categories, records);
  const current = trendTo(TODAY);
  const ends = comparisonEnds(current);
  return { current, previous: trendTo(ends.previous), lastYear: trendTo(ends.lastYear) };
}

const week = (...given: Parameters<typeof historyOf>) => periodOf(historyOf(...given), 7, 'previous');
const namesFor = (count: number) => Array.from({ length: count }, (_, slot) => `Counter ${slot + 1}`);

const anyBooks = fc.integer({ min: 1, max: 20 }).chain((count) => {
  const sales = fc.array(fc.integer({ min: 0, max: MAX_AMOUNT }), { minLength: count, maxLength: count });
  const ago = fc.oneof(fc.nat(14), fc.nat(180), fc.integer({ min: 364, max: 380 }));
  return fc.record({
    names: fc.constant(namesFor(count)),
    days: fc.array(fc.tuple(ago, sales), { maxLength: 40, size: 'max' }).map((entries) => Object.fromEntries(entries)),
    span: fc.constantFrom(...TREND_SPANS),
    comparison: fc.constantFrom(...COMPARISONS),
  });
});

describe('a period', () => {
  test('keeps a missing day, a draft and a closed zero apart', () => {
    const period = week(['Retail'], { 6: [100], 4: [0], 3: 'draft', 2: [50] });
    expect(period.total.values).toEqual([100, null, 0, null, 50, null, null]);
    expect([gapLabel(period, 1), gapLabel(period, 3)]).toEqual(['No record', 'Draft, not closed']);
  });

  test('is the same cut from 90 days as fetched at its own length', () => {
    fc.assert(
      fc.property(anyBooks, ({ names, days, span, comparison }) => {
        expect(periodOf(historyOf(names, days), span, comparison)).toEqual(
          periodOf(historyOf(names, days, { span }), span, comparison),
        );
      }),
      { numRuns: 40 },
    );
  });

  test('meets the same weekdays last year', () => {
    const { dates, comparedDates, total } = periodOf(historyOf(['Retail'], { 364: [70] }), 30, 'lastYear');
    expect(comparedDates.at(-1)).toBe('2025-05-11');
    expect(comparedDates.map(weekdayOf)).toEqual(dates.map(weekdayOf));
    expect(total.compared.at(-1)).toBe(70);
  });

  test('has a removed category only where it sold, and counts its loss in the change', () => {
    const removed = ['Old', 'Older'];
    const period = week(['Retail', ...removed], { 0: [100, 0, 0], 7: [100, 4000, 0], 40: [0, 0, 5] }, { removed });
    expect(period.categories.map(({ category }) => category)).toEqual(['Retail', 'Old']);
    expect(categoryLines(period).map(({ label }) => label)).toEqual(['Retail']);
    expect(moverSentence(period, 'INR')).toBe('Old (removed) moved sales most: down ₹40, with total sales down ₹40.');
  });
});

describe('lines and stacks', () => {
  test('six categories each get a line, and seven become the top five and Other', () => {
    expect(categoryLines(week(namesFor(6), { 0: [1, 2, 3, 4, 5, 6] })).map(({ key }) => key)).toEqual([
      5, 4, 3, 2, 1, 0,
    ]);
    const lines = categoryLines(week(namesFor(7), { 0: [1, 2, 3, 4, 5, 6, 7] }));
    expect(lines.map(({ key }) => key)).toEqual([6, 5, 4, 3, 2, 'other']);
    expect(lines.at(-1)).toMatchObject({ label: 'Other (2)', values: [null, null, null, null, null, null, 3] });
  });

  test('the lines, the stack and the changes of the categories all add up to the total', () => {
    fc.assert(
      fc.property(anyBooks, ({ names, days, span, comparison }) => {
        const period = periodOf(historyOf(names, days), span, comparison);
        const lines = categoryLines(period).map(({ values }) => values);
        const inPeriod = Object.entries(days).flatMap(([ago, sales]) => (Number(ago) < span ? sales : []));
        expect(totalOf(period.total.values)).toBe(sum(inPeriod));
        expect(sum(lines.map(totalOf))).toBe(sum(inPeriod));
        expect(
          stack(lines)
            .at(-1)!
            .map((segment) => segment && segment[1]),
        ).toEqual(period.total.values);

        const signed = (change: ReturnType<typeof matchedChange>) =>
          change?.direction === 'down' ? -change.amount : (change?.amount ?? 0);
        expect(sum(period.categories.map(matchedChange).map(signed))).toBe(signed(matchedChange(period.total)));
      }),
      { numRuns: 100 },
    );
  });

  test('the average reaches back before the period, over closed days, and leaves gaps as gaps', () => {
    const { total } = week(['Retail'], { 13: [9000], 12: [300], 6: [100], 5: [0], 0: [500] });
    expect(movingAverage(total)).toEqual([200, 50, null, null, null, null, 200]);
  });

  test('a closed day between gaps is lone, even at zero or at an end', () => {
    const amounts = [5, null, 0, null, 1, 2];
    expect(amounts.map((_, day) => isLoneDay(amounts, day))).toEqual([true, false, true, false, false, false]);
  });
});

describe('the summary', () => {
  const period = week(['Retail', 'Wholesale'], {
    9: [50_000, 0],
    8: [10_000, 10_000],
    3: [0, 0],
    1: [7000, 15_000],
    0: [90_000, 0],
  });

  test('compares only the days closed in both periods', () => {
    expect(summarise(period.total, period.dates)).toEqual({
      total: 112_000,
      closedDays: 3,
      average: 37_333,
      best: { date: TODAY, amount: 90_000 },
      change: { direction: 'up', amount: 2000, percent: 10, days: 1 },
    });
    expect(moverSentence(period, 'INR')).toBe('Wholesale moved sales most: up ₹50, with total sales up ₹20.');
  });

  test('of zeros has no best day, and with no matching day no change', () => {
    const zeros = week(['Retail', 'Wholesale'], { 0: [0, 0] });
    expect(summarise(zeros.total, zeros.dates)).toMatchObject({ average: 0, best: null, change: null });
    expect(moverSentence(zeros, 'INR')).toBeNull();
  });

  test('is spoken with exact figures', () => {
    expect(spokenSummary(period, 'Total sales', period.total, 'INR')).toBe(
      'Total sales, 4–10 May 2026: ₹1,120 in 3 closed days. Best day Sunday, 10 May 2026, ₹900. ' +
        'Up 10% against the previous period, over 1 day closed in both periods.',
    );
    expect(spokenDay(period, categoryLines(period), 5, 'INR')).toBe(
      'Saturday, 9 May 2026: total ₹220. Retail ₹70 32%, Wholesale ₹150 68%.',
    );
  });

  test.each([
    [0, 0, ''],
    [0, 10, '0%'],
    [1, 1000, '<1%'],
    [999, 1000, '>99%'],
    [10, 10, '100%'],
  ])('%i of %i is "%s"', (part, whole, label) => expect(shareLabel(part, whole)).toBe(label));
});

describe('axes', () => {
  test('amounts start at zero and reach just past the highest, in a few whole steps', () => {
    expect(amountTicks(0)).toEqual([0, 100]);
    expect(amountTicks(204_000)).toEqual([0, 50_000, 100_000, 150_000, 200_000, 250_000]);
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 20 * MAX_AMOUNT }), (highest) => {
        const ticks = amountTicks(highest);
        expect(ticks[0]).toBe(0);
        expect(ticks.length).toBeLessThanOrEqual(6);
        expect(ticks.every(Number.isInteger)).toBe(true);
        expect(ticks.at(-1)).toBeGreaterThanOrEqual(highest);
        expect(ticks.at(-2)).toBeLessThan(highest);
      }),
    );
  });

  test('days are labelled by whole weeks, back from the last', () => {
    expect(labelledColumns(7, 8)).toEqual([0, 1, 2, 3, 4, 5, 6]);
    expect(labelledColumns(30, 5)).toEqual([1, 8, 15, 22, 29]);
    expect(labelledColumns(90, 4)).toEqual([5, 33, 61, 89]);
  });
});
