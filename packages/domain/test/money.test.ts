import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import * as z from 'zod';
import { average, exact, InexactTotalError, MAX_TOTAL, sum, toDecimal } from '../src/money';
import { abbreviateMoney, currencySign, formatMoney } from '../src/money-format';
import { amountSchema, totalSchema } from '../src/schemas/common';
import { amounts, decimalText, totals } from './arbitraries';

describe('sums', () => {
  it('adds 16.90, 1.13 and 1.10 to 19.13', () => {
    expect(toDecimal(sum([16.9, 1.13, 1.1].map((decimal) => amountSchema.parse(decimal))))).toBe(19.13);
  });

  it('agree with big integers', () => {
    fc.assert(
      fc.property(fc.array(amounts, { maxLength: 400, size: 'max' }), (list) => {
        expect(BigInt(sum(list))).toBe(list.reduce((total, amount) => total + BigInt(amount), 0n));
      }),
    );
  });

  it('fail sooner than round, and are never minus zero', () => {
    expect(() => sum([MAX_TOTAL, 1])).toThrow(InexactTotalError);
    for (const notExact of [0.5, NaN, Infinity]) expect(() => exact(notExact)).toThrow(InexactTotalError);
    expect(exact(-0)).toBe(0);
  });

  it('average to the nearest hundredth, and to nothing for no amounts', () => {
    expect([average([100, 101]), average([100, 100, 101]), average([])]).toEqual([101, 100, null]);
  });
});

describe('the wire', () => {
  it('carries every total through JSON unchanged', () => {
    fc.assert(
      fc.property(totals, (total) => {
        expect(totalSchema.parse(JSON.parse(decimalText(total)))).toBe(total);
        expect(z.encode(totalSchema, total)).toBe(Number(decimalText(total)));
      }),
    );
  });

  it('refuses any third decimal', () => {
    fc.assert(
      fc.property(amounts, fc.integer({ min: 1, max: 9 }), (amount, digit) => {
        expect(amountSchema.safeParse(Number(decimalText(amount) + digit)).success).toBe(false);
      }),
    );
  });

  it.each([-0.01, 10_000_000_000, 0.1 + 0.2, 1e300, NaN, '5', null])("refuses %s as a record's amount", (value) => {
    expect(amountSchema.safeParse(value).success).toBe(false);
  });
});

describe('formatting', () => {
  it.each([
    [112_300_050, 'INR', '₹11,23,000.50'],
    [140_000, 'INR', '₹1,400'],
    [-5, 'INR', '−₹0.05'],
    [-0, 'INR', '₹0'],
    [112_300_050, 'USD', '$1,123,000.50'],
    [150, 'JPY', '¥1.50'],
  ])('shows %i %s as %s', (amount, currency, shown) => expect(formatMoney(amount, currency)).toBe(shown));

  it('keeps every digit', () => {
    fc.assert(
      fc.property(totals, fc.constantFrom('INR', 'USD', 'AED'), (total, currency) => {
        const digits = formatMoney(total, currency)
          .replace('−', '-')
          .replace(/[^\d.-]/g, '');
        expect(digits).toBe(decimalText(total).replace(/\.00$/, ''));
      }),
    );
  });

  it('abbreviates an axis in lakhs and crores for rupees alone', () => {
    const ticks = [99_900, 4_000_000, 120_000_000, -1_500_000_000];
    expect(ticks.map((tick) => abbreviateMoney(tick, 'INR'))).toEqual(['999', '40K', '12L', '−1.5Cr']);
    expect(ticks.map((tick) => abbreviateMoney(tick, 'USD'))).toEqual(['999', '40K', '1.2M', '−15M']);
  });

  it("gives a currency's sign, or its code", () => {
    expect(['INR', 'EUR', 'AED'].map(currencySign)).toEqual(['₹', '€', 'AED']);
  });
});
