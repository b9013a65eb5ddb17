import { addDays, type Day, type DayRange } from './calendar';
import { sum, type Money } from './money';
import type { Trend, TrendCategory } from './trend-series';

export const COMPARISONS = ['previous', 'lastYear'] as const;

export type Comparison = (typeof COMPARISONS)[number];

export const AVERAGE_DAYS = 7;

/** Whole weeks, so that a Monday meets a Monday. */
const DAYS_TO_LAST_YEAR = 52 * 7;

/** An amount a day. Null is a gap: a day that is not closed. */
export type DailyAmounts = readonly (Money | null)[];

/** Three trends of one length: a period, and the two that it can be compared with. */
export type SalesHistory = Record<'current' | Comparison, Trend>;

export interface Sales {
  values: DailyAmounts;
  /** Day for day, from the period that it is compared with. */
  compared: DailyAmounts;
  /** The days just before `values`, which its first averages reach back to. */
  leadIn: DailyAmounts;
}

export interface CategorySales extends TrendCategory, Sales {}

export interface TrendPeriod {
  dates: Day[];
  draftDates: Day[];
  comparison: Comparison;
  comparedDates: Day[];
  total: Sales;
  categories: CategorySales[];
}

export function rangeOf(dates: readonly Day[]): DayRange {
  const [from, to] = [dates[0], dates.at(-1)];
  if (from === undefined || to === undefined) throw new RangeError('A period has at least one day.');
  return { from, to };
}

/** The day on which each of the trends that go with `current` ends. */
export function comparisonEnds(current: Trend): Record<Comparison, Day> {
  const { from, to } = rangeOf(current.dates);
  return { previous: addDays(from, -1), lastYear: addDays(to, -DAYS_TO_LAST_YEAR) };
}

export function closedAmounts(amounts: DailyAmounts): Money[] {
  return amounts.filter((amount) => amount !== null);
}

export function totalOf(amounts: DailyAmounts): Money {
  return sum(closedAmounts(amounts));
}

/** A trend leaves out a removed category that sold nothing in it. */
function amountsOf(trend: Trend, slot: number): DailyAmounts {
  const series = trend.series.find((candidate) => candidate.slot === slot);
  return series?.values ?? trend.total.map((total) => (total === null ? null : 0));
}

function categoriesIn({ current, previous, lastYear }: SalesHistory): TrendCategory[] {
  const all = [...current.series, ...previous.series, ...lastYear.series];
  return [...new Map(all.map(({ category, removed, slot }) => [slot, { category, removed, slot }])).values()];
}

/** The last `days` of a history, each beside the day that it is compared with. */
export function periodOf(history: SalesHistory, days: number, comparison: Comparison): TrendPeriod {
  function cut<Item>(read: (trend: Trend) => readonly Item[]): Record<keyof Sales, Item[]> {
    const run = [...read(history.previous), ...read(history.current)];
    const earlier = run.slice(0, -days);
    return {
      values: run.slice(-days),
      compared: (comparison === 'previous' ? earlier : read(history.lastYear)).slice(-days),
      leadIn: earlier.slice(1 - AVERAGE_DAYS),
    };
  }
  const { values: dates, compared: comparedDates } = cut((trend) => trend.dates);
  return {
    dates,
    draftDates: history.current.draftDates.filter((date) => dates.includes(date)),
    comparison,
    comparedDates,
    total: cut((trend) => trend.total),
    categories: categoriesIn(history)
      .map((category) => ({ ...category, ...cut((trend) => amountsOf(trend, category.slot)) }))
      .filter(({ removed, values, compared }) => !removed || values.some(Boolean) || compared.some(Boolean)),
  };
}

/** Adds drafts that the server has not heard of. A closed day stays closed. */
export function withDrafts(period: TrendPeriod, drafts: readonly Day[]): TrendPeriod {
  const known = new Set([...period.draftDates, ...drafts]);
  const draftDates = period.dates.filter((date, day) => known.has(date) && period.total.values[day] === null);
  return { ...period, draftDates };
}

/** Largest first; equals stay in the order that they were made. */
export function rankCategories(categories: readonly CategorySales[]): CategorySales[] {
  return categories
    .map((category) => ({ category, total: totalOf(category.values) }))
    .sort((a, b) => b.total - a.total || a.category.slot - b.category.slot)
    .map(({ category }) => category);
}
