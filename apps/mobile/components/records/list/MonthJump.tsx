import { EARLIEST_DAY, monthOf } from '@insights/domain/calendar';
import { monthLabel } from '@insights/domain/date-labels';
import { financialYearMonths } from '@insights/domain/financial-year';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { View } from '@/components/ui/primitives';
import { Stepper } from '@/components/ui/Stepper';
import type { MonthChoice } from '../MonthStepper';

const yearOf = (dayOrMonth: string): number => Number(dayOrMonth.slice(0, 4));

/** A calendar year's months, for going further than the arrows comfortably do. */
export function MonthJump({ month, latest, onChange }: MonthChoice): ReactNode {
  const [year, setYear] = useState(yearOf(month));
  return (
    <View>
      <Stepper
        title={String(year)}
        unit="year"
        onPrevious={year > yearOf(EARLIEST_DAY) ? () => setYear(year - 1) : undefined}
        onNext={year < yearOf(latest) ? () => setYear(year + 1) : undefined}
      />
      <View className="flex-row flex-wrap">
        {financialYearMonths(year, 1).map((choice) => (
          <Button
            key={choice}
            size="small"
            look={choice === month ? 'solid' : 'plain'}
            label={monthLabel(choice, 'short')}
            disabled={choice > monthOf(latest)}
            onPress={() => onChange(choice)}
            className="w-1/4"
          />
        ))}
      </View>
    </View>
  );
}
