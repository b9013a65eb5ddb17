import { monthOf } from '@insights/domain/calendar';
import { monthLabel, rangeLabel } from '@insights/domain/date-labels';
import { TOTAL_LABELS } from '@insights/domain/figures';
import type { Kpi } from '@insights/domain/kpis';
import type { Dashboard } from '@insights/domain/schemas/reports';
import type { ReactNode } from 'react';
import { View } from '@/components/ui/primitives';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';
import { KpiTile } from './KpiTile';

function profitTone({ value }: Kpi): Tone {
  if (value === 0) return 'neutral';
  return value > 0 ? 'good' : 'bad';
}

function Period({ title, kpi, children }: { title: string; kpi: Kpi; children: ReactNode }): ReactNode {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-1">
        <Text variant="strong" role="heading">
          {title}
        </Text>
        {kpi.previous !== null && kpi.previousRange && (
          <Text variant="caption">against {rangeLabel(kpi.previousRange)}</Text>
        )}
      </View>
      <View className="flex-row flex-wrap gap-3">{children}</View>
    </View>
  );
}

interface KpiGridProps {
  dashboard: Dashboard;
  currency: string;
  hidden: boolean;
}

/** The periods are named by the reply itself, so cached figures keep their own labels. */
export function KpiGrid({ dashboard, ...shared }: KpiGridProps): ReactNode {
  const { mtdSales, ytdSales, netRevenue, ebitda, profitBeforeTax } = dashboard;
  return (
    <>
      <Period title={monthLabel(monthOf(dashboard.today))} kpi={mtdSales}>
        <KpiTile {...shared} wide label="MTD sales" icon="today" tone="brand" kpi={mtdSales} />
      </Period>
      <Period title={dashboard.financialYear} kpi={ytdSales}>
        <KpiTile {...shared} label="YTD sales" icon="point-of-sale" tone="brand" kpi={ytdSales} />
        <KpiTile
          {...shared}
          label={TOTAL_LABELS.netRevenue}
          icon="payments"
          tone={netRevenue.value < 0 ? 'bad' : 'brand'}
          kpi={netRevenue}
        />
        <KpiTile {...shared} label={TOTAL_LABELS.ebitda} icon="show-chart" tone={profitTone(ebitda)} kpi={ebitda} />
        <KpiTile
          {...shared}
          label={TOTAL_LABELS.profitBeforeTax}
          icon="savings"
          tone={profitTone(profitBeforeTax)}
          kpi={profitBeforeTax}
        />
      </Period>
    </>
  );
}

export function KpiGridSkeleton(): ReactNode {
  return (
    <>
      <Skeleton className="mt-8 h-28" />
      <View className="mt-8 flex-row gap-3">
        {['left', 'right'].map((side) => (
          <View key={side} className="flex-1">
            <Skeleton count={2} className="h-28" />
          </View>
        ))}
      </View>
    </>
  );
}
