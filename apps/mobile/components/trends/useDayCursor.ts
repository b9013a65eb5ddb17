import type { Day } from '@insights/domain/calendar';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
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
  const [date, setDate] = useState<Day>();
  const latest = useRef<Day>(undefined);

  const moveTo = useCallback(
    (day: number) => {
      if (latest.current === dates[day]) return;
      latest.current = dates[day];
      setDate(dates[day]);
      buzz('tick');
    },
    [dates],
  );
  const clear = useCallback(() => {
    latest.current = undefined;
    setDate(undefined);
  }, []);
  const openRecord = useCallback(() => {
    if (latest.current) navigation.navigate('Record', { date: latest.current });
  }, [navigation]);

  const day = date ? dates.indexOf(date) : -1;
  return { day: day < 0 ? null : day, moveTo, clear, openRecord };
}
