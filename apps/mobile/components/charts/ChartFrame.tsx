import { labelledColumns } from '@insights/domain/chart-axis';
import { abbreviateMoney } from '@insights/domain/money-format';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';
import { useColours } from '@/hooks/useColours';
import { AXIS_GAP, AXIS_LETTER_WIDTH, AXIS_TEXT_SIZE, CHART_HEIGHT, type Frame } from './frame';

const FONT_FAMILY = Platform.select({ web: '-apple-system, BlinkMacSystemFont, Segoe UI, Roboto, Arial, sans-serif' });
const LABEL_FONT = { fontSize: AXIS_TEXT_SIZE, fontFamily: FONT_FAMILY };
const TICK_LENGTH = 4;

function rule({ plot }: Frame, y: number): string {
  return `M${plot.left} ${y}H${plot.right}`;
}

function AmountAxis({ frame }: { frame: Frame }): ReactNode {
  const { line, muted } = useColours();
  const { ticks, plot, currency, y } = frame;
  return (
    <G {...LABEL_FONT} fill={muted} textAnchor="end">
      <Path d={ticks.map((amount) => rule(frame, y(amount))).join('')} stroke={line} fill="none" />
      {ticks.map((amount, place) => (
        <Text key={place} x={plot.left - AXIS_GAP} y={y(amount) + AXIS_TEXT_SIZE / 3}>
          {abbreviateMoney(amount, currency)}
        </Text>
      ))}
    </G>
  );
}

interface ColumnAxisProps {
  frame: Frame;
  labelOf: (column: number) => string;
  /** The room that one column's label needs. */
  labelWidth: number;
}

function ColumnAxis({ frame, labelOf, labelWidth }: ColumnAxisProps): ReactNode {
  const { fieldLine, muted } = useColours();
  const { width, plot, x } = frame;
  const columns = labelledColumns(frame.columns, (plot.right - plot.left) / labelWidth);
  const ticks = columns.map((column) => `M${x(column)} ${plot.bottom}v${TICK_LENGTH}`);
  return (
    <G {...LABEL_FONT} fill={muted} textAnchor="middle">
      <Path d={rule(frame, plot.bottom) + ticks.join('')} stroke={fieldLine} fill="none" />
      {columns.map((column, place) => {
        const label = labelOf(column);
        const rightmost = width - (label.length * AXIS_LETTER_WIDTH) / 2;
        return (
          <Text key={place} x={Math.min(x(column), rightmost)} y={plot.bottom + AXIS_GAP + AXIS_TEXT_SIZE}>
            {label}
          </Text>
        );
      })}
    </G>
  );
}

/** The grid and both axes, with the lines or bars over them. Victory's axes are too slow to redraw at each tap. */
export function ChartFrame({ children, ...axis }: ColumnAxisProps & { children: ReactNode }): ReactNode {
  return (
    <Svg width={axis.frame.width} height={CHART_HEIGHT}>
      <AmountAxis frame={axis.frame} />
      <ColumnAxis {...axis} />
      {children}
    </Svg>
  );
}
