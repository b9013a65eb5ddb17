import { eachDay, type Day, type DayRange } from './calendar';
import { sum, type Money } from './money';

export const TREND_SPANS = [7, 30, 90] as const;

export type TrendSpan = (typeof TREND_SPANS)[number];

export interface TrendCategory {
  category: string;
  removed: boolean;
  /** Its place, from 0, in the order that the company's categories were made. It survives renames. */
  slot: number;
}

export interface TrendSeries extends TrendCategory {
  values: (Money | null)[];
}

/** Null is a gap: a day that is missing or still a draft. */
export interface Trend {
  dates: Day[];
  total: (Money | null)[];
  series: TrendSeries[];
  draftDates: Day[];
}

export interface TrendDay {
  date: Day;
  closed: boolean;
  salesBySlot: Readonly<Record<number, Money>>;
}

/** Lists every day first and then fills it, so that a day without a closed record stays a gap. */
export function buildTrend(range: DayRange, categories: readonly TrendCategory[], days: readonly TrendDay[]): Trend {
  const dates = eachDay(range);
  const closedSales = new Map(days.filter((day) => day.closed).map((day) => [day.date, day.salesBySlot]));
  const sales = dates.map((date) => closedSales.get(date));
  const series = categories
    .map(({ category, removed, slot }) => ({
      category,
      removed,
      slot,
      values: sales.map((day) => (day ? (day[slot] ?? 0) : null)),
    }))
    .filter(({ removed, values }) => !removed || values.some(Boolean));
  return {
    dates,
    total: sales.map((day) => (day ? sum(Object.values(day)) : null)),
    series,
    draftDates: days
      .filter((day) => !day.closed)
      .map((day) => day.date)
      .sort(),
  };
}
