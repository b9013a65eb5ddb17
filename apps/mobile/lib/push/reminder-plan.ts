import { addDays, eachDay, type Day } from '@insights/domain/calendar';
import { dayLabel } from '@insights/domain/date-labels';
import { REMINDER_HOUR } from '@insights/domain/notification-types';
import type { Company } from '@insights/domain/schemas/companies';
import { todayIn, wallClock, type WallClock } from '@insights/domain/time-zone';
import type { Reminder } from './push-channel';

/** Reminders go on for this long after the app was last opened. */
const DAYS_AHEAD = 7;
/** iOS keeps 64 for an app. */
const MOST_REMINDERS = 60;

export interface RemindedCompany extends Pick<Company, 'id' | 'name' | 'timeZone'> {
  enteredToday: boolean;
}

interface Clock {
  /** By the server's clock. */
  now: number;
  /** The server's clock less the phone's. */
  offsetMs: number;
}

function readAsUtc({ day, hour, minute }: WallClock): number {
  return Date.parse(day) + (hour * 60 + minute) * 60_000;
}

function reminderTime(day: Day, timeZone: string): number {
  const wanted = readAsUtc({ day, hour: REMINDER_HOUR, minute: 0 });
  const corrected = (guess: number): number => guess + wanted - readAsUtc(wallClock(timeZone, guess));
  // The first guess may fall on the other side of a daylight-saving change.
  return corrected(corrected(wanted));
}

function remindersFor({ id, name, timeZone, enteredToday }: RemindedCompany, { now, offsetMs }: Clock): Reminder[] {
  const today = todayIn(timeZone, now);
  return eachDay({ from: addDays(today, enteredToday ? 1 : 0), to: addDays(today, DAYS_AHEAD - 1) })
    .map((date) => ({ date, due: reminderTime(date, timeZone) }))
    .filter(({ due }) => due > now)
    .map(({ date, due }) => ({
      id: `${id}:${date}`,
      at: due - offsetMs,
      title: name,
      // A closed app cannot learn that someone else has entered the day.
      body: `Add the figures for ${dayLabel(date)}, if nobody has yet`,
      subject: { type: 'entry_reminder', companyId: id, date },
    }));
}

/** One reminder a company and day, at 20:00 on that company's clock, soonest first. */
export function planReminders(companies: RemindedCompany[], clock: Clock): Reminder[] {
  return companies
    .flatMap((company) => remindersFor(company, clock))
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_REMINDERS);
}
