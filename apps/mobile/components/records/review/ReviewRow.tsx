import { dayLabel } from '@insights/domain/date-labels';
import { totalsOf } from '@insights/domain/figures';
import { formatMoney } from '@insights/domain/money-format';
import type { DailyRecord } from '@insights/domain/schemas/records';
import { counted } from '@insights/domain/wording';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Amount } from '@/components/ui/Amount';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { classes } from '@/components/ui/classes';
import { Icon } from '@/components/ui/Icon';
import { View } from '@/components/ui/primitives';
import { Tick } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useUsual } from '@/hooks/records/useUsual';

interface ReviewRowProps {
  record: DailyRecord;
  ticked: boolean;
  /** The owner has an edit of this day on the way, which closing now would shut out. */
  pending: boolean;
  onTick: () => void;
}

export function ReviewRow({ record, ticked, pending, onTick }: ReviewRowProps): ReactNode {
  const navigation = useNavigation();
  const company = useActiveCompany();
  const { currency } = company;
  const oddLines = useUsual(company, record).filter(({ odd }) => odd).length;
  const { grossSales, profitBeforeTax } = totalsOf(record);
  const day = dayLabel(record.date, 'weekday');
  const flag = pending ? 'Your edit is pending' : oddLines > 0 && counted(oddLines, 'unusual line');
  return (
    <Card className={classes('flex-row p-0', ticked && 'border-brand-ink')}>
      <Touchable
        role="checkbox"
        label={day}
        aria-checked={ticked}
        disabled={pending}
        onPress={onTick}
        className="w-12 items-center justify-center"
      >
        <Tick value={ticked} />
      </Touchable>
      <Touchable
        label={[`Review ${day}`, formatMoney(grossSales, currency), flag].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('Record', { date: record.date })}
        className="flex-1 flex-row items-center gap-1 py-3 pr-2"
      >
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="strong">{day}</Text>
            <Amount amount={grossSales} currency={currency} className="font-bold" />
          </View>
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="caption">{record.updatedByName}</Text>
            <Text variant="caption">Profit {formatMoney(profitBeforeTax, currency)}</Text>
          </View>
          {flag && (
            <View className="flex-row">
              <Badge tone="warning" icon="warning-amber" label={flag} />
            </View>
          )}
        </View>
        <Icon name="chevron-right" />
      </Touchable>
    </Card>
  );
}
