import fc from 'fast-check';
import { mapAmounts, type Figures } from '../src/figures';
import { MAX_AMOUNT, MAX_TOTAL } from '../src/money';

const DAY_MS = 86_400_000;

/** Days are worked out here in UTC, apart from the code under test. */
export const dayAt = (daysSince1970: number) => new Date(daysSince1970 * DAY_MS).toISOString().slice(0, 10);

/** 1975 to 2105, which takes in a century year that does not leap. */
export const dayNumbers = fc.integer({ min: 1826, max: 49_500 });
export const days = dayNumbers.map(dayAt);
export const startMonths = fc.integer({ min: 1, max: 12 });

export const amounts = fc.integer({ min: 0, max: MAX_AMOUNT });
export const totals = fc.integer({ min: -MAX_TOTAL, max: MAX_TOTAL });
export const balances = fc.integer({ min: -1e14, max: 1e14 });

export const figures: fc.Arbitrary<Figures> = fc.record({
  salesByCategory: fc.dictionary(fc.constantFrom('Retail', 'किराना', 'constructor'), amounts),
  ...mapAmounts(() => amounts),
  note: fc.string(),
});

/** Hundredths as decimal text, by digits alone. */
export function decimalText(hundredths: number) {
  const digits = String(Math.abs(hundredths)).padStart(3, '0');
  return `${hundredths < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}
