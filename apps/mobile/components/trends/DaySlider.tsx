import type { ReactNode } from 'react';
import { View as NativeView, type AccessibilityActionEvent } from 'react-native';

const ACTIONS = [
  { name: 'increment', label: 'Next day' },
  { name: 'decrement', label: 'Previous day' },
];

const STEPS: Partial<Record<string, number>> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

interface DaySliderProps {
  summary: string;
  days: number;
  /** The cursor's place and what is said of it; null while there is none. */
  picked: { day: number; words: string } | null;
  onDay: (day: number) => void;
  children: ReactNode;
}

/** Makes the chart one control that a screen reader or a keyboard moves a day at a time. */
export function DaySlider({ summary, days, picked, onDay, children }: DaySliderProps): ReactNode {
  const last = days - 1;
  const move = (step: number): void => {
    const from = picked?.day ?? (step > 0 ? -1 : days);
    onDay(Math.min(last, Math.max(0, from + step)));
  };
  const onAction = ({ nativeEvent }: AccessibilityActionEvent): void => move(STEPS[nativeEvent.actionName] ?? 0);
  // A browser has no such actions; its screen readers send arrow keys to a slider.
  const onKeyDown = (event: Pick<KeyboardEvent, 'key' | 'preventDefault'>): void => {
    const step = STEPS[event.key];
    if (!step) return;
    event.preventDefault();
    move(step);
  };
  return (
    <NativeView
      accessible
      role="slider"
      accessibilityRole="adjustable"
      tabIndex={0}
      aria-label={summary}
      aria-valuemin={0}
      aria-valuemax={last}
      aria-valuenow={picked?.day ?? last}
      aria-valuetext={picked?.words ?? 'No day chosen'}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={onAction}
      {...{ onKeyDown }}
    >
      {children}
    </NativeView>
  );
}
