import { stack } from '@insights/domain/trend-lines';
import type { DailyAmounts } from '@insights/domain/trend-period';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { useColours } from '@/hooks/useColours';
import { barsPath, stubsPath } from './bar-path';
import type { Frame } from './frame';
import type { Stroke } from './strokes';

/** Under this width, an edge would eat too much of the bar. */
const EDGED_COLUMN = 6;

interface StackedBarsProps {
  frame: Frame;
  /** From the bottom up. */
  layers: readonly { label: string; values: DailyAmounts; stroke: Stroke }[];
}

export function StackedBars({ frame, layers }: StackedBarsProps): ReactNode {
  const { card, muted } = useColours();
  const segments = stack(layers.map(({ values }) => values));
  return (
    <>
      <Path d={stubsPath(frame, layers[0]?.values ?? [])} fill={muted} />
      {layers.map(({ label, stroke }, layer) => (
        <Path
          key={label}
          testID={`bars ${label}`}
          d={barsPath(frame, segments[layer] ?? [])}
          fill={stroke.colour}
          stroke={card}
          strokeWidth={frame.columnWidth < EDGED_COLUMN ? 0 : 0.75}
        />
      ))}
    </>
  );
}
