import type { ReactNode } from 'react';

export function BalanceSheetScreen(): ReactNode {
  return null;
}
