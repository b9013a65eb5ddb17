import type { Change } from './kpis';
import { formatMoney } from './money-format';

/** "Up 10%", "Down ₹50" or "No change". A change too small to show as a percentage shows its amount. */
export function changeLabel({ direction, amount, percent }: Change, currency: string): string {
  if (direction === 'level') return 'No change';
  return `${direction === 'up' ? 'Up' : 'Down'} ${percent ? `${percent}%` : formatMoney(amount, currency)}`;
}
