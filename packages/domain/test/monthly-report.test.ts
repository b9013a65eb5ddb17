import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addMonths } from '../src/calendar';
import { buildMonthlyReport } from '../src/monthly-report';
import { amounts, startMonths } from './arbitraries';

it("runs in the financial year's order, with a blank for a month that has nothing closed", () => {
  const totals = new Map(Object.entries({ '2025-03': 9, '2025-04': 1, '2026-03': 2, '2026-04': 0, '2027-01': 3 }));
  const { months, current, previous } = buildMonthlyReport(2026, 4, totals);
  expect([months[0], months[11]]).toEqual(['2026-04', '2027-03']);
  expect(current).toEqual([0, ...Array(8).fill(null), 3, null, null]);
  expect(previous).toEqual([1, ...Array(10).fill(null), 2]);
});

it("shows as the previous year exactly what that year's own report shows", () => {
  const months = fc.nat(47).map((offset) => addMonths('2024-01', offset));
  fc.assert(
    fc.property(startMonths, fc.array(fc.tuple(months, amounts)), (startMonth, entries) => {
      const report = (year: number) => buildMonthlyReport(year, startMonth, new Map(entries));
      expect(report(2026).previous).toEqual(report(2025).current);
    }),
  );
});
