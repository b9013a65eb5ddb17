import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, monthOf } from '../src/calendar';
import { financialYearLabel, financialYearMonths, financialYearOf, financialYearRange } from '../src/financial-year';
import { days, startMonths } from './arbitraries';

it.each([
  ['2026-03-31', 4, 'FY 2025-26'],
  ['2026-04-01', 4, 'FY 2026-27'],
  ['2027-01-12', 4, 'FY 2026-27'],
  ['2026-12-31', 1, 'FY 2026'],
  ['2000-06-30', 7, 'FY 1999-00'],
])('%s, with years from month %i, is in %s', (day, startMonth, label) => {
  expect(financialYearLabel(financialYearOf(day, startMonth), startMonth)).toBe(label);
});

it('puts every day inside its year, and starts the next year the day after that ends', () => {
  fc.assert(
    fc.property(days, startMonths, (day, startMonth) => {
      const year = financialYearOf(day, startMonth);
      const { from, to } = financialYearRange(year, startMonth);
      expect([to, day, from].sort()).toEqual([from, day, to]);
      expect(financialYearRange(year + 1, startMonth).from).toBe(addDays(to, 1));

      const months = financialYearMonths(year, startMonth);
      expect([...new Set(months)].sort()).toEqual(months);
      expect([months.length, months[0], months[11]]).toEqual([12, monthOf(from), monthOf(to)]);
    }),
  );
});
