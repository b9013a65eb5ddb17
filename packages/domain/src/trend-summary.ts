import type { Day } from './calendar';
import { changeBetween, type Change } from './kpis';
import { average, type Money } from './money';
import { closedAmounts, totalOf, type CategorySales, type Sales } from './trend-period';

export interface MatchedChange extends Change {
  /** How many days are closed in both periods. No other day is compared. */
  days: number;
}

export interface SalesSummary {
  total: Money;
  closedDays: number;
  average: Money | null;
  /** The latest of equals; null when nothing was sold. */
  best: { date: Day; amount: Money } | null;
  change: MatchedChange | null;
}

export interface Mover {
  category: CategorySales;
  change: MatchedChange;
}

/** Null when no day is closed in both periods. */
export function matchedChange({ values, compared }: Sales): MatchedChange | null {
  const isMatched = (_: unknown, day: number): boolean => values[day] !== null && compared[day] !== null;
  const matched = values.filter(isMatched);
  if (matched.length === 0) return null;
  return { ...changeBetween(totalOf(compared.filter(isMatched)), totalOf(matched)), days: matched.length };
}

export function summarise(sales: Sales, dates: readonly Day[]): SalesSummary {
  const closed = closedAmounts(sales.values);
  const highest = Math.max(0, ...closed);
  const bestDate = dates[sales.values.lastIndexOf(highest)];
  return {
    total: totalOf(closed),
    closedDays: closed.length,
    average: average(closed),
    best: highest > 0 && bestDate ? { date: bestDate, amount: highest } : null,
    change: matchedChange(sales),
  };
}

/** The category that rose or fell by the largest amount; null when none changed. */
export function biggestMover(categories: readonly CategorySales[]): Mover | null {
  let biggest: Mover | null = null;
  for (const category of categories) {
    const change = matchedChange(category);
    if (change && change.amount > (biggest?.change.amount ?? 0)) biggest = { category, change };
  }
  return biggest;
}
