import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { View } from '@/components/ui/primitives';
import { markerPath, type Stroke } from './strokes';

export const KEY_WIDTH = 16;
const KEY_HEIGHT = 12;

/** A short piece of a line, for its legend. */
export const StrokeKey = memo(function StrokeKey({ colour, width, dashes, opacity, marker }: Stroke): ReactNode {
  return (
    <Svg aria-hidden width={KEY_WIDTH} height={KEY_HEIGHT}>
      <Path
        d={`M0 ${KEY_HEIGHT / 2}h${KEY_WIDTH}`}
        stroke={colour}
        strokeWidth={width}
        strokeDasharray={dashes}
        strokeOpacity={opacity}
      />
      {marker && <Path d={markerPath(marker, KEY_WIDTH / 2, KEY_HEIGHT / 2)} fill={colour} />}
    </Svg>
  );
});

/** The key of a bar, in the room of a line's. */
export function BarKey({ colour, hollow = false }: { colour: string; hollow?: boolean }): ReactNode {
  return (
    <View
      className="mx-0.5 h-3 w-3 rounded-sm border"
      style={{ borderColor: colour, backgroundColor: hollow ? undefined : colour }}
    />
  );
}
