import { addMonths, EARLIEST_DAY, monthOf, type Day, type Month } from '@insights/domain/calendar';
import { monthLabel } from '@insights/domain/date-labels';
import type { ReactNode } from 'react';
import { Stepper } from '@/components/ui/Stepper';

export interface MonthChoice {
  month: Month;
  /** No month after this day's can be reached. */
  latest: Day;
  onChange: (month: Month) => void;
}

export function MonthStepper({ month, latest, onChange }: MonthChoice): ReactNode {
  return (
    <Stepper
      title={monthLabel(month)}
      unit="month"
      onPrevious={month > monthOf(EARLIEST_DAY) ? () => onChange(addMonths(month, -1)) : undefined}
      onNext={month < monthOf(latest) ? () => onChange(addMonths(month, 1)) : undefined}
    />
  );
}
