import type { Change } from './kpis';
import { formatMoney, localeOf } from './money-format';

/** Only a long one goes through Intl, which is slow on a phone. */
function percentLabel(percent: number, currency: string): string {
  return `${percent < 1000 ? percent : percent.toLocaleString(localeOf(currency))}%`;
}

/** "Up 10%", "Down ₹50" or "No change". A change too small to show as a percentage shows its amount. */
export function changeLabel({ direction, amount, percent }: Change, currency: string): string {
  if (direction === 'level') return 'No change';
  return `${direction === 'up' ? 'Up' : 'Down'} ${percent ? percentLabel(percent, currency) : formatMoney(amount, currency)}`;
}
