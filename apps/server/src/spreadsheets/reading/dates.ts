import { addDays, EARLIEST_DAY, isDay, type Day } from '@insights/domain/calendar';
import { withWesternDigits } from '@insights/domain/money-parse';
import type { ImportQuery } from '@insights/domain/schemas/spreadsheets';
import { todayIn } from '@insights/domain/time-zone';
import type { Cell } from './cells';

export type DateOrder = NonNullable<ImportQuery['dateOrder']>;

/** The day that a cell names with the day first and with the month first; null where there is no such day. */
export type DateReadings = Record<DateOrder, Day | null>;

const LONGEST_SPELLING = 64;
const MONTHS = 'january february march april may june july august september october november december'.split(' ');
/** How each starts in Hindi, where the rest is spelt in several ways. */
const HINDI_MONTHS = 'जन फ मार्च अप्र मई जून जुल अग सित अक् नव दिस'.split(' ');
const WEEKDAY = /\(?\b(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?\b[.,)]?/;
const TIME = /(?:t|,? )\d\d?:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]m|z|utc|[+-]\d\d:?\d\d)?$/;
const INSTANT = /^\d{4}-\d\d-\d\dT(?!00:00)[\d:.]+(?:Z|[+-]\d\d:?\d\d)$/;
const YEAR_FIRST = /^(\d{4})([-/.])(\d\d?|[a-z]+)\2(\d\d?)$/;
const YEAR_LAST = /^(\d\d?) ?([-/.]) ?(\d\d?) ?\2 ?(\d{4}|\d\d)$/;
const DAY_THEN_NAME = /^(\d\d?)(?:st|nd|rd|th)?[-/. ]*([a-z]+)[-/., ']*(\d{4}|\d\d)$/;
const NAME_THEN_DAY = /^([a-z]+)[-/. ]+(\d\d?)(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d\d)$/;
const COMPACT = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const SERIAL = /^(\d{5})(?:[.,]\d+)?$/;
/** Excel's number for 1 January 1970. */
const EARLIEST_SERIAL = 25_569;

function dayOf(year = '', month = '', day = ''): Day | null {
  const century = year.length > 2 ? '' : year < '70' ? '20' : '19';
  const number = /^[a-z]{3}/.test(month) ? String(MONTHS.findIndex((name) => name.startsWith(month)) + 1) : month;
  const spelt = `${century}${year}-${number.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isDay(spelt) ? spelt : null;
}

function eitherWay(day: Day | null): DateReadings {
  return { dmy: day, mdy: day };
}

function inEnglish(word: string): string {
  return MONTHS[HINDI_MONTHS.findIndex((start) => word.startsWith(start))] ?? word;
}

function speltDate(cell: Cell): DateReadings | null {
  if (typeof cell === 'number' || cell.length > LONGEST_SPELLING) return null;
  const text = withWesternDigits(cell)
    .normalize('NFKC')
    .replace(/\p{sc=Devanagari}+/u, inEnglish)
    .toLowerCase()
    .replace(WEEKDAY, '')
    .trim()
    .replace(TIME, '')
    .replace(/[, ]+$/, '');
  let parts = YEAR_FIRST.exec(text);
  if (parts) return eitherWay(dayOf(parts[1], parts[3], parts[4]));
  parts = YEAR_LAST.exec(text);
  if (parts) return { dmy: dayOf(parts[4], parts[3], parts[1]), mdy: dayOf(parts[4], parts[1], parts[3]) };
  parts = DAY_THEN_NAME.exec(text);
  if (parts) return eitherWay(dayOf(parts[3], parts[2], parts[1]));
  parts = NAME_THEN_DAY.exec(text);
  return parts && eitherWay(dayOf(parts[3], parts[1], parts[2]));
}

/** Tally's 20260401 and Excel's 46113. Amounts look the same, so these never show which column has the dates. */
function numberedDate(cell: Cell): DateReadings | null {
  const compact = COMPACT.exec(String(cell));
  if (compact) return eitherWay(dayOf(compact[1], compact[2], compact[3]));
  const serial = Number(SERIAL.exec(String(cell))?.[1]);
  return serial >= EARLIEST_SERIAL ? eitherWay(addDays(EARLIEST_DAY, serial - EARLIEST_SERIAL)) : null;
}

export function isSpeltDate(cell: Cell): boolean {
  const readings = speltDate(cell);
  return Boolean(readings?.dmy ?? readings?.mdy);
}

export function isNumberedDate(cell: Cell): boolean {
  return numberedDate(cell) !== null;
}

/** Reads a cell of the date column; null if it is not even shaped like a date. */
export function readDate(cell: Cell, timeZone: string): DateReadings | null {
  const readings = speltDate(cell) ?? numberedDate(cell);
  // A till's time stamp falls on the company's day. Programs write a bare date as midnight, and that stays.
  const instant = readings?.dmy && INSTANT.test(String(cell)) ? Date.parse(String(cell)) : NaN;
  return Number.isNaN(instant) ? readings : eitherWay(todayIn(timeZone, instant));
}
