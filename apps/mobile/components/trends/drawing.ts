import { categoryLines, lineOf, movingAverage, type CategoryLine } from '@insights/domain/trend-lines';
import {
  AVERAGE_DAYS,
  type CategorySales,
  type Comparison,
  type DailyAmounts,
  type Sales,
  type TrendPeriod,
} from '@insights/domain/trend-period';
import { categoryColour, MARKERS, type Stroke } from '@/components/charts/strokes';
import type { Palette } from '@/constants/tokens';
import type { LineKey } from '@/store/trend-choices';

export interface DrawnLine {
  key: LineKey;
  label: string;
  values: DailyAmounts;
  stroke: Stroke;
}

/** What the chart is about, all sales or one category's, and every line that it can show. */
export interface Drawing {
  period: TrendPeriod;
  subject: string;
  sales: Sales;
  isolated: boolean;
  categories: (CategoryLine & DrawnLine)[];
  /** Null where it would only repeat the one category. */
  total: DrawnLine | null;
  compared: DrawnLine;
  average: DrawnLine;
}

const COMPARED_LABELS: Record<Comparison, string> = { previous: 'Previous', lastYear: 'Last year' };

export function subjectOf(period: TrendPeriod, only: CategorySales | undefined): { subject: string; sales: Sales } {
  return only ? { subject: lineOf(only).label, sales: only } : { subject: 'Total sales', sales: period.total };
}

/** A colour belongs to its category for good. A marker goes by place, so no two lines on show share one. */
function categoryStroke({ key }: CategoryLine, place: number, alone: boolean, colours: Palette): Stroke {
  return {
    colour: key === 'other' ? colours.muted : categoryColour(key),
    width: alone ? 2.25 : 1.5,
    marker: MARKERS[place],
  };
}

export function drawingOf(period: TrendPeriod, only: CategorySales | undefined, colours: Palette): Drawing {
  const { subject, sales } = subjectOf(period, only);
  const lines = only ? [lineOf(only)] : categoryLines(period);
  const alone = lines.length === 1;
  return {
    period,
    subject,
    sales,
    isolated: only !== undefined,
    categories: lines.map((line, place) => ({ ...line, stroke: categoryStroke(line, place, alone, colours) })),
    total: alone
      ? null
      : { key: 'total', label: 'Total', values: sales.values, stroke: { colour: colours.ink, width: 2.25 } },
    compared: {
      key: 'compared',
      label: COMPARED_LABELS[period.comparison],
      values: sales.compared,
      stroke: { colour: colours.muted, width: 1.25, dashes: '4 3' },
    },
    average: {
      key: 'average',
      label: `${AVERAGE_DAYS}-day average`,
      values: movingAverage(sales),
      stroke: { colour: colours.ink, width: 5, opacity: 0.35 },
    },
  };
}

/** The lines about the whole, as against its categories. A stack's height is its own total. */
export function guidesOf({ total, compared, average }: Drawing, bars: boolean): DrawnLine[] {
  return total && !bars ? [total, compared, average] : [compared, average];
}

export interface Marks {
  /** From the bottom of the stack up. */
  bars: DrawnLine[];
  /** From the back to the front. */
  lines: DrawnLine[];
}

/** What is on show. A lone category cannot be hidden, since it is all that the chart is about. */
export function marksOf(drawing: Drawing, bars: boolean, hidden: readonly LineKey[]): Marks {
  const isShown = ({ key }: DrawnLine): boolean => !hidden.includes(key);
  const categories = drawing.total ? drawing.categories.filter(isShown) : drawing.categories;
  const guides = guidesOf(drawing, bars).filter(isShown).reverse();
  return bars ? { bars: categories, lines: guides } : { bars: [], lines: [...guides, ...[...categories].reverse()] };
}
