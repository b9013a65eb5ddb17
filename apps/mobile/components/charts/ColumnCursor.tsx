import type { Money } from '@insights/domain/money';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { View } from '@/components/ui/primitives';
import { useColours } from '@/hooks/useColours';
import type { Frame } from './frame';
import { markerPaint, type Stroke } from './strokes';

const DOT_SIZE = 12;
const RULE: ViewStyle = { position: 'absolute', top: 0, left: -0.5, width: 1 };
const DOT: ViewStyle = {
  position: 'absolute',
  top: -DOT_SIZE / 2,
  left: 0.5 - DOT_SIZE / 2,
  width: DOT_SIZE,
  height: DOT_SIZE,
  borderRadius: DOT_SIZE / 2,
  borderWidth: 2,
};

export interface CursorPoint {
  amount: Money;
  stroke: Stroke;
}

interface ColumnCursorProps {
  frame: Frame;
  column: number;
  points: readonly CursorPoint[];
}

/** Plain views over the drawing, so that moving it redraws no line. */
export function ColumnCursor({ frame, column, points }: ColumnCursorProps): ReactNode {
  const { ink, card } = useColours();
  const place = `translateX(${frame.x(column)}px)`;
  return (
    <View testID="cursor" style={{ height: frame.plot.bottom, backgroundColor: ink, transform: place, ...RULE }}>
      {points.map(({ amount, stroke }, index) => {
        const { fill: backgroundColor, stroke: borderColor } = markerPaint(stroke, card);
        const transform = `translateY(${frame.y(amount)}px)`;
        return <View key={index} style={{ backgroundColor, borderColor, transform, ...DOT }} />;
      })}
    </View>
  );
}
