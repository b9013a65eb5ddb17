import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View as NativeView } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** Whichever way the finger first goes this far decides between the cursor and the page's scrolling. */
const SIDEWAYS = 6;
const UPRIGHT = 10;
const HOLD_MS = 250;

/**
 * Lies over a chart and reports how far across a tap, a sideways drag or a held finger is. It needs a
 * `GestureHandlerRootView` outside the page's scroll view, or on Android the page takes over a drag that drifts.
 */
export const TouchLayer = memo(function TouchLayer({ onTouch }: { onTouch: (x: number) => void }): ReactNode {
  const gesture = useMemo(() => {
    const report = ({ x }: { x: number }): void => onTouch(x);
    const follow = (): ReturnType<typeof Gesture.Pan> =>
      Gesture.Pan().runOnJS(true).maxPointers(1).onStart(report).onUpdate(report);
    return Gesture.Race(
      follow().activeOffsetX([-SIDEWAYS, SIDEWAYS]).failOffsetY([-UPRIGHT, UPRIGHT]).withTestId('chart drag'),
      follow().activateAfterLongPress(HOLD_MS),
      Gesture.Tap().runOnJS(true).maxDistance(UPRIGHT).onStart(report).withTestId('chart tap'),
    );
  }, [onTouch]);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <NativeView collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});
