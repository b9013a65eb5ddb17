import { MAX_AMOUNT, toDecimal, type Money } from './money';

export type DecimalMark = '.' | ',';

/** A number as it was written, before any rounding. */
export interface WrittenNumber {
  negative: boolean;
  whole: string;
  fraction: string;
}

export type ParsedAmount = { ok: true; amount: Money } | { ok: false; problem: string };

export const AMOUNT_PROBLEMS = {
  negative: 'An amount cannot be negative.',
  tooPrecise: 'Use at most two decimals.',
  tooLarge: 'An amount can have at most ten digits before its decimals.',
} as const;

const LONGEST_SPELLING = 64;
// Codes are named, so that the likes of "5 LAC" are refused and not read as 5.
const CURRENCY_SIGN = String.raw`(?:\p{Sc}|Rs\.?|INR|USD|EUR|GBP|AED)`;
const LEADING_SIGN = new RegExp(String.raw`^([-−]?)\s*${CURRENCY_SIGN}\s*`, 'iu');
const TRAILING_SIGN = new RegExp(String.raw`\s*(?:${CURRENCY_SIGN}|/-)$`, 'iu');
const GROUPED_WHOLE = /^(?:\d*|[1-9]\d{0,2}(?:_\d{3})+|[1-9]\d?(?:_\d{2})+_\d{3})$/;
const DEVANAGARI_DIGITS = '०१२३४५६७८९';

export function withWesternDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(DEVANAGARI_DIGITS.indexOf(digit)));
}

/** Reads digits with Indian or Western grouping and a currency sign; null if they could mean two things, or none. */
export function readNumber(text: string, decimalMark: DecimalMark): WrittenNumber | null {
  if (text.length > LONGEST_SPELLING || text.includes('_')) return null;
  const bare = withWesternDigits(text.trim()).replace(LEADING_SIGN, '$1').replace(TRAILING_SIGN, '');
  const negative = /^[-−]/.test(bare);
  const [grouped = '', fraction = '', ...extra] = bare.slice(negative ? 1 : 0).split(decimalMark);
  const marked = grouped.replace(/[\s.,'’]/g, '_');
  if (extra.length > 0 || !GROUPED_WHOLE.test(marked) || !/^\d*$/.test(fraction) || marked + fraction === '')
    return null;
  return { negative, whole: marked.replace(/_/g, ''), fraction };
}

/** Rounds half up, on the digits themselves so that no float is involved. */
export function roundToMoney({ negative, whole, fraction }: WrittenNumber): Money {
  const size = Number(whole + fraction.slice(0, 2).padEnd(2, '0')) + (fraction.charAt(2) >= '5' ? 1 : 0);
  return negative ? 0 - size : size;
}

/** Reads what someone typed into an amount field. Blank is zero. */
export function parseAmount(text: string, decimalMark: DecimalMark = '.'): ParsedAmount {
  if (text.trim() === '') return { ok: true, amount: 0 };
  const written = readNumber(text, decimalMark);
  if (!written) return { ok: false, problem: `Enter an amount such as 1250${decimalMark}50.` };
  if (written.negative) return { ok: false, problem: AMOUNT_PROBLEMS.negative };
  if (written.fraction.length > 2) return { ok: false, problem: AMOUNT_PROBLEMS.tooPrecise };
  const amount = roundToMoney(written);
  return amount > MAX_AMOUNT ? { ok: false, problem: AMOUNT_PROBLEMS.tooLarge } : { ok: true, amount };
}

/** The plain spelling that `parseAmount` reads back: 1250 or 1250.50. */
export function spellAmount(amount: Money, decimalMark: DecimalMark = '.'): string {
  return toDecimal(amount)
    .toFixed(amount % 100 === 0 ? 0 : 2)
    .replace('.', decimalMark);
}
