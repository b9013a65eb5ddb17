import { describe, expect, test } from 'vitest';
import { amountLine, linesOf } from '../src/day-lines';
import { mapAmounts } from '../src/figures';
import { checkAgainstUsual, isFarAbove, lookBack, normOf, type PastDay } from '../src/usual';

const company = { categories: ['Retail'], removedCategories: [], formerCategoryNames: [] };
const day = (date: string, sales: number, rest = {}): PastDay => ({
  date,
  status: 'closed',
  salesByCategory: { Retail: sales },
  ...mapAmounts(() => 0),
  note: '',
  ...rest,
});

const FRIDAY = '2026-05-08';
const fridays = [day('2026-04-17', 900), day('2026-04-24', 1000), day('2026-05-01', 50_000)];

function check(label: string, today: PastDay, past = fridays) {
  return checkAgainstUsual(today, linesOf(company, [today]), past).find(({ line }) => line.label === label)!;
}

test('a date is held against the eight weeks before it', () => {
  expect(lookBack(FRIDAY)).toEqual({ from: '2026-03-13', to: '2026-05-07' });
});

describe('the usual for a weekday', () => {
  test('is the median of its closed trading days', () => {
    const ignored = [day('2026-05-07', 5), day('2026-04-10', 0), day('2026-04-03', 5, { status: 'draft' })];
    expect(check('Retail', day(FRIDAY, 1), [...fridays, ...ignored]).usual).toBe(1000);
    expect(check('Retail', day(FRIDAY, 1), [...fridays, day('2026-04-10', 1101)]).usual).toBe(1101);
  });

  test('has totals that follow from its lines', () => {
    const past = [
      { ...day('2026-04-17', 900), returns: 30 },
      { ...day('2026-04-24', 1000), returns: 500 },
      { ...day('2026-05-01', 1100), returns: 10 },
    ];
    const usual = ['Gross sales', 'Returns', 'Net revenue'].map((label) => check(label, day(FRIDAY, 1), past).usual);
    expect(usual).toEqual([1000, 30, 970]);
  });

  test('needs three of them', () => {
    expect(check('Retail', day(FRIDAY, 1), fridays.slice(1))).toMatchObject({ usual: null, odd: null });
  });

  test.each([
    [499, 'low'],
    [500, null],
    [2000, null],
    [2001, 'high'],
  ])('flags %i against 1000 as %s', (sales, odd) => {
    expect(check('Retail', day(FRIDAY, sales)).odd).toBe(odd);
    expect(check('Gross sales', day(FRIDAY, sales)).odd).toBeNull();
  });

  test('passes over an amount that is small beside the sales', () => {
    expect(check('Returns', day(FRIDAY, 1000, { returns: 49 })).odd).toBeNull();
    expect(check('Returns', day(FRIDAY, 1000, { returns: 50 })).odd).toBe('high');
  });
});

describe("a field's norm", () => {
  const normFor = (amounts: number[]) =>
    normOf(
      amountLine('tax'),
      amounts.map((tax) => day(FRIDAY, 1, { tax })),
    );

  test('counts only the days that used the field', () => {
    expect(normFor([0, 0, 0, 0, 90, 100, 120])).toEqual({ typical: 100, highest: 120 });
    expect(normFor([0, 0, 90, 100])).toBeNull();
  });

  test('queries an extra zero, but not a peak that the field has had', () => {
    expect(isFarAbove(700, normFor([90, 100, 120])!)).toBe(true);
    expect(isFarAbove(400, normFor([90, 100, 120])!)).toBe(false);
    expect(isFarAbove(700, normFor([90, 100, 800])!)).toBe(false);
  });
});
