import type { CategoryNames } from '@insights/domain/categories';
import { dayLabel } from '@insights/domain/date-labels';
import { sideBySide } from '@insights/domain/day-lines';
import type { Figures } from '@insights/domain/figures';
import { formatMoney } from '@insights/domain/money-format';
import type { QueuedAction } from '../draft-queue/formats';

/** A save that was not applied, as a message to someone who can apply it. */
export function figuresMessage(
  { company, date, figures }: QueuedAction,
  onRecord: Figures | null,
  names: CategoryNames,
): string {
  const rows = sideBySide(onRecord, figures, names).map(({ line, from, to }) => {
    const difference = onRecord && from !== to ? ` (on record: ${formatMoney(from, company.currency)})` : '';
    return `${line.label}: ${formatMoney(to, company.currency)}${difference}`;
  });
  const heading = `${company.name}, ${dayLabel(date, 'weekdayFull')}: these figures were not applied.`;
  return [heading, ...rows, ...(figures.note ? [`Note: ${figures.note}`] : [])].join('\n');
}
