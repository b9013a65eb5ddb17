import { format } from 'date-fns/format';
import { firstDayOf, monthOf, toDate, type Day, type DayRange, type Month } from './calendar';
import { wallClock } from './time-zone';

const DAY_PATTERNS = {
  short: 'd MMM',
  full: 'd MMM yyyy',
  weekday: 'EEE, d MMM',
  weekdayFull: 'EEE, d MMM yyyy',
  long: 'EEEE, d MMMM yyyy',
  weekdayName: 'EEEE',
} as const;

const MONTH_PATTERNS = { short: 'MMM', name: 'MMMM', shortFull: 'MMM yyyy', full: 'MMMM yyyy' } as const;

export function dayLabel(day: Day, style: keyof typeof DAY_PATTERNS = 'full'): string {
  return format(toDate(day), DAY_PATTERNS[style]);
}

export function monthLabel(month: Month, style: keyof typeof MONTH_PATTERNS = 'full'): string {
  return format(toDate(firstDayOf(month)), MONTH_PATTERNS[style]);
}

/** "1–10 May 2025", "1 Apr – 10 May 2025" or "1 Apr 2025 – 10 Jan 2026". */
export function rangeLabel({ from, to }: DayRange): string {
  if (from === to) return dayLabel(to);
  if (monthOf(from) === monthOf(to)) return `${Number(from.slice(8))}–${dayLabel(to)}`;
  return `${dayLabel(from, from.slice(0, 4) === to.slice(0, 4) ? 'short' : 'full')} – ${dayLabel(to)}`;
}

/** "10 May 2026, 2:05 pm", on the company's clock. */
export function momentLabel(instant: string | number, timeZone: string): string {
  const { day, hour, minute } = wallClock(timeZone, new Date(instant).getTime());
  return `${dayLabel(day)}, ${hour % 12 || 12}:${String(minute).padStart(2, '0')} ${hour < 12 ? 'am' : 'pm'}`;
}
