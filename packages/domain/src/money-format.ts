import { toDecimal, type Money } from './money';

const MINUS = '−';
const formats = new Map<string, Intl.NumberFormat>();

/** Rupees are grouped in lakhs and crores, and every other currency in thousands. */
export function localeOf(currency: string): string {
  return currency === 'INR' ? 'en-IN' : 'en-US';
}

function numberFormat(currency: string, decimals: 0 | 2): Intl.NumberFormat {
  const key = currency + decimals;
  let format = formats.get(key);
  if (!format) {
    format = new Intl.NumberFormat(localeOf(currency), {
      style: 'currency',
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    formats.set(key, format);
  }
  return format;
}

/** The exact figure: ₹11,23,000.50, and ₹1,400 when there are no hundredths. */
export function formatMoney(amount: Money, currency: string): string {
  const digits = numberFormat(currency, amount % 100 === 0 ? 0 : 2).format(toDecimal(Math.abs(amount)));
  return amount < 0 ? MINUS + digits : digits;
}

export function currencySign(currency: string): string {
  return formatMoney(0, currency).replace(/[\d\s]/g, '');
}

const INDIAN_UNITS = [
  [1e7, 'Cr'],
  [1e5, 'L'],
  [1e3, 'K'],
] as const;
const WESTERN_UNITS = [
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'K'],
] as const;

/** For chart axes alone: 40K, 12L, 1.5Cr. */
export function abbreviateMoney(amount: Money, currency: string): string {
  const value = toDecimal(Math.abs(amount));
  const units = currency === 'INR' ? INDIAN_UNITS : WESTERN_UNITS;
  const [size, suffix] = units.find(([threshold]) => value >= threshold) ?? [1, ''];
  return `${amount < 0 ? MINUS : ''}${Number((value / size).toFixed(2))}${suffix}`;
}
