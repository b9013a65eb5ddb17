import { dayLabel, momentLabel } from '@insights/domain/date-labels';
import { totalsOf } from '@insights/domain/figures';
import { formatMoney } from '@insights/domain/money-format';
import type { DailyRecord } from '@insights/domain/schemas/records';
import type { ReactNode } from 'react';
import { Amount } from '@/components/ui/Amount';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useUsual } from '@/hooks/records/useUsual';
import { SinceLastClose } from './SinceLastClose';

const ODD_BADGES = {
  high: { label: 'High', icon: 'arrow-upward' },
  low: { label: 'Low', icon: 'arrow-downward' },
} as const;

function Headline({ record }: { record: DailyRecord }): ReactNode {
  const { currency, timeZone } = useActiveCompany();
  const { grossSales, profitBeforeTax } = totalsOf(record);
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap gap-x-4 gap-y-2">
        <View accessible className="grow">
          <Text variant="secondary">Sales</Text>
          <Amount variant="figure" amount={grossSales} currency={currency} />
        </View>
        <View accessible className="grow">
          <Text variant="secondary">{profitBeforeTax < 0 ? 'Loss' : 'Profit'} before tax</Text>
          <Amount variant="figure" amount={profitBeforeTax} currency={currency} />
        </View>
      </View>
      <View className="gap-0.5 border-t border-line pt-3">
        <Text variant="caption">
          Entered by {record.updatedByName} on {momentLabel(record.updatedAt, timeZone)}
        </Text>
        {record.closedAt !== null && (
          <Text variant="caption">
            Closed by {record.closedByName} on {momentLabel(record.closedAt, timeZone)}
          </Text>
        )}
        {record.note !== '' && (
          <Text variant="secondary" className="pt-1.5 text-ink">
            {record.note}
          </Text>
        )}
      </View>
    </Card>
  );
}

/** A day from sales down to profit, each line beside the usual for its weekday once there is one. */
export function DayStatement({ record }: { record: DailyRecord }): ReactNode {
  const company = useActiveCompany();
  const { currency } = company;
  const checks = useUsual(company, record);
  const rows = checks.filter(({ line, amount, usual }) => line.isTotal || amount !== 0 || Boolean(usual));
  const usualDay = `Usual ${dayLabel(record.date, 'weekdayName')}`;
  return (
    <>
      <Headline record={record} />
      {record.reopenReason !== null && <SinceLastClose record={record} />}
      <Card className="py-1">
        {rows.map(({ line, amount, usual, odd }, index) => (
          <ValueRow
            key={line.key}
            label={line.label}
            caption={usual === null ? undefined : `${usualDay} ${formatMoney(usual, currency)}`}
            strong={line.isTotal}
            divided={index > 0 && (line.isTotal || rows[index - 1]?.line.isTotal)}
          >
            <View className="items-end gap-1">
              {odd && <Badge tone="warning" {...ODD_BADGES[odd]} />}
              <Amount variant={line.isTotal ? 'strong' : 'body'} amount={amount} currency={currency} />
            </View>
          </ValueRow>
        ))}
      </Card>
    </>
  );
}
