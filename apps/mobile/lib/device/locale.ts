import type { DecimalMark } from '@insights/domain/money-parse';
import { getCalendars, getLocales } from 'expo-localization';

export function deviceTimeZone(): string {
  const zone = getCalendars()[0].timeZone ?? 'UTC';
  // Many Indian phones still report the city's former name.
  return zone === 'Asia/Calcutta' ? 'Asia/Kolkata' : zone;
}

/** The mark that this phone's numeric keypad types. */
export function deviceDecimalMark(): DecimalMark {
  return getLocales()[0].decimalSeparator === ',' ? ',' : '.';
}
