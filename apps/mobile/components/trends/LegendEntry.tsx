import { formatMoney } from '@insights/domain/money-format';
import { totalOf, type DailyAmounts } from '@insights/domain/trend-period';
import { shareLabel } from '@insights/domain/trend-wording';
import { memo, use, type ReactNode } from 'react';
import { BarKey, StrokeKey } from '@/components/charts/StrokeKey';
import type { Stroke } from '@/components/charts/strokes';
import { TABULAR_FIGURES } from '@/components/ui/Amount';
import { classes } from '@/components/ui/classes';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { LineKey } from '@/store/trend-choices';
import { LegendContext } from './legend-context';

function useFigures(line: LineKey): { amount: number | null; whole: number | null; currency: string } {
  const figures = use(LegendContext);
  if (!figures) throw new Error('A legend entry needs a chart around it');
  const { drawing, day, currency } = figures;
  const amountIn = (amounts: DailyAmounts): number | null => (day === null ? totalOf(amounts) : (amounts[day] ?? null));
  const whole = amountIn(drawing.period.total.values);
  const category = drawing.categories.find(({ key }) => key === line);
  return category ? { amount: amountIn(category.values), whole, currency } : { amount: whole, whole: null, currency };
}

/** This and the share are bare words, so that new figures redraw nothing around them. */
function LineAmount({ line }: { line: LineKey }): string {
  const { amount, currency } = useFigures(line);
  return amount === null ? '–' : formatMoney(amount, currency);
}

/** A day without a share leaves a no-break space, which keeps a line of its own at its height. */
function LineShare({ line, before = '' }: { line: LineKey; before?: string }): string {
  const { amount, whole } = useFigures(line);
  return before + ((amount !== null && whole !== null && shareLabel(amount, whole)) || '\u00a0');
}

export type EntryShape = 'half' | 'halfWithShareBelow' | 'wide';

interface LegendEntryProps extends Partial<Stroke> {
  line: LineKey;
  label: string;
  bars?: boolean;
  struck?: boolean;
  shape: EntryShape;
  /** Missing where the line cannot be hidden. */
  onToggle?: (key: LineKey) => void;
}

/** A line's key, name and figures. Its props are plain values, which a change of range leaves as they are. */
export const LegendEntry = memo(function LegendEntry(props: LegendEntryProps): ReactNode {
  const { line, label, bars, struck = false, shape, onToggle, colour, width = 0, marker } = props;
  const cell = {
    testID: `legend ${label}`,
    className: classes('flex-row gap-1 py-1.5', shape === 'wide' ? 'w-full' : 'w-1/2'),
  };
  const content = (
    <>
      <View className={classes('h-4 w-4 justify-center', struck && 'opacity-30')}>
        {colour !== undefined && (bars ? <BarKey colour={colour} /> : <StrokeKey {...{ colour, width, marker }} />)}
      </View>
      <View className="flex-1">
        <Text variant="caption" className={classes('pr-2', struck && 'line-through')}>
          {label}
        </Text>
        <Text variant="caption" numberOfLines={1} style={TABULAR_FIGURES}>
          <Text variant="caption" className="font-semibold text-ink">
            <LineAmount line={line} />
          </Text>
          {shape !== 'halfWithShareBelow' && <LineShare line={line} before=" " />}
        </Text>
        {shape === 'halfWithShareBelow' && (
          <Text variant="caption" style={TABULAR_FIGURES}>
            <LineShare line={line} />
          </Text>
        )}
      </View>
    </>
  );
  if (!onToggle) return <View {...cell}>{content}</View>;
  return (
    <Touchable {...cell} label={label} role="checkbox" aria-checked={!struck} onPress={() => onToggle(line)}>
      {content}
    </Touchable>
  );
});
