import { dayLabel } from '@insights/domain/date-labels';
import type { DecimalMark } from '@insights/domain/money-parse';
import type { PastDay } from '@insights/domain/usual';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import type { ChangeForm } from '@/hooks/records/useDayForm';
import { costsToCopy, hasNoAmounts, withNoTrading } from '@/lib/records/day-form';
import type { DayForm } from '@/lib/draft-queue/formats';
import { toast } from '@/lib/toast';

// A shortcut that has nothing to do is disabled and not hidden, so that no field moves under a thumb.
function Shortcut(props: { label: string; disabled: boolean; onPress: () => void }): ReactNode {
  return <Button look="plain" size="small" className="-mx-3" {...props} />;
}

export function NoTrading({ isToday, change }: { isToday: boolean; change: ChangeForm }): ReactNode {
  const { values } = useFormikContext<DayForm>();
  const label = isToday ? 'No trading today' : 'No trading this day';
  return <Shortcut label={label} disabled={!hasNoAmounts(values)} onPress={() => change(withNoTrading)} />;
}

interface CopyCostsProps {
  source: Omit<PastDay, 'status'>;
  mark: DecimalMark;
  change: ChangeForm;
}

export function CopyCosts({ source, mark, change }: CopyCostsProps): ReactNode {
  const { values } = useFormikContext<DayForm>();
  const copy = (): void => {
    change((form) => ({ ...form, ...costsToCopy(form, source, mark) }));
    toast.done(`Copied from ${dayLabel(source.date, 'weekday')}`);
  };
  const nothingToCopy = Object.keys(costsToCopy(values, source, mark)).length === 0;
  return <Shortcut label="Copy costs from the last day" disabled={nothingToCopy} onPress={copy} />;
}
