import { changeLabel } from '@insights/domain/change-label';
import { deltaOf, type Kpi } from '@insights/domain/kpis';
import { formatMoney } from '@insights/domain/money-format';
import { counted } from '@insights/domain/wording';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { TABULAR_FIGURES } from '@/components/ui/Amount';
import { classes } from '@/components/ui/classes';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { FILLS, type Tone } from '@/components/ui/tones';
import { fittingSize } from '@/lib/fitting-size';

const ARROWS = { up: 'arrow-upward', down: 'arrow-downward', level: 'remove' } as const;

function describeDelta(kpi: Kpi, currency: string): { text: string; icon?: IconName } {
  const delta = deltaOf(kpi);
  if (delta.kind === 'nothingToCompare') return { text: 'No data to compare' };
  if (delta.kind === 'change') return { text: changeLabel(delta, currency), icon: ARROWS[delta.direction] };
  const lastYear = `${formatMoney(delta.previous, currency)} in ${counted(delta.previousClosedDays, 'day')}`;
  return { text: `Last year ${lastYear}; this year ${counted(delta.closedDays, 'day')}` };
}

const PADDING = 16;
const SMALLEST_FIGURE_SIZE = 14;

export interface KpiTileProps {
  label: string;
  icon: IconName;
  tone: Tone;
  kpi: Kpi;
  currency: string;
  hidden: boolean;
  wide?: boolean;
}

export function KpiTile({ label, icon, tone, kpi, currency, hidden, wide = false }: KpiTileProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const figure = hidden ? '••••' : formatMoney(kpi.value, currency);
  const delta = hidden ? { text: 'Hidden' } : describeDelta(kpi, currency);
  const sizeAcross = (tiles: number): number =>
    fittingSize(figure, (width - PADDING * 3) / tiles - PADDING * 2, fontScale);
  const fullWidth = wide || sizeAcross(2) < SMALLEST_FIGURE_SIZE * fontScale;
  return (
    <View
      accessible
      testID={`kpi ${label}`}
      className={classes('grow gap-0.5 rounded-2xl p-4 pt-3', fullWidth ? 'basis-full' : 'basis-[40%]', FILLS[tone])}
    >
      <View className="min-h-10 flex-row items-center gap-2">
        <Text variant="label" className="flex-1 text-on-fill">
          {label}
        </Text>
        <View className="h-8 w-8 items-center justify-center rounded-xl bg-on-fill-tint">
          <Icon name={icon} size={18} colour="onFill" />
        </View>
      </View>
      <Text
        variant="figure"
        allowFontScaling={false}
        className="text-on-fill"
        style={[TABULAR_FIGURES, { fontSize: sizeAcross(fullWidth ? 1 : 2), lineHeight: 32 * fontScale }]}
      >
        {figure}
      </Text>
      <View className="flex-row items-center gap-1">
        {delta.icon && <Icon name={delta.icon} size={14} colour="onFill" />}
        <Text variant="caption" className="flex-1 font-medium text-on-fill">
          {delta.text}
        </Text>
      </View>
    </View>
  );
}
