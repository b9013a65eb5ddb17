import type { Day, Month } from '@insights/domain/calendar';
import { dayLabel } from '@insights/domain/date-labels';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { View } from '@/components/ui/primitives';
import { useMonthDays } from '@/hooks/records/useDays';
import { statusesOf } from '@/lib/records/month-view';
import { MonthCalendar } from '../MonthCalendar';
import { MonthStepper } from '../MonthStepper';

interface AddDayDialogProps {
  companyId: string;
  firstShown: Month;
  today: Day;
  onPick: (date: Day) => void;
  onClose: () => void;
}

export function AddDayDialog({ companyId, firstShown, today, onPick, onClose }: AddDayDialogProps): ReactNode {
  const [month, setMonth] = useState(firstShown);
  const { query, days } = useMonthDays(companyId, month);
  const statuses = statusesOf(days, today, query.data !== undefined);
  return (
    <Dialog title="Which day?" onClose={onClose}>
      <View className="-mx-3 gap-1">
        <MonthStepper month={month} latest={today} onChange={setMonth} />
        <MonthCalendar month={month} latest={today} value={today} statuses={statuses} onPick={onPick} />
      </View>
      <Button size="large" label={`Today, ${dayLabel(today, 'short')}`} onPress={() => onPick(today)} />
    </Dialog>
  );
}
