import { useWindowDimensions } from 'react-native';

/** On each side: the page's gutter, and a card's border and padding. */
const CARD_INSET = 16 + 1 + 16;

/** The room inside a card. It is worked out, not measured, so that a chart is drawn in its first frame. */
export function useChartWidth(): number {
  return useWindowDimensions().width - 2 * CARD_INSET;
}
