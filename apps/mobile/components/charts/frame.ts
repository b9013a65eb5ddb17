import { amountTicks } from '@insights/domain/chart-axis';
import type { Money } from '@insights/domain/money';
import { abbreviateMoney } from '@insights/domain/money-format';

export const CHART_HEIGHT = 220;
export const AXIS_TEXT_SIZE = 11;
export const AXIS_LETTER_WIDTH = 6.5;
export const AXIS_GAP = 6;
const SCALE_FOR_ZEROS: Money = 100_000;

/** A chart's geometry: equal columns across, and amounts up from zero. */
export interface Frame {
  width: number;
  columns: number;
  columnWidth: number;
  ticks: Money[];
  currency: string;
  plot: { left: number; right: number; top: number; bottom: number };
  x: (column: number) => number;
  y: (amount: Money) => number;
  /** Spread on a Victory chart, so that it draws to this scale inside the frame's `Svg`. */
  victory: {
    standalone: false;
    width: number;
    height: number;
    padding: { left: number; right: number; top: number; bottom: number };
    domain: { x: [number, number]; y: [number, number] };
  };
}

/** Finer than a screen can show. Longer numbers only make a path slower to write and to read. */
const toTenth = (points: number): number => Math.round(points * 10) / 10;

export function frameOf(width: number, columns: number, highest: Money, currency: string): Frame {
  const ticks = amountTicks(highest || SCALE_FOR_ZEROS);
  const ceiling = Math.max(...ticks);
  const longestTick = Math.max(...ticks.map((tick) => abbreviateMoney(tick, currency).length));
  const padding = { left: longestTick * AXIS_LETTER_WIDTH + AXIS_GAP * 1.5, right: 4, top: 10, bottom: 24 };
  const plot = { ...padding, right: width - padding.right, bottom: CHART_HEIGHT - padding.bottom };
  const columnWidth = (plot.right - plot.left) / columns;
  return {
    width,
    columns,
    columnWidth,
    ticks,
    currency,
    plot,
    x: (column) => toTenth(plot.left + (column + 0.5) * columnWidth),
    y: (amount) => toTenth(plot.bottom - (amount / ceiling) * (plot.bottom - plot.top)),
    victory: {
      standalone: false,
      width,
      height: CHART_HEIGHT,
      padding,
      domain: { x: [-0.5, columns - 0.5], y: [0, ceiling] },
    },
  };
}

/** The nearest column, also from beyond either edge. */
export function columnAt({ plot, columnWidth, columns }: Frame, x: number): number {
  return Math.min(columns - 1, Math.max(0, Math.floor((x - plot.left) / columnWidth)));
}

export function highestOf(series: readonly (readonly (Money | null)[])[]): Money {
  return Math.max(0, ...series.flat().map((amount) => amount ?? 0));
}
