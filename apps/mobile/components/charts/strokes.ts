import { SERIES_COLOURS } from '@/constants/tokens';

/** One for each category that a company can have at once. Each is as far as it can be from those before it. */
const CATEGORY_COLOURS = [
  ...SERIES_COLOURS,
  ...['#686c00', '#d868d8', '#4094fc', '#94489c', '#2c5cd8', '#9c504c', '#c0748c'],
  ...['#78a000', '#fc5868', '#947cc8', '#008800', '#24a0c0', '#cc2828', '#007860'],
];

export function categoryColour(slot: number): string {
  return CATEGORY_COLOURS[slot % CATEGORY_COLOURS.length] ?? SERIES_COLOURS[0];
}

/** Outlines drawn from a shape's centre. */
const MARKER_OUTLINES = {
  circle: 'm-3.5 0a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0 -7 0z',
  square: 'm-3.2 -3.2h6.4v6.4h-6.4z',
  triangle: 'm0 -4.6l4.4 7.6h-8.8z',
  diamond: 'm0 -4.6l4.6 4.6l-4.6 4.6l-4.6 -4.6z',
  wedge: 'm0 4.6l4.4 -7.6h-8.8z',
  cross: 'm-1.5 -4.5h3v3h3v3h-3v3h-3v-3h-3v-3h3z',
};

export type Marker = keyof typeof MARKER_OUTLINES;

export const MARKERS = Object.keys(MARKER_OUTLINES) as Marker[];

export function markerPath(marker: Marker, x: number, y: number): string {
  return `M${x} ${y}${MARKER_OUTLINES[marker]}`;
}

/** How one series is drawn, on the chart and in its legend. */
export interface Stroke {
  colour: string;
  width: number;
  dashes?: string;
  opacity?: number;
  /** Repeated along the line, so that colour is not all that tells it from the others. */
  marker?: Marker;
}

/** A dashed line's points are hollow, which tells them from those of a solid line of the same colour. */
export function markerPaint({ colour, dashes }: Stroke, ground: string): { fill: string; stroke: string } {
  return dashes ? { fill: ground, stroke: colour } : { fill: colour, stroke: ground };
}
