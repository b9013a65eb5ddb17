import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View as NativeView } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { columnAt, type Frame } from './frame';

/** Whichever way the finger first goes this far decides between the cursor and the page's scrolling. */
const SIDEWAYS = 6;
const UPRIGHT = 10;
const HOLD_MS = 250;

interface TouchLayerProps {
  frame: Frame;
  onColumn: (column: number) => void;
}

/**
 * Lies over a chart and reports the column under a tap, a sideways drag or a held finger. It needs a
 * `GestureHandlerRootView` outside the page's scroll view, or on Android the page takes over a drag that drifts.
 */
export const TouchLayer = memo(function TouchLayer({ frame, onColumn }: TouchLayerProps): ReactNode {
  const gesture = useMemo(() => {
    const report = ({ x }: { x: number }): void => onColumn(columnAt(frame, x));
    const follow = (): ReturnType<typeof Gesture.Pan> =>
      Gesture.Pan().runOnJS(true).maxPointers(1).onStart(report).onUpdate(report);
    return Gesture.Race(
      follow().activeOffsetX([-SIDEWAYS, SIDEWAYS]).failOffsetY([-UPRIGHT, UPRIGHT]).withTestId('chart drag'),
      follow().activateAfterLongPress(HOLD_MS),
      Gesture.Tap().runOnJS(true).maxDistance(UPRIGHT).onStart(report).withTestId('chart tap'),
    );
  }, [frame, onColumn]);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <NativeView collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});
