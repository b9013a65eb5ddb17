import type { Money } from '@insights/domain/money';

/** One financial year's twelve amounts. Null is a month with no closed record. */
export interface YearSeries {
  label: string;
  values: readonly (Money | null)[];
  isPrevious: boolean;
}
