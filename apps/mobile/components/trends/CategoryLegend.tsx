import { formatMoney } from '@insights/domain/money-format';
import { totalOf, type DailyAmounts } from '@insights/domain/trend-period';
import { shareLabel } from '@insights/domain/trend-wording';
import { memo, use, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { BarKey, KEY_WIDTH, StrokeKey } from '@/components/charts/StrokeKey';
import { useChartWidth } from '@/components/charts/useChartWidth';
import { TABULAR_FIGURES } from '@/components/ui/Amount';
import { classes } from '@/components/ui/classes';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { LineKey } from '@/store/trend-choices';
import { CursorContext } from './cursor-context';
import type { Drawing } from './drawing';

const LETTER_WIDTH = 6.3;
const SHARE = ' 99%';

/** As many as hold the longest figure on one line. It goes by the period's, so that no day changes it. */
function useColumns({ period, categories }: Drawing, currency: string): number {
  const { fontScale } = useWindowDimensions();
  const width = useChartWidth();
  if (period.categories.length === 1) return 1;
  const largest = Math.max(...categories.map(({ values }) => totalOf(values)), 0);
  const withHundredths = period.total.values.some((amount) => amount !== null && amount % 100 !== 0);
  const longest = formatMoney(largest - (largest % 100) + Number(withHundredths), currency) + SHARE;
  return width / 2 >= KEY_WIDTH + longest.length * LETTER_WIDTH * fontScale ? 2 : 1;
}

interface FigureProps {
  values: DailyAmounts;
  /** What it is a share of. */
  whole?: DailyAmounts;
  currency: string;
}

function amountOn(day: number | null, amounts: DailyAmounts): number | null {
  return day === null ? totalOf(amounts) : (amounts[day] ?? null);
}

/** This and the share are bare words, so that a move of the cursor redraws nothing around them. */
function CursorAmount({ values, currency }: FigureProps): string {
  const amount = amountOn(use(CursorContext), values);
  return amount === null ? '–' : formatMoney(amount, currency);
}

function CursorShare({ values, whole }: FigureProps): string | null {
  const day = use(CursorContext);
  const amount = amountOn(day, values);
  return amount !== null && whole ? ` ${shareLabel(amount, amountOn(day, whole) ?? 0)}` : null;
}

function Figure(figure: FigureProps): ReactNode {
  return (
    <Text variant="caption" numberOfLines={1} style={TABULAR_FIGURES}>
      <Text variant="caption" className="font-semibold text-ink">
        <CursorAmount {...figure} />
      </Text>
      <CursorShare {...figure} />
    </Text>
  );
}

interface EntryProps extends FigureProps {
  label: string;
  symbol?: ReactNode;
  struck?: boolean;
}

function Entry({ label, symbol, struck = false, ...figure }: EntryProps): ReactNode {
  return (
    <View testID={`legend ${label}`} className="flex-row gap-1 py-1.5">
      <View className={classes('h-4 w-4 justify-center', struck && 'opacity-30')}>{symbol}</View>
      <View className="flex-1">
        <Text variant="caption" className={classes('pr-1', struck && 'line-through')}>
          {label}
        </Text>
        <Figure {...figure} />
      </View>
    </View>
  );
}

interface CategoryLegendProps {
  drawing: Drawing;
  bars: boolean;
  hiddenLines: readonly LineKey[];
  currency: string;
  onToggle: (key: LineKey) => void;
}

/** The legend is also the readout of each category: the period's amount and share, or the cursor's day's. */
export const CategoryLegend = memo(function CategoryLegend(props: CategoryLegendProps): ReactNode {
  const { drawing, bars, hiddenLines, currency, onToggle } = props;
  const whole = drawing.period.total.values;
  const cell = useColumns(drawing, currency) === 2 ? 'w-1/2' : 'w-full';
  return (
    <View className="flex-row flex-wrap">
      {drawing.categories.map(({ key, label, values, stroke }) => {
        const symbol = bars ? <BarKey colour={stroke.colour} /> : <StrokeKey {...stroke} />;
        const entry = { label, symbol, values, whole, currency };
        const shown = !hiddenLines.includes(key);
        return drawing.total ? (
          <Touchable
            key={key}
            label={label}
            role="checkbox"
            aria-checked={shown}
            className={cell}
            onPress={() => onToggle(key)}
          >
            <Entry {...entry} struck={!shown} />
          </Touchable>
        ) : (
          <View key={key} className={cell}>
            <Entry {...entry} />
          </View>
        );
      })}
      {drawing.isolated && (
        <View className={cell}>
          <Entry label="Total sales" values={whole} currency={currency} />
        </View>
      )}
    </View>
  );
});
