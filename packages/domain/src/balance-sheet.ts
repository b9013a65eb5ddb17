import { exact, sum, type Money } from './money';

export const BALANCE_FIELDS = [
  'currentAssets',
  'fixedAssets',
  'currentLiabilities',
  'loans',
  'otherLiabilities',
] as const;

export type BalanceField = (typeof BALANCE_FIELDS)[number];

/** Each is positive in its normal direction, and negative when it stands on the other side. */
export type BalanceAmounts = Record<BalanceField, Money>;

export interface BalanceTotals {
  workingCapital: Money;
  totalAssets: Money;
  totalLiabilities: Money;
  netWorth: Money;
}

export const BALANCE_LABELS: Record<BalanceField | keyof BalanceTotals, string> = {
  currentAssets: 'Current assets',
  fixedAssets: 'Fixed assets',
  currentLiabilities: 'Current liabilities',
  loans: 'Loans',
  otherLiabilities: 'Other liabilities',
  workingCapital: 'Working capital',
  totalAssets: 'Total assets',
  totalLiabilities: 'Total liabilities',
  netWorth: 'Net worth',
};

export function balanceTotalsOf(amounts: BalanceAmounts): BalanceTotals {
  const totalAssets = sum([amounts.currentAssets, amounts.fixedAssets]);
  const totalLiabilities = sum([amounts.currentLiabilities, amounts.loans, amounts.otherLiabilities]);
  return {
    workingCapital: exact(amounts.currentAssets - amounts.currentLiabilities),
    totalAssets,
    totalLiabilities,
    netWorth: exact(totalAssets - totalLiabilities),
  };
}
