import { firstDayOf, monthOf, yearEarlier, type Day, type DayRange } from './calendar';
import { financialYearOf, financialYearRange } from './financial-year';
import { exact, type Money } from './money';

export interface Kpi {
  value: Money;
  range: DayRange;
  closedDays: number;
  /** Null when either window has no closed day. */
  previous: Money | null;
  previousRange: DayRange | null;
  previousClosedDays: number;
}

export interface Change {
  direction: 'up' | 'down' | 'level';
  /** The size of the change, never negative. */
  amount: Money;
  /** To one decimal; null where a percentage would mislead. */
  percent: number | null;
}

export type Delta =
  | { kind: 'nothingToCompare' }
  | { kind: 'unevenDays'; previous: Money; closedDays: number; previousClosedDays: number }
  | ({ kind: 'change' } & Change);

export function kpiWindows(today: Day, fyStartMonth: number): { month: DayRange; year: DayRange } {
  const year = financialYearRange(financialYearOf(today, fyStartMonth), fyStartMonth);
  return { month: { from: firstDayOf(monthOf(today)), to: today }, year: { from: year.from, to: today } };
}

/** Like with like: last year's window stops where this year's closed days do. */
export function lastYearWindow(window: DayRange, latestClosed: Day): DayRange {
  return { from: yearEarlier(window.from), to: yearEarlier(latestClosed) };
}

export function changeBetween(previous: Money, value: Money): Change {
  const amount = Math.abs(exact(value - previous));
  const direction = value === previous ? 'level' : value > previous ? 'up' : 'down';
  const changedSign = Math.sign(previous) * Math.sign(value) < 0;
  const percent = previous === 0 || changedSign ? null : Math.round((amount / Math.abs(previous)) * 1000) / 10;
  return { direction, amount, percent };
}

export function deltaOf({ value, previous, closedDays, previousClosedDays }: Kpi): Delta {
  if (previous === null) return { kind: 'nothingToCompare' };
  const differByOverAFifth = Math.abs(closedDays - previousClosedDays) * 5 > Math.max(closedDays, previousClosedDays);
  if (differByOverAFifth) return { kind: 'unevenDays', previous, closedDays, previousClosedDays };
  return { kind: 'change', ...changeBetween(previous, value) };
}
