import type { Day } from '@insights/domain/calendar';
import { dayLabel } from '@insights/domain/date-labels';
import { formatMoney } from '@insights/domain/money-format';
import { lineOf } from '@insights/domain/trend-lines';
import { rankCategories, type CategorySales, type DailyAmounts, type TrendPeriod } from '@insights/domain/trend-period';
import { gapLabel } from '@insights/domain/trend-wording';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, FlatList, Platform, useWindowDimensions } from 'react-native';
import { TABULAR_FIGURES } from '@/components/ui/Amount';
import { Card } from '@/components/ui/Card';
import { classes } from '@/components/ui/classes';
import { Icon } from '@/components/ui/Icon';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useColours } from '@/hooks/useColours';
import type { Palette } from '@/constants/tokens';
import { drawingOf } from './drawing';

/** The page's gutters and the card's borders. */
const AROUND_THE_TABLE = 2 * (16 + 1);
const DATE_WIDTH = 116;
const DIGIT_WIDTH = 8.5;
const CELL_PADDING = 24;
/** Headings wrap, but get room for about this many letters a line. */
const HEADING_LETTERS = 15;

interface Column {
  label: string;
  figures: string[];
  width: number;
}

/** Every category has a column here, also those that the chart gathers into "Other". */
function seriesOf(
  period: TrendPeriod,
  only: CategorySales | undefined,
  colours: Palette,
): { label: string; values: DailyAmounts }[] {
  const { subject, sales, compared, average } = drawingOf(period, only, colours);
  const categories = only || period.categories.length < 2 ? [] : rankCategories(period.categories).map(lineOf);
  return [{ label: subject, values: sales.values }, ...categories, compared, average];
}

function columnOf(label: string, values: DailyAmounts, currency: string, fontScale: number): Column {
  const figures = values.map((amount) => (amount === null ? '–' : formatMoney(amount, currency)));
  const letters = Math.max(Math.min(label.length, HEADING_LETTERS), ...figures.map((figure) => figure.length));
  return { label, figures, width: letters * DIGIT_WIDTH * fontScale + CELL_PADDING };
}

interface PinnedProps {
  scrolled: Animated.Value;
  width: number;
  children: ReactNode;
}

/** Stays at the left edge while the figures scroll under it. */
function Pinned({ scrolled, width, children }: PinnedProps): ReactNode {
  return (
    <Animated.View style={{ width, zIndex: 1, transform: [{ translateX: scrolled }] }}>
      <View className="grow justify-center border-r border-line bg-card py-1.5 pl-3">{children}</View>
    </Animated.View>
  );
}

interface TrendTableProps {
  period: TrendPeriod;
  only: CategorySales | undefined;
  currency: string;
}

/** The chart's numbers, latest day first. A row opens its record. */
export function TrendTable({ period, only, currency }: TrendTableProps): ReactNode {
  const navigation = useNavigation();
  const colours = useColours();
  const { width: screenWidth, fontScale } = useWindowDimensions();
  const [scrolled] = useState(() => new Animated.Value(0));
  const columns = useMemo(
    () => seriesOf(period, only, colours).map(({ label, values }) => columnOf(label, values, currency, fontScale)),
    [period, only, colours, currency, fontScale],
  );
  const pinned = { scrolled, width: DATE_WIDTH * fontScale };
  const overflows = columns.reduce((total, { width }) => total + width, pinned.width) > screenWidth - AROUND_THE_TABLE;

  const renderDay = ({ item: day }: { item: number }): ReactElement => {
    const date = period.dates[day] as Day;
    const gap = period.total.values[day] === null ? gapLabel(period, day) : null;
    const spoken = gap ?? columns.map(({ label, figures }) => `${label} ${figures[day]}`).join(', ');
    return (
      <Touchable
        label={`${dayLabel(date, 'long')}: ${spoken}`}
        className="min-h-11 flex-row border-b border-line"
        onPress={() => navigation.navigate('Record', { date })}
      >
        <Pinned {...pinned}>
          <Text variant="label">{dayLabel(date, 'weekday')}</Text>
          {gap !== null && <Text variant="caption">{gap}</Text>}
        </Pinned>
        {columns.map(({ figures, width }, column) => (
          <Text
            key={column}
            variant="label"
            className={classes('grow self-center px-3 text-right', column === 0 ? 'font-semibold' : 'font-normal')}
            style={{ ...TABULAR_FIGURES, width }}
          >
            {figures[day]}
          </Text>
        ))}
      </Touchable>
    );
  };

  return (
    <Card className="flex-1 overflow-hidden p-0">
      <Animated.ScrollView
        horizontal
        bounces={false}
        scrollEventThrottle={16}
        contentContainerStyle={{ flexGrow: 1 }}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrolled } } }], {
          useNativeDriver: Platform.OS !== 'web',
        })}
      >
        <View className="grow">
          <View aria-hidden className="min-h-11 flex-row border-b border-field-line">
            <Pinned {...pinned}>
              <Text variant="caption" className="font-semibold">
                Day
              </Text>
            </Pinned>
            {columns.map(({ label, width }, column) => (
              <Text
                key={column}
                variant="caption"
                className="grow self-center px-3 py-1.5 text-right font-semibold"
                style={{ width }}
              >
                {label}
              </Text>
            ))}
          </View>
          <FlatList
            data={period.dates.map((_, day) => day).reverse()}
            keyExtractor={String}
            renderItem={renderDay}
            initialNumToRender={14}
            windowSize={5}
          />
        </View>
      </Animated.ScrollView>
      {overflows && (
        <View aria-hidden className="flex-row items-center justify-end gap-1 border-t border-line px-3 py-1.5">
          <Text variant="caption">Swipe for more columns</Text>
          <Icon name="east" size={14} />
        </View>
      )}
    </Card>
  );
}
