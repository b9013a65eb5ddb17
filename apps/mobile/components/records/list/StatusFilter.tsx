import type { Day } from '@insights/domain/calendar';
import type { ReactNode } from 'react';
import { ChipRow } from '@/components/ui/Chip';
import type { DayStatus } from '@/lib/draft-queue/day-state';
import { STATUSES } from '../statuses';

export type Filter = DayStatus | 'all';

/** What needs attention comes first, since the row scrolls. */
const ORDER: DayStatus[] = ['notApplied', 'pending', 'ready', 'draft', 'missing', 'closed'];

/** Today is among the days without a record, and is not missing yet. */
const labelOf = (status: DayStatus): string => (status === 'missing' ? 'Not entered' : STATUSES[status].label);

interface StatusFilterProps {
  statuses: ReadonlyMap<Day, DayStatus>;
  value: Filter;
  onChange: (filter: Filter) => void;
}

export function StatusFilter({ statuses, value, onChange }: StatusFilterProps): ReactNode {
  const choices = ORDER.flatMap((status) => {
    const count = [...statuses.values()].filter((other) => other === status).length;
    return count > 0 || status === value ? [{ value: status, label: `${labelOf(status)} ${count}` }] : [];
  });
  return (
    <ChipRow<Filter>
      label="Status"
      choices={[{ value: 'all', label: 'All' }, ...choices]}
      value={value}
      onChange={onChange}
    />
  );
}
