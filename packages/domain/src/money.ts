/** An amount as a whole number of hundredths. Only the wire and the screen see decimals. */
export type Money = number;

/** The most that one field of a record holds: 9,999,999,999.99. */
export const MAX_AMOUNT: Money = 999_999_999_999;

/** Fifteen digits always survive the trip through a JSON number. */
export const MAX_TOTAL: Money = 999_999_999_999_999;

export class InexactTotalError extends RangeError {
  constructor() {
    super('The total is too large to be kept exact.');
  }
}

/** Passes a total on only while it is exact. */
export function exact(amount: number): Money {
  if (!Number.isInteger(amount) || Math.abs(amount) > MAX_TOTAL) throw new InexactTotalError();
  // Adding zero turns -0 into 0.
  return amount + 0;
}

export function sum(amounts: Iterable<Money>): Money {
  let total = 0;
  for (const amount of amounts) total = exact(total + amount);
  return total;
}

/** The mean, to the nearest hundredth; null when there is nothing to average. */
export function average(amounts: readonly Money[]): Money | null {
  return amounts.length === 0 ? null : exact(Math.round(sum(amounts) / amounts.length));
}

export function hasTwoDecimalsAtMost(decimal: number): boolean {
  return Math.round(decimal * 100) / 100 === decimal;
}

export function fromDecimal(decimal: number): Money {
  return exact(Math.round(decimal * 100));
}

export function toDecimal(amount: Money): number {
  return exact(amount) / 100;
}
