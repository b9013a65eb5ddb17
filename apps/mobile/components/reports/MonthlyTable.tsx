import type { Month } from '@insights/domain/calendar';
import { monthLabel } from '@insights/domain/date-labels';
import type { Money } from '@insights/domain/money';
import { formatMoney } from '@insights/domain/money-format';
import { closedAmounts, totalOf } from '@insights/domain/trend-period';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useChartWidth } from '@/components/charts/useChartWidth';
import { TABULAR_FIGURES } from '@/components/ui/Amount';
import { Card } from '@/components/ui/Card';
import { classes } from '@/components/ui/classes';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import type { YearSeries } from './year-series';

const MONTH_WIDTH = 44;
const DIGIT_WIDTH = 8;

interface Cell {
  year: YearSeries;
  text: string;
  spoken: string;
}

interface RowProps {
  label: string;
  cells: Cell[];
  /** One year under the other, where their figures are too long to stand side by side. */
  stacked: boolean;
  strong?: boolean;
}

function Row({ label, cells, stacked, strong = false }: RowProps): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={[label, ...cells.map(({ spoken }) => spoken)].join(', ')}
      testID={`row ${label}`}
      className="min-h-11 flex-row items-center border-t border-line py-2"
    >
      <Text variant={strong ? 'label' : 'secondary'} className="min-w-11">
        {label}
      </Text>
      <Cells cells={cells} stacked={stacked} strong={strong} />
    </View>
  );
}

function Cells({ cells, stacked, strong }: Omit<RowProps, 'label'>): ReactNode {
  return (
    <View className={classes('flex-1', stacked ? 'flex-col' : 'flex-row')}>
      {cells.map(({ year, text }) => (
        <Text
          key={year.label}
          variant={year.isPrevious ? 'secondary' : 'label'}
          className={classes('text-right', !stacked && 'flex-1', strong && 'font-semibold')}
          style={TABULAR_FIGURES}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

interface MonthlyTableProps {
  months: readonly Month[];
  series: readonly YearSeries[];
  currency: string;
}

/** A month with no closed record shows a dash, never 0. */
export function MonthlyTable({ months, series, currency }: MonthlyTableProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const cellsOf = (amountIn: (year: YearSeries) => Money | null): Cell[] =>
    series.map((year) => {
      const amount = amountIn(year);
      const figure = amount === null ? null : formatMoney(amount, currency);
      return { year, text: figure ?? '–', spoken: `${year.label} ${figure ?? 'no closed day'}` };
    });
  const rows = months.map((month, index) => ({
    label: monthLabel(month, 'short'),
    cells: cellsOf(({ values }) => values[index] ?? null),
  }));
  const totals = cellsOf(({ values }) => (closedAmounts(values).length > 0 ? totalOf(values) : null));
  const longest = Math.max(...[...totals, ...rows.flatMap(({ cells }) => cells)].map(({ text }) => text.length));
  const stacked = (MONTH_WIDTH + series.length * longest * DIGIT_WIDTH) * fontScale > useChartWidth();
  return (
    <Card className="py-1">
      <View aria-hidden className="min-h-11 flex-row items-center py-2">
        <Text variant="label" className="min-w-11">
          Month
        </Text>
        <Cells strong stacked={stacked} cells={series.map((year) => ({ year, text: year.label, spoken: '' }))} />
      </View>
      {rows.map((row) => (
        <Row key={row.label} {...row} stacked={stacked} />
      ))}
      <Row strong label="Total" cells={totals} stacked={stacked} />
    </Card>
  );
}
