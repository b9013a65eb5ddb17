import type { Day } from '@insights/domain/calendar';
import { dayLabel } from '@insights/domain/date-labels';
import type { Money } from '@insights/domain/money';
import { formatMoney } from '@insights/domain/money-format';
import { memo, type ReactNode } from 'react';
import { Amount } from '@/components/ui/Amount';
import { Badge } from '@/components/ui/Badge';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useActiveCompany, useCan } from '@/hooks/useActiveCompany';
import { useTypedStart } from '@/hooks/records/useDays';
import type { DayStatus } from '@/lib/draft-queue/day-state';
import { NOT_SAVED, STATUSES } from '../statuses';

const GAP = 'min-h-12 flex-row items-center gap-2 rounded-2xl border border-dashed border-field-line px-4 py-2';

interface DayRowProps {
  date: Day;
  status: DayStatus;
  sales: Money | null;
  caption: string;
  isToday: boolean;
  onOpen: (date: Day) => void;
}

function MissingRow({ date, isToday, isTyped, onOpen }: DayRowProps & { isTyped: boolean }): ReactNode {
  const canFill = useCan('editDrafts');
  const day = dayLabel(date, 'weekday');
  const absence = isToday ? 'Not entered yet' : STATUSES.missing.label;
  const state = isTyped ? NOT_SAVED.label : absence;
  const content = (
    <>
      <Text variant="label" className="flex-1 text-muted">
        {day}
      </Text>
      <Text variant="caption" className={isTyped ? 'font-semibold text-warning-ink' : undefined}>
        {state}
      </Text>
    </>
  );
  if (!canFill && !isTyped) return <View className={GAP}>{content}</View>;
  return (
    <Touchable label={`${day}, ${state}`} onPress={() => onOpen(date)} className={GAP}>
      {content}
      <Icon name={isTyped ? 'edit' : 'add-circle-outline'} colour="brandInk" />
    </Touchable>
  );
}

/** Its props are plain values, so a change to one day redraws one row. */
export const DayRow = memo(function DayRow(props: DayRowProps): ReactNode {
  const { date, status, sales, caption, onOpen } = props;
  const { id, currency } = useActiveCompany();
  const isTyped = useTypedStart(id, date) !== undefined;
  if (status === 'missing') return <MissingRow {...props} isTyped={isTyped} />;

  const day = dayLabel(date, 'weekday');
  const spoken = [
    day,
    STATUSES[status].label,
    sales !== null && formatMoney(sales, currency),
    isTyped && NOT_SAVED.label,
  ];
  return (
    <TouchableCard label={spoken.filter(Boolean).join(', ')} onPress={() => onOpen(date)} className="gap-1 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="strong">{day}</Text>
        {sales !== null && <Amount amount={sales} currency={currency} className="font-bold" />}
      </View>
      <View className="flex-row items-center gap-3">
        <Text
          variant="caption"
          numberOfLines={1}
          className={isTyped ? 'flex-1 font-semibold text-warning-ink' : 'flex-1'}
        >
          {isTyped ? NOT_SAVED.label : caption}
        </Text>
        <Badge {...STATUSES[status]} />
      </View>
    </TouchableCard>
  );
});
