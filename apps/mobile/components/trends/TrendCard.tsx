import type { ReactNode } from 'react';

export function TrendCard({ hidden }: { hidden: boolean }): ReactNode {
  return hidden && null;
}
