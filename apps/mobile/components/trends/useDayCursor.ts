import type { Day } from '@insights/domain/calendar';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { buzz } from '@/lib/device/haptics';

interface DayCursor {
  /** Its place in the period; null while it is on none of these days. */
  day: number | null;
  moveTo: (day: number) => void;
  clear: () => void;
  openRecord: () => void;
}

/** The cursor holds a date, so it stays put through a change of range or category. Its actions keep their identity. */
export function useDayCursor(dates: readonly Day[]): DayCursor {
  const navigation = useNavigation();
  // React draws a store's change at once, and would leave its own state's until the frame after a finger's move.
  const [cursor] = useState(() => createStore<Day | undefined>(() => undefined));
  const date = useStore(cursor);

  const moveTo = useCallback(
    (day: number) => {
      if (cursor.getState() === dates[day]) return;
      cursor.setState(dates[day]);
      buzz('tick');
    },
    [cursor, dates],
  );
  const clear = useCallback(() => cursor.setState(undefined), [cursor]);
  const openRecord = useCallback(() => {
    const picked = cursor.getState();
    if (picked) navigation.navigate('Record', { date: picked });
  }, [cursor, navigation]);

  const day = date ? dates.indexOf(date) : -1;
  return { day: day < 0 ? null : day, moveTo, clear, openRecord };
}
