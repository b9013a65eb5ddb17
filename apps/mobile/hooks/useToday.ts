import type { Day } from '@insights/domain/calendar';
import { todayIn } from '@insights/domain/time-zone';
import { useServerClock } from './useServerClock';

/** Today in a company's zone. It turns over at midnight. */
export function useToday(timeZone: string): Day {
  return useServerClock((now) => todayIn(timeZone, now));
}
