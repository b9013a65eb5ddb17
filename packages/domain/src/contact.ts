import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import * as z from 'zod';

export type ContactKind = 'email' | 'phone';

const LONGEST_EMAIL = 254;

export function contactKind(contact: string): ContactKind {
  return contact.includes('@') ? 'email' : 'phone';
}

/** An email in lower case or a phone number in E.164; null if it is neither. A number with no + is Indian. */
export function normaliseContact(typed: string): string | null {
  const text = typed.trim();
  if (text.length > LONGEST_EMAIL) return null;
  if (contactKind(text) === 'email') return z.regexes.email.test(text) ? text.toLowerCase() : null;
  const phone = parsePhoneNumberFromString(text, { defaultCountry: 'IN', extract: false });
  return phone?.isValid() ? phone.number : null;
}
