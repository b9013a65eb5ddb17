const FIGURE_SIZE = 24;
/** The room for a bold digit, as a share of the font size. The system typeface can be as wide as DejaVu Sans. */
const DIGIT_WIDTH = 0.72;

/** A long figure gets smaller type, never fewer digits. */
export function fittingSize(figure: string, room: number, fontScale: number): number {
  const digitWidths = figure.length - (figure.match(/[,.]/g)?.length ?? 0) / 2;
  return Math.floor(Math.min(FIGURE_SIZE * fontScale, room / (digitWidths * DIGIT_WIDTH)));
}
