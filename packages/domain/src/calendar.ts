import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isLastDayOfMonth } from 'date-fns/isLastDayOfMonth';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

/** A calendar day as `YYYY-MM-DD`, never an instant. Days sort and compare as text. */
export type Day = string;

/** A calendar month as `YYYY-MM`. */
export type Month = string;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

/** Earlier than any ledger in use; it bounds every range. */
export const EARLIEST_DAY: Day = '1970-01-01';

/** The day at local noon, clear of every daylight-saving change, for date-fns to work on. */
export function toDate(day: Day): Date {
  return new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10)), 12);
}

function toDay(date: Date): Day {
  return formatISO(date, { representation: 'date' });
}

export function isDay(text: string): boolean {
  const dayOfMonth = /^\d{4}-(?:0[1-9]|1[0-2])-(\d\d)$/.exec(text)?.[1];
  // A day that its month lacks runs over into another month, under another number.
  return text >= EARLIEST_DAY && toDate(text).getDate() === Number(dayOfMonth);
}

export function isMonth(text: string): boolean {
  return isDay(firstDayOf(text));
}

export function addDays(day: Day, count: number): Day {
  return toDay(addDaysToDate(toDate(day), count));
}

export function countDays({ from, to }: DayRange): number {
  return Math.max(0, differenceInCalendarDays(toDate(to), toDate(from)) + 1);
}

const DAYS_OF_MONTH = Array.from({ length: 31 }, (_, index) => String(index + 1).padStart(2, '0'));

export function eachDay(range: DayRange): Day[] {
  const days: Day[] = [];
  for (const month of eachMonth(range)) {
    const length = getDaysInMonth(toDate(firstDayOf(month)));
    days.push(...DAYS_OF_MONTH.slice(0, length).map((number) => `${month}-${number}`));
  }
  const skipped = toDate(range.from).getDate() - 1;
  return days.slice(skipped, skipped + countDays(range));
}

/** The `count` days that end on `to`. */
export function lastDays(count: number, to: Day): DayRange {
  return { from: addDays(to, 1 - count), to };
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return toDate(day).getDay();
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function firstDayOf(month: Month): Day {
  return `${month}-01`;
}

export function monthRange(month: Month): DayRange {
  const from = firstDayOf(month);
  return { from, to: toDay(lastDayOfMonth(toDate(from))) };
}

export function addMonths(month: Month, count: number): Month {
  return monthOf(toDay(addMonthsToDate(toDate(firstDayOf(month)), count)));
}

export function eachMonth({ from, to }: DayRange): Month[] {
  const months: Month[] = [];
  for (let month = monthOf(from); month <= monthOf(to); month = addMonths(month, 1)) months.push(month);
  return months;
}

/** The same date a year before; a month's last day maps to that month's last day. */
export function yearEarlier(day: Day): Day {
  const date = toDate(day);
  const earlier = addMonthsToDate(date, -12);
  return toDay(isLastDayOfMonth(date) ? lastDayOfMonth(earlier) : earlier);
}
