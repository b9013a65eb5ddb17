import { categoryLabel } from './categories';
import { changeLabel } from './change-label';
import { dayLabel, rangeLabel } from './date-labels';
import type { Change } from './kpis';
import type { Money } from './money';
import { formatMoney } from './money-format';
import type { CategoryLine } from './trend-lines';
import { rangeOf, type Comparison, type Sales, type TrendPeriod } from './trend-period';
import { biggestMover, matchedChange, summarise, type MatchedChange } from './trend-summary';
import { counted } from './wording';

/** Each completes "against …". */
export const COMPARED_WITH: Record<Comparison, string> = { previous: 'the previous period', lastYear: 'last year' };

/** In whole percent, but never 0% for something or 100% for less than all. Empty when there is no whole. */
export function shareLabel(part: Money, whole: Money): string {
  if (whole === 0) return '';
  const percent = Math.round((part / whole) * 100);
  if (percent === 0 && part > 0) return '<1%';
  return percent === 100 && part < whole ? '>99%' : `${percent}%`;
}

export function matchedDaysLabel(change: MatchedChange | null): string {
  return change ? `${counted(change.days, 'day')} closed in both periods` : 'No day is closed in both periods';
}

/** Why a day that is not closed has no figure. */
export function gapLabel({ dates, draftDates }: TrendPeriod, day: number): string {
  return draftDates.some((date) => date === dates[day]) ? 'Draft, not closed' : 'No record';
}

function movement({ direction, amount }: Change, currency: string): string {
  return direction === 'level' ? 'level' : `${direction} ${formatMoney(amount, currency)}`;
}

/** Null when there is nothing to compare, or only one category to name. */
export function moverSentence({ total, categories }: TrendPeriod, currency: string): string | null {
  const overall = matchedChange(total);
  if (!overall || categories.length < 2) return null;
  const mover = biggestMover(categories);
  if (!mover) return 'Every category sold just what it did before.';
  const name = categoryLabel(mover.category.category, mover.category.removed);
  return `${name} moved sales most: ${movement(mover.change, currency)}, with total sales ${movement(overall, currency)}.`;
}

/** What a screen reader says in place of the drawing. */
export function spokenSummary(period: TrendPeriod, subject: string, sales: Sales, currency: string): string {
  const { total, closedDays, best, change } = summarise(sales, period.dates);
  return [
    `${subject}, ${rangeLabel(rangeOf(period.dates))}: ${formatMoney(total, currency)} in ${counted(closedDays, 'closed day')}.`,
    best && `Best day ${dayLabel(best.date, 'long')}, ${formatMoney(best.amount, currency)}.`,
    change &&
      `${changeLabel(change, currency)} against ${COMPARED_WITH[period.comparison]}, over ${matchedDaysLabel(change)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function spokenDay(period: TrendPeriod, lines: readonly CategoryLine[], day: number, currency: string): string {
  const date = period.dates[day];
  const total = period.total.values[day];
  if (date === undefined || total === undefined) return '';
  if (total === null) return `${dayLabel(date, 'long')}: ${gapLabel(period, day)}.`;
  const parts = lines.map(({ label, values }) => {
    const amount = values[day] ?? 0;
    return `${label} ${formatMoney(amount, currency)} ${shareLabel(amount, total)}`.trim();
  });
  return `${dayLabel(date, 'long')}: total ${formatMoney(total, currency)}. ${parts.join(', ')}.`;
}
