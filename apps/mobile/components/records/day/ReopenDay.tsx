import { dayLabel } from '@insights/domain/date-labels';
import { totalsOf } from '@insights/domain/figures';
import { formatMoney } from '@insights/domain/money-format';
import { reopenSchema, type DailyRecord } from '@insights/domain/schemas/records';
import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useDayDecisions } from '@/hooks/records/useDayDecisions';
import { toast } from '@/lib/toast';
import { ReasonButton } from '../ReasonButton';

export function ReopenDay({ record }: { record: DailyRecord }): ReactNode {
  const { id, currency } = useActiveCompany();
  const { reopen } = useDayDecisions(id);
  const { grossSales, profitBeforeTax } = totalsOf(record);
  const day = dayLabel(record.date, 'short');
  return (
    <ReasonButton
      label="Reopen"
      look="outline"
      icon="lock-open"
      title={`Reopen ${day}?`}
      fieldLabel="Reason"
      confirmLabel="Reopen day"
      schema={reopenSchema.shape.reason}
      onConfirm={(reason, saveId) => reopen(record, reason, saveId).then(() => toast.done(`${day} reopened`))}
    >
      <Text>
        Sales of {formatMoney(grossSales, currency)} and profit before tax of {formatMoney(profitBeforeTax, currency)}{' '}
        leave the totals until the day is closed again. The company’s members are told.
      </Text>
    </ReasonButton>
  );
}
