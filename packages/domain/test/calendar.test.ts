import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  addDays,
  addMonths,
  countDays,
  eachDay,
  isDay,
  isMonth,
  lastDays,
  monthOf,
  monthRange,
  weekdayOf,
  yearEarlier,
} from '../src/calendar';
import { dayLabel, monthLabel, rangeLabel } from '../src/date-labels';
import { dayAt, dayNumbers, days } from './arbitraries';

// Behind and ahead of UTC, with clocks that change at midnight and by half an hour.
describe.each(['America/Toronto', 'America/Sao_Paulo', 'Australia/Lord_Howe'])('on a device in %s', (zone) => {
  beforeEach(() => void vi.stubEnv('TZ', zone));
  afterEach(() => void vi.unstubAllEnvs());

  it('days add, count and fall on weekdays as they do in UTC', () => {
    fc.assert(
      fc.property(dayNumbers, fc.nat(120), (start, length) => {
        const range = { from: dayAt(start), to: dayAt(start + length) };
        expect(addDays(range.from, length)).toBe(range.to);
        expect(countDays(range)).toBe(length + 1);
        expect(lastDays(length + 1, range.to)).toEqual(range);
        expect(eachDay(range)).toEqual(Array.from({ length: length + 1 }, (_, offset) => dayAt(start + offset)));
        expect(weekdayOf(range.from)).toBe(new Date(range.from).getUTCDay());
      }),
    );
  });

  it('1 April reads 1 April', () => expect(dayLabel('2026-04-01', 'weekdayFull')).toBe('Wed, 1 Apr 2026'));
});

it.each([
  '2026-02-29',
  '2100-02-29',
  '2026-04-31',
  '2026-13-01',
  '2026-00-10',
  '2026-5-3',
  '1969-12-31',
  '2026-05-03T00',
])('%s is not a day', (text) => expect(isDay(text)).toBe(false));

it('knows real days and months', () => {
  fc.assert(fc.property(days, (day) => isDay(day) && isMonth(monthOf(day))));
  expect(['2026-13', '2026-5', '2026-05-01'].some(isMonth)).toBe(false);
});

it('leaves no day between one month and the next', () => {
  fc.assert(
    fc.property(days, (day) => {
      expect(addDays(monthRange(monthOf(day)).to, 1)).toBe(`${addMonths(monthOf(day), 1)}-01`);
    }),
  );
});

it('finds no days in a range that runs backwards', () => {
  expect(eachDay({ from: '2026-05-03', to: '2026-04-03' })).toEqual([]);
});

it.each([
  ['2026-05-10', '2025-05-10'],
  ['2028-02-29', '2027-02-28'],
  ['2028-02-28', '2027-02-28'],
  ['2029-02-28', '2028-02-29'],
])('a year before %s is %s', (day, earlier) => expect(yearEarlier(day)).toBe(earlier));

it.each([
  ['2025-05-10', '2025-05-10', '10 May 2025'],
  ['2025-05-01', '2025-05-10', '1–10 May 2025'],
  ['2025-04-01', '2025-05-10', '1 Apr – 10 May 2025'],
  ['2025-05-01', '2026-05-10', '1 May 2025 – 10 May 2026'],
])('%s to %s reads %s', (from, to, label) => expect(rangeLabel({ from, to })).toBe(label));

it('names a month', () => expect(monthLabel('2026-09')).toBe('September 2026'));
