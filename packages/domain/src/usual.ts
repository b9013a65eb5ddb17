import { addDays, weekdayOf, type Day, type DayRange } from './calendar';
import type { DayLine } from './day-lines';
import { grossSalesOf, mapAmounts, salesIn, type Figures } from './figures';
import type { Money } from './money';

export interface PastDay extends Figures {
  date: Day;
  status: 'draft' | 'closed';
}

export interface LineCheck {
  line: DayLine;
  amount: Money;
  /** Null until there are enough days to tell. */
  usual: Money | null;
  odd: 'high' | 'low' | null;
}

/** What a field has lately held on the days that it was used. */
export interface Norm {
  typical: Money;
  highest: Money;
}

const WEEKS_LOOKED_BACK = 8;
const FEWEST_DAYS = 3;
const ODD_FACTOR = 2;
/** A gap smaller than a twentieth of the usual sales is not worth an owner's look. */
const NOTICEABLE_SHARE = 20;
/** An extra zero is ten times; half of that still catches one on a slow day. */
const SLIP_FACTOR = 5;

/** The days that a date is held against. */
export function lookBack(date: Day): DayRange {
  return { from: addDays(date, -7 * WEEKS_LOOKED_BACK), to: addDays(date, -1) };
}

/** The median, so that one festival or one slip does not move it. Of two in the middle, the higher. */
function middleOf(amounts: readonly Money[]): Money | null {
  if (amounts.length < FEWEST_DAYS) return null;
  return [...amounts].sort((a, b) => a - b)[Math.floor(amounts.length / 2)] ?? null;
}

/** A day made of each field's median. Its totals follow by the formulas, so a statement of it adds up. */
function usualDayOf(days: readonly Figures[]): Figures | null {
  if (days.length < FEWEST_DAYS) return null;
  const middle = (amountIn: (day: Figures) => Money): Money => middleOf(days.map(amountIn)) ?? 0;
  const categories = new Set(days.flatMap((day) => Object.keys(day.salesByCategory)));
  return {
    salesByCategory: Object.fromEntries([...categories].map((name) => [name, middle((day) => salesIn(day, name))])),
    ...mapAmounts((field) => middle((day) => day[field])),
    note: '',
  };
}

function oddness(amount: Money, usual: Money, usualSales: Money): LineCheck['odd'] {
  if (Math.abs(amount - usual) * NOTICEABLE_SHARE < usualSales) return null;
  if (amount > usual * ODD_FACTOR) return 'high';
  return amount * ODD_FACTOR < usual ? 'low' : null;
}

/** Holds each line against the closed trading days of the same weekday. Totals follow from lines, so none is flagged. */
export function checkAgainstUsual(day: PastDay, lines: readonly DayLine[], past: readonly PastDay[]): LineCheck[] {
  const weekday = weekdayOf(day.date);
  const alike = past.filter(
    (other) => other.status === 'closed' && weekdayOf(other.date) === weekday && grossSalesOf(other) > 0,
  );
  const usualDay = usualDayOf(alike);
  const usualSales = usualDay ? grossSalesOf(usualDay) : 0;
  return lines.map((line) => {
    const amount = line.amountIn(day);
    const usual = usualDay && line.amountIn(usualDay);
    return { line, amount, usual, odd: usual === null || line.isTotal ? null : oddness(amount, usual, usualSales) };
  });
}

export function normOf(line: DayLine, past: readonly Figures[]): Norm | null {
  const amounts = past.map(line.amountIn).filter((amount) => amount > 0);
  const typical = middleOf(amounts);
  return typical === null ? null : { typical, highest: Math.max(...amounts) };
}

/** Whether an amount looks like a slip of the thumb. One that the field has reached lately does not. */
export function isFarAbove(amount: Money, { typical, highest }: Norm): boolean {
  return amount >= typical * SLIP_FACTOR && amount > highest;
}
