import fc from 'fast-check';
import { expect, it } from 'vitest';
import { momentLabel } from '../src/date-labels';
import { isTimeZone, todayIn, wallClock } from '../src/time-zone';

it('is already 1 April in India at 18:45 UTC on 31 March', () => {
  const now = Date.parse('2026-03-31T18:45Z');
  expect([todayIn('Asia/Kolkata', now), todayIn('America/Toronto', now)]).toEqual(['2026-04-01', '2026-03-31']);
});

it('turns the day at midnight to the millisecond, in either direction', () => {
  const midnight = Date.parse('2026-03-31T18:30Z');
  const read = [midnight - 1, midnight, midnight - 1].map((now) => todayIn('Asia/Kolkata', now));
  expect(read).toEqual(['2026-03-31', '2026-04-01', '2026-03-31']);
});

it('follows a change to summer time', () => {
  const hours = ['06:59', '07:00'].map((time) => wallClock('America/Toronto', Date.parse(`2026-03-08T${time}Z`)).hour);
  expect(hours).toEqual([1, 3]);
});

it("shows UTC plus the zone's offset", () => {
  const zones = fc.constantFrom(['Asia/Kolkata', 330], ['Asia/Kathmandu', 345], ['Pacific/Honolulu', -600], ['UTC', 0]);
  const instants = fc.integer({ min: Date.parse('1990-01-01'), max: Date.parse('2100-01-01') });
  fc.assert(
    fc.property(zones, instants, ([zone, offsetMinutes], now) => {
      const wall = new Date(now + offsetMinutes * 60_000);
      const day = wall.toISOString().slice(0, 10);
      expect(wallClock(zone, now)).toEqual({ day, hour: wall.getUTCHours(), minute: wall.getUTCMinutes() });
    }),
  );
});

it.each([
  ['2026-03-31T18:35Z', '1 Apr 2026, 12:05 am'],
  ['2026-05-10T06:30Z', '10 May 2026, 12:00 pm'],
  ['2026-05-10T14:30Z', '10 May 2026, 8:00 pm'],
])('%s reads %s in India', (instant, label) => expect(momentLabel(instant, 'Asia/Kolkata')).toBe(label));

it('knows a zone from other text', () => {
  expect(['Asia/Kolkata', 'Asia/Nowhere', ''].map(isTimeZone)).toEqual([true, false, false]);
});
