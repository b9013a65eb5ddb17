import { categoryLabel } from './categories';
import { average, sum, type Money } from './money';
import {
  AVERAGE_DAYS,
  closedAmounts,
  rankCategories,
  type CategorySales,
  type DailyAmounts,
  type Sales,
  type TrendPeriod,
} from './trend-period';

export const MOST_CATEGORY_LINES = 6;

export interface CategoryLine {
  /** A category's slot, or the rest taken together. */
  key: number | 'other';
  label: string;
  values: DailyAmounts;
}

/** One part of a day's bar, by its lower and upper edge. */
export type Segment = readonly [from: Money, to: Money];

export function lineOf({ slot, category, removed, values }: CategorySales): CategoryLine {
  return { key: slot, label: categoryLabel(category, removed), values };
}

/** A line a category, largest first. Beyond six, the top five and "Other". */
export function categoryLines({ categories, total }: TrendPeriod): CategoryLine[] {
  const ranked = rankCategories(categories.filter(({ removed, values }) => !removed || values.some(Boolean)));
  if (ranked.length <= MOST_CATEGORY_LINES) return ranked.map(lineOf);
  const top = ranked.slice(0, MOST_CATEGORY_LINES - 1);
  const rest = ranked.slice(top.length);
  const values = total.values.map((dayTotal, day) =>
    dayTotal === null ? null : sum(rest.map((category) => category.values[day] ?? 0)),
  );
  // The count also sets it apart from a category that is itself called "Other".
  return [...top.map(lineOf), { key: 'other', label: `Other (${rest.length})`, values }];
}

/** Piles each layer on those before it. */
export function stack(layers: readonly DailyAmounts[]): (Segment | null)[][] {
  const heights: Money[] = [];
  return layers.map((layer) =>
    layer.map((amount, day) => {
      if (amount === null) return null;
      const from = heights[day] ?? 0;
      heights[day] = from + amount;
      return [from, from + amount];
    }),
  );
}

/** For each closed day, the mean of the closed days among the seven that end on it. A gap stays a gap. */
export function movingAverage({ leadIn, values }: Sales): DailyAmounts {
  const run = [...leadIn, ...values];
  return values.map((amount, day) => {
    const end = leadIn.length + day + 1;
    return amount === null ? null : average(closedAmounts(run.slice(Math.max(0, end - AVERAGE_DAYS), end)));
  });
}

/** A closed day between two gaps, which a line alone would not show. */
export function isLoneDay(amounts: DailyAmounts, day: number): boolean {
  const isClosed = (at: number): boolean => typeof amounts[at] === 'number';
  return isClosed(day) && !isClosed(day - 1) && !isClosed(day + 1);
}
