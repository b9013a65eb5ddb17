import type { Money } from './money';

const MOST_STEPS = 5;
const ROUND_STEPS = [1, 2, 2.5, 5];
const ONE_UNIT: Money = 100;

/** Round amounts from zero to the first at or above `highest`, in at most five equal steps. */
export function amountTicks(highest: Money): Money[] {
  for (let scale = ONE_UNIT; ; scale *= 10) {
    const step = ROUND_STEPS.map((round) => round * scale).find((size) => size * MOST_STEPS >= highest);
    if (step) return Array.from({ length: Math.max(1, Math.ceil(highest / step)) + 1 }, (_, index) => index * step);
  }
}

/** Past a few columns, whole weeks, so that the labelled days share a weekday. */
const LABEL_STRIDES = [1, 2, 3, 7, 14, 21, 28, 42];

/** The columns to label when there is room for `most` labels: evenly spaced, and ending on the last. */
export function labelledColumns(columns: number, most: number): number[] {
  const stride = LABEL_STRIDES.find((size) => columns / size <= most) ?? columns;
  const all = Array.from({ length: columns }, (_, column) => column);
  return all.filter((column) => (columns - 1 - column) % stride === 0);
}
