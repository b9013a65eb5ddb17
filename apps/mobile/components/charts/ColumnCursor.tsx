import type { Money } from '@insights/domain/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColours } from '@/hooks/useColours';
import type { Frame } from './frame';

const DOT_SIZE = 12;

interface ColumnCursorProps {
  frame: Frame;
  column: number;
  points: readonly { amount: Money; colour: string }[];
}

/** Plain views over the drawing, so that moving it redraws no line. */
export function ColumnCursor({ frame, column, points }: ColumnCursorProps): ReactNode {
  const { ink, card } = useColours();
  return (
    <View
      testID="cursor"
      style={[
        styles.rule,
        { height: frame.plot.bottom, backgroundColor: ink, transform: [{ translateX: frame.x(column) }] },
      ]}
    >
      {points.map(({ amount, colour }, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            { backgroundColor: colour, borderColor: card, transform: [{ translateY: frame.y(amount) }] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { position: 'absolute', top: 0, left: -0.5, width: 1 },
  dot: {
    position: 'absolute',
    top: -DOT_SIZE / 2,
    left: 0.5 - DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
  },
});
