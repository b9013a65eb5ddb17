import { isLoneDay } from '@insights/domain/trend-lines';
import type { DailyAmounts } from '@insights/domain/trend-period';
import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { Curve } from 'victory-native';
import { useColours } from '@/hooks/useColours';
import type { Frame } from './frame';
import { markerPaint, markerPath, MARKERS, type Stroke } from './strokes';

const MARKER_SPACING = 64;
/** From this width on, a column has room for a marker of its own. */
const ROOMY_COLUMN = 24;

function isMarked({ columnWidth }: Frame, { marker }: Stroke, column: number): boolean {
  if (!marker) return false;
  const every = columnWidth >= ROOMY_COLUMN ? 1 : Math.round(MARKER_SPACING / columnWidth);
  // Each shape starts at its own column, so that lines which run together do not hide each other's.
  return column % every === Math.floor((MARKERS.indexOf(marker) * every) / MARKERS.length);
}

interface SeriesLineProps {
  frame: Frame;
  label: string;
  values: DailyAmounts;
  stroke: Stroke;
}

/** Straight pieces from day to day, broken at every gap, and a dot for a day that has no neighbour. */
export function SeriesLine({ frame, label, values, stroke }: SeriesLineProps): ReactNode {
  const { card } = useColours();
  const markers = values.flatMap((amount, column) =>
    amount !== null && (isLoneDay(values, column) || isMarked(frame, stroke, column))
      ? markerPath(stroke.marker ?? 'circle', frame.x(column), frame.y(amount))
      : [],
  );
  return (
    <G testID={`line ${label}`} opacity={stroke.opacity}>
      <Curve
        data={values.map((amount, column) => ({ _x: column, _y: amount }))}
        scale={{ x: frame.x, y: frame.y }}
        style={{
          stroke: stroke.colour,
          strokeWidth: stroke.width,
          strokeDasharray: stroke.dashes,
          strokeLinejoin: 'round',
        }}
      />
      {markers.length > 0 && <Path d={markers.join('')} {...markerPaint(stroke, card)} />}
    </G>
  );
}
