import { labelledColumns } from '@insights/domain/chart-axis';
import { abbreviateMoney } from '@insights/domain/money-format';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import Svg, { Text } from 'react-native-svg';
import { VictoryAxis } from 'victory-native/lib/components/victory-axis';
import { useColours } from '@/hooks/useColours';
import { AXIS_GAP, AXIS_LETTER_WIDTH, AXIS_TEXT_SIZE, type Frame } from './frame';

const FONT_FAMILY = Platform.select({ web: '-apple-system, BlinkMacSystemFont, Segoe UI, Roboto, Arial, sans-serif' });
const UNDRAWN = { stroke: 'none' };

interface TickLabelProps {
  frame: Frame;
  side: 'left' | 'bottom';
  // Victory supplies these.
  x?: number;
  y?: number;
  text?: string;
}

/** In place of Victory's own label, which measures each text and lets the outer ones run off the edge. */
function TickLabel({ frame, side, x = 0, y = 0, text = '' }: TickLabelProps): ReactNode {
  const { muted } = useColours();
  const rightmost = frame.victory.width - (text.length * AXIS_LETTER_WIDTH) / 2;
  const place =
    side === 'left'
      ? ({ x: frame.plot.left - AXIS_GAP, y: y + AXIS_TEXT_SIZE / 3, textAnchor: 'end' } as const)
      : ({
          x: Math.min(x, rightmost),
          y: frame.plot.bottom + AXIS_GAP + AXIS_TEXT_SIZE,
          textAnchor: 'middle',
        } as const);
  return (
    <Text {...place} fill={muted} fontSize={AXIS_TEXT_SIZE} fontFamily={FONT_FAMILY}>
      {text}
    </Text>
  );
}

interface ChartFrameProps {
  frame: Frame;
  labelOf: (column: number) => string;
  /** The room that one column's label needs. */
  labelWidth: number;
  children: ReactNode;
}

/** The grid and both axes, with the lines or bars over them. */
export function ChartFrame({ frame, labelOf, labelWidth, children }: ChartFrameProps): ReactNode {
  const colours = useColours();
  const { victory, plot } = frame;
  return (
    <Svg width={victory.width} height={victory.height}>
      <VictoryAxis
        {...victory}
        dependentAxis
        crossAxis={false}
        tickValues={frame.ticks}
        tickFormat={(amount: number) => abbreviateMoney(amount, frame.currency)}
        tickLabelComponent={<TickLabel frame={frame} side="left" />}
        style={{ axis: UNDRAWN, ticks: UNDRAWN, grid: { stroke: colours.line } }}
      />
      <VictoryAxis
        {...victory}
        crossAxis={false}
        tickValues={labelledColumns(frame.columns, (plot.right - plot.left) / labelWidth)}
        tickFormat={(column: number) => labelOf(column)}
        tickLabelComponent={<TickLabel frame={frame} side="bottom" />}
        style={{ axis: { stroke: colours.fieldLine }, ticks: { stroke: colours.fieldLine, size: 4 }, grid: UNDRAWN }}
      />
      {children}
    </Svg>
  );
}
