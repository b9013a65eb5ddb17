import { formatMoney } from '@insights/domain/money-format';
import { totalOf } from '@insights/domain/trend-period';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { KEY_WIDTH } from '@/components/charts/StrokeKey';
import { useChartWidth } from '@/components/charts/useChartWidth';
import { View } from '@/components/ui/primitives';
import type { LineKey } from '@/store/trend-choices';
import type { Drawing } from './drawing';
import { LegendEntry, type EntryShape } from './LegendEntry';

const LETTER_WIDTH = 6.3;
const SHARE = ' 99%';

/** Two abreast while the longest figure fits. It goes by the period's figures, so that no day changes the height. */
function useEntryShape({ period, categories }: Drawing, currency: string): EntryShape {
  const { fontScale } = useWindowDimensions();
  const width = useChartWidth();
  if (period.categories.length === 1) return 'wide';
  const largest = Math.max(...categories.map(({ values }) => totalOf(values)), 0);
  const withHundredths = categories.some(({ values }) => values.some((amount) => amount && amount % 100));
  const longest = formatMoney(largest - (largest % 100) + Number(withHundredths), currency);
  const fits = (text: string): boolean => width / 2 >= KEY_WIDTH + text.length * LETTER_WIDTH * fontScale;
  if (fits(longest + SHARE)) return 'half';
  return fits(longest) ? 'halfWithShareBelow' : 'wide';
}

interface CategoryLegendProps {
  drawing: Drawing;
  bars: boolean;
  hiddenLines: readonly LineKey[];
  currency: string;
  onToggle: (key: LineKey) => void;
}

/** The legend is also the readout of each category: the period's amount and share, or the cursor's day's. */
export function CategoryLegend({ drawing, bars, hiddenLines, currency, onToggle }: CategoryLegendProps): ReactNode {
  const shape = useEntryShape(drawing, currency);
  return (
    <View className="flex-row flex-wrap">
      {drawing.categories.map(({ key, label, stroke }) => (
        <LegendEntry
          key={key}
          line={key}
          {...{ label, bars, shape }}
          {...stroke}
          {...(drawing.total && { struck: hiddenLines.includes(key), onToggle })}
        />
      ))}
      {drawing.isolated && <LegendEntry line="total" label="Total sales" shape={shape} />}
    </View>
  );
}
