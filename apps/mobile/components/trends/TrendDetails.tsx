import type { TrendPeriod } from '@insights/domain/trend-period';
import { useDeferredValue, type ReactNode } from 'react';
import type { Choose } from '@/hooks/trends/useTrendChoice';
import { CategoryBreakdown } from './CategoryBreakdown';
import { TrendSummary } from './TrendSummary';

interface TrendDetailsProps {
  period: TrendPeriod;
  slot: number | null;
  currency: string;
  choose: Choose;
  onIsolate: (slot: number | null) => void;
}

/** What lies under the chart. It is drawn just after it, so that twenty rows never hold the chart up. */
export function TrendDetails({ currency, choose, onIsolate, ...latest }: TrendDetailsProps): ReactNode {
  const period = useDeferredValue<TrendPeriod | null>(latest.period, null);
  const slot = useDeferredValue(latest.slot);
  if (!period) return null;
  const only = period.categories.find((category) => category.slot === slot);
  return (
    <>
      <TrendSummary {...{ period, only, currency, choose }} />
      {period.categories.length > 1 && <CategoryBreakdown {...{ period, slot, currency, onIsolate }} />}
    </>
  );
}
