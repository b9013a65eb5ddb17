import type { Segment } from '@insights/domain/trend-lines';
import type { Frame } from './frame';

type Scale = Pick<Frame, 'x' | 'y' | 'columnWidth'>;

const BAR_SHARE = 0.72;
const WIDEST_BAR = 36;
const STUB_HEIGHT = 2;

function bar({ x, columnWidth }: Scale, column: number, top: number, bottom: number): string {
  const width = Math.min(WIDEST_BAR, columnWidth * BAR_SHARE);
  return `M${x(column) - width / 2} ${top}h${width}V${bottom}h${-width}z`;
}

/** A whole layer as one path, since six layers of 90 separate bars are too slow to redraw. */
export function barsPath(scale: Scale, segments: readonly (Segment | null)[]): string {
  return segments
    .map((segment, column) =>
      segment && segment[1] > segment[0] ? bar(scale, column, scale.y(segment[1]), scale.y(segment[0])) : '',
    )
    .join('');
}

/** A sliver on the axis under every closed day, so that a day of zero differs from a gap. */
export function stubsPath(scale: Scale, amounts: readonly (number | null)[]): string {
  const floor = scale.y(0);
  return amounts
    .map((amount, column) => (amount === null ? '' : bar(scale, column, floor - STUB_HEIGHT, floor)))
    .join('');
}
