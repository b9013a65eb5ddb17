import { changeLabel } from '@insights/domain/change-label';
import { deltaOf, type Kpi } from '@insights/domain/kpis';
import { formatMoney } from '@insights/domain/money-format';
import { counted } from '@insights/domain/wording';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { TABULAR_FIGURES } from '@/components/ui/Amount';
import { classes } from '@/components/ui/classes';
import { Icon, type IconName } from '@/components/ui/Icon';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import { FILLS, type Tone } from '@/components/ui/tones';
import { fittingSize } from '@/lib/fitting-size';

const ARROWS = { up: 'arrow-upward', down: 'arrow-downward', level: 'remove' } as const;

interface DeltaWords {
  text: string;
  direction?: keyof typeof ARROWS;
  days?: string;
}

function describeDelta(kpi: Kpi, currency: string): DeltaWords {
  const delta = deltaOf(kpi);
  if (delta.kind === 'nothingToCompare') return { text: 'No data to compare' };
  if (delta.kind === 'change') {
    // One open day can turn a rise into a fall, so unequal counts are named beside the change.
    const days =
      kpi.closedDays === kpi.previousClosedDays
        ? undefined
        : `${counted(kpi.closedDays, 'day')} against ${kpi.previousClosedDays}`;
    return { text: changeLabel(delta, currency), direction: delta.direction, days };
  }
  const lastYear = `${formatMoney(delta.previous, currency)} in ${counted(delta.previousClosedDays, 'day')}`;
  return { text: `Last year ${lastYear}; this year ${counted(delta.closedDays, 'day')}` };
}

/** A fall stands out as a white pill, since on a solid tile red and green text cannot be read. */
function DeltaLine({ text, direction, days }: DeltaWords): ReactNode {
  const fell = direction === 'down';
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <View
        className={classes(
          'max-w-full flex-row items-center gap-1 py-0.5',
          fell && 'rounded-full bg-on-fill pl-1 pr-2',
        )}
      >
        {direction && <Icon name={ARROWS[direction]} size={14} colour={fell ? 'bad' : 'onFill'} />}
        <Text variant="caption" className={classes('shrink font-medium', fell ? 'text-bad' : 'text-on-fill')}>
          {text}
        </Text>
      </View>
      {days !== undefined && (
        <Text variant="caption" className="text-on-fill">
          {days}
        </Text>
      )}
    </View>
  );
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
      <View className="min-h-10 flex-row items-center gap-1">
        <Text variant="label" className="flex-1 text-on-fill">
          {label}
        </Text>
        <View className="-mr-1 h-7 w-7 items-center justify-center rounded-lg bg-on-fill-tint">
          <Icon name={icon} size={18} colour="onFill" />
        </View>
      </View>
      <Text
        variant="figure"
        allowFontScaling={false}
        className="text-on-fill"
        style={{ ...TABULAR_FIGURES, fontSize: sizeAcross(fullWidth ? 1 : 2), lineHeight: 32 * fontScale }}
      >
        {figure}
      </Text>
      <DeltaLine {...delta} />
    </View>
  );
}
