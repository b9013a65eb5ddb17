import { monthOf, type Day, type DayRange } from '@insights/domain/calendar';
import { dayLabel } from '@insights/domain/date-labels';
import type { Company } from '@insights/domain/schemas/companies';
import { useState, type ReactNode } from 'react';
import { MonthCalendar } from '@/components/records/MonthCalendar';
import { MonthStepper } from '@/components/records/MonthStepper';
import { Chip } from '@/components/ui/Chip';
import { Dialog } from '@/components/ui/Dialog';
import { FIELD_BOX, FieldFrame } from '@/components/ui/Field';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { exportPeriods } from '@/lib/spreadsheets/export-periods';

interface DayFieldProps {
  label: string;
  value: Day;
  latest: Day;
  onChange: (day: Day) => void;
}

function DayDialog({ label, value, latest, onChange, onClose }: DayFieldProps & { onClose: () => void }): ReactNode {
  const [month, setMonth] = useState(monthOf(value));
  const pick = (day: Day): void => {
    onClose();
    onChange(day);
  };
  return (
    <Dialog title={label} onClose={onClose}>
      <MonthStepper month={month} latest={latest} onChange={setMonth} />
      <MonthCalendar month={month} latest={latest} value={value} onPick={pick} />
    </Dialog>
  );
}

function DayField(field: DayFieldProps): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <FieldFrame label={field.label} className="flex-1">
      <Touchable label={`${field.label}: ${dayLabel(field.value)}`} onPress={() => setOpen(true)} className={FIELD_BOX}>
        <Text className="flex-1 py-2">{dayLabel(field.value)}</Text>
      </Touchable>
      {open && <DayDialog {...field} onClose={() => setOpen(false)} />}
    </FieldFrame>
  );
}

interface RangeFieldsProps {
  company: Company;
  today: Day;
  range: DayRange;
  onChange: (range: DayRange) => void;
}

/** Moving one end past the other takes the other along, so the range is always valid. */
export function RangeFields({ company, today, range: { from, to }, onChange }: RangeFieldsProps): ReactNode {
  const periods = exportPeriods(company, today);
  const [tapped, setTapped] = useState<string>();
  // Two periods can be the same days, as "This month" and the year are in April.
  const fitting = periods.filter(({ range }) => range.from === from && range.to === to);
  const chosen = fitting.find(({ label }) => label === tapped) ?? fitting[0];
  return (
    <>
      <View role="radiogroup" aria-label="Period" className="flex-row flex-wrap gap-x-2">
        {periods.map((period) => (
          <Chip
            key={period.label}
            label={period.label}
            chosen={period === chosen}
            onPress={() => {
              setTapped(period.label);
              onChange(period.range);
            }}
          />
        ))}
      </View>
      <View className="flex-row gap-3">
        <DayField
          label="From"
          value={from}
          latest={today}
          onChange={(day) => onChange({ from: day, to: day > to ? day : to })}
        />
        <DayField
          label="To"
          value={to}
          latest={today}
          onChange={(day) => onChange({ from: day < from ? day : from, to: day })}
        />
      </View>
    </>
  );
}
