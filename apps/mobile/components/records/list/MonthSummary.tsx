import { TOTAL_LABELS } from '@insights/domain/figures';
import type { DailyRecord } from '@insights/domain/schemas/records';
import { counted } from '@insights/domain/wording';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Amount } from '@/components/ui/Amount';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import { closedTotals } from '@/lib/records/month-view';

const BELOW_SALES = ['netRevenue', 'ebitda', 'profitBeforeTax'] as const;

interface MonthSummaryProps {
  records: DailyRecord[];
  currency: string;
}

export function MonthSummary({ records, currency }: MonthSummaryProps): ReactNode {
  const navigation = useNavigation();
  const totals = closedTotals(records);
  return (
    <Card testID="month totals" className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View accessible>
          <Text variant="secondary">Sales in {counted(totals.closedDays, 'closed day')}</Text>
          <Amount variant="figure" amount={totals.grossSales} currency={currency} />
        </View>
        <Button
          look="tinted"
          size="small"
          icon="show-chart"
          label="Trends"
          onPress={() => navigation.navigate('Trends')}
        />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2 border-t border-line pt-3">
        {BELOW_SALES.map((total) => (
          <View key={total} accessible>
            <Text variant="caption">{TOTAL_LABELS[total]}</Text>
            <Amount variant="label" className="font-semibold" amount={totals[total]} currency={currency} />
          </View>
        ))}
      </View>
    </Card>
  );
}
