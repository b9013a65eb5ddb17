import type { Day } from './calendar';

export interface WallClock {
  day: Day;
  hour: number;
  minute: number;
}

const MINUTE_MS = 60_000;
const MOST_ZONES_KEPT = 1000;

interface ZoneReader {
  format: Intl.DateTimeFormat;
  /** Asking Intl is slow, and the answer holds for a minute. */
  latest?: { minute: number; clock: WallClock };
}

const readers = new Map<string, ZoneReader>();

function readerFor(timeZone: string): ZoneReader {
  let reader = readers.get(timeZone);
  if (!reader) {
    const twoDigits = { month: '2-digit', day: '2-digit', hour: '2-digit', minute: '2-digit' } as const;
    reader = {
      format: new Intl.DateTimeFormat('en-US', { timeZone, hourCycle: 'h23', year: 'numeric', ...twoDigits }),
    };
    // Zone names ignore letter case, so callers can think up any number of them.
    if (readers.size >= MOST_ZONES_KEPT) readers.clear();
    readers.set(timeZone, reader);
  }
  return reader;
}

export function isTimeZone(name: string): boolean {
  try {
    readerFor(name);
    return true;
  } catch {
    return false;
  }
}

/** What a clock on the wall shows in that zone at the instant `now` (milliseconds since 1970). */
export function wallClock(timeZone: string, now: number): WallClock {
  const reader = readerFor(timeZone);
  const minute = Math.floor(now / MINUTE_MS);
  if (reader.latest?.minute !== minute) {
    const [month, day, year, hours, minutes] = reader.format.format(now).match(/\d+/g) ?? [];
    reader.latest = { minute, clock: { day: `${year}-${month}-${day}`, hour: Number(hours), minute: Number(minutes) } };
  }
  return reader.latest.clock;
}

export function todayIn(timeZone: string, now: number): Day {
  return wallClock(timeZone, now).day;
}
