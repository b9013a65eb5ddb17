const FIGURE_SIZE = 24;
/** A bold tabular digit's width, as a share of the font size. */
const DIGIT_WIDTH = 0.6;

/** A long figure gets smaller type, never fewer digits. */
export function fittingSize(figure: string, room: number, fontScale: number): number {
  const digitWidths = figure.length - (figure.match(/[,.]/g)?.length ?? 0) / 2;
  return Math.floor(Math.min(FIGURE_SIZE * fontScale, room / (digitWidths * DIGIT_WIDTH)));
}
