import fc from 'fast-check';
import { expect, it } from 'vitest';
import { countDays } from '../src/calendar';
import { changeLabel } from '../src/change-label';
import { changeBetween, deltaOf, kpiWindows, lastYearWindow } from '../src/kpis';
import { balances, days, startMonths } from './arbitraries';

function delta(value: number, closedDays: number, previous: number | null, previousClosedDays: number) {
  const range = { from: '2026-05-01', to: '2026-05-12' };
  return deltaOf({ value, closedDays, previous, previousClosedDays, range, previousRange: range });
}

it('in January, runs the year from the April before and the month from the 1st', () => {
  expect(kpiWindows('2027-01-12', 4)).toEqual({
    year: { from: '2026-04-01', to: '2027-01-12' },
    month: { from: '2027-01-01', to: '2027-01-12' },
  });
});

it('compares ten closed days of May with the same ten of last year', () => {
  const { month } = kpiWindows('2026-05-12', 4);
  expect(lastYearWindow(month, '2026-05-10')).toEqual({ from: '2025-05-01', to: '2025-05-10' });
  expect(delta(110_000, 10, 100_000, 10)).toEqual({ kind: 'change', direction: 'up', amount: 10_000, percent: 10 });
});

it("makes last year's window as long as this year's, but for a leap day, and never lets them meet", () => {
  fc.assert(
    fc.property(days, startMonths, (today, startMonth) => {
      for (const window of Object.values(kpiWindows(today, startMonth))) {
        const earlier = lastYearWindow(window, today);
        expect(Math.abs(countDays(earlier) - countDays(window))).toBeLessThanOrEqual(1);
        expect(earlier.to < window.from).toBe(true);
      }
    }),
  );
});

it.each([
  [-100, -50, 'Up 50%'],
  [-100, -150, 'Down 50%'],
  [0, -50, 'Down ₹50'],
  [-100, 50, 'Up ₹150'],
  [100, 0, 'Down 100%'],
  [300, 400, 'Up 33.3%'],
  [30, 500_000, 'Up 16,66,566.7%'],
  [100_000, 100_001, 'Up ₹1'],
  [0, 0, 'No change'],
])('from %i to %i reads "%s"', (previous, value, label) => {
  expect(changeLabel(changeBetween(previous * 100, value * 100), 'INR')).toBe(label);
});

it('never gives NaN, infinity or a minus sign, and mirrors when the years are swapped', () => {
  const values = fc.oneof(fc.integer({ min: -2, max: 2 }), balances);
  fc.assert(
    fc.property(values, values, (previous, value) => {
      const change = changeBetween(previous, value);
      expect(changeLabel(change, 'INR')).toMatch(/^(No change|(Up|Down) (\d{1,3}(,\d{2,3})*(\.\d)?%|₹[\d,.]+))$/);
      expect(previous + (change.direction === 'down' ? -change.amount : change.amount)).toBe(value);
      expect(changeBetween(value, previous).amount).toBe(change.amount);
    }),
  );
});

it('has nothing to compare without last year, which is not the same as zero', () => {
  expect([delta(5, 1, null, 0).kind, delta(5, 1, 0, 1).kind]).toEqual(['nothingToCompare', 'change']);
});

it('gives both counts of closed days, and no percentage, once they differ by more than a fifth', () => {
  expect([delta(5, 10, 4, 8).kind, delta(5, 8, 4, 10).kind]).toEqual(['change', 'change']);
  expect(delta(5, 10, 4, 7)).toEqual({ kind: 'unevenDays', previous: 4, closedDays: 10, previousClosedDays: 7 });
  expect(delta(5, 7, 4, 10).kind).toBe('unevenDays');
});
