import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_AMOUNT } from '../src/money';
import { formatMoney } from '../src/money-format';
import { AMOUNT_PROBLEMS, parseAmount, readNumber, roundToMoney, spellAmount } from '../src/money-parse';
import { amounts, decimalText } from './arbitraries';

const marks = fc.constantFrom('.' as const, ',' as const);

describe('a typed amount', () => {
  it.each([
    ['11,23,000.5', 112_300_050],
    [' 110.7 ₹', 11_070],
    ['.47', 47],
    ['1,123,000', 112_300_000],
    ['1 250', 125_000],
    ['Rs. 500/-', 50_000],
    ['१२५०.५०', 125_050],
    ['12.', 1200],
    ['  ', 0],
    ['9,999,999,999.99', MAX_AMOUNT],
  ])('%j is %i hundredths', (typed, amount) => expect(parseAmount(typed)).toEqual({ ok: true, amount }));

  it.each(['3,9', '3.000', '1e3', '-5', '0,500', '1,0000', '1.2.3', '0x10', '5 LAC', '(5)', '1_000', '₹', '.', 'NaN'])(
    '%j is an error, not a guess',
    (typed) => expect(parseAmount(typed).ok).toBe(false),
  );

  it.each([
    ['−₹5', AMOUNT_PROBLEMS.negative],
    ['1.005', AMOUNT_PROBLEMS.tooPrecise],
    ['10000000000', AMOUNT_PROBLEMS.tooLarge],
  ])('%j is told what is wrong', (typed, problem) => expect(parseAmount(typed)).toEqual({ ok: false, problem }));

  it("takes a decimal-comma phone's own mark, and not the other", () => {
    expect(parseAmount('1.250,5', ',')).toEqual({ ok: true, amount: 125_050 });
    expect(['3.9', '3,000'].map((typed) => parseAmount(typed, ',').ok)).toEqual([false, false]);
  });

  it('is read back from its plain spelling', () => {
    fc.assert(
      fc.property(amounts, marks, (amount, mark) => {
        expect(parseAmount(spellAmount(amount, mark), mark)).toEqual({ ok: true, amount });
      }),
    );
  });

  it('is read back from what the screen shows', () => {
    fc.assert(
      fc.property(amounts, fc.constantFrom('INR', 'USD', 'EUR', 'AED'), (amount, currency) => {
        expect(parseAmount(formatMoney(amount, currency))).toEqual({ ok: true, amount });
      }),
    );
  });
});

it('rounds a long decimal half up on its digits, where a float would go down', () => {
  const rounded = ['1.005', '1.00499', '0.999', '-1.005', '-0.001'].map((text) => roundToMoney(readNumber(text, '.')!));
  expect(rounded).toEqual([101, 100, 100, -101, 0]);
});

describe('generated bad input', () => {
  const nearAmounts = fc.string({ unit: fc.constantFrom(...'0011259,,.. -₹e/'), maxLength: 9 });

  it('gives a problem, or an amount made of exactly the digits typed', () => {
    fc.assert(
      fc.property(fc.oneof(nearAmounts, fc.string({ unit: 'binary-ascii' })), marks, (typed, mark) => {
        const parsed = parseAmount(typed, mark);
        if (!parsed.ok) return void expect(parsed.problem).not.toBe('');
        const [whole, fraction = ''] = typed.split(mark).map((part) => part.replace(/\D/g, ''));
        expect(parsed.amount).toBe(Number(whole + fraction.padEnd(2, '0')));
      }),
      { numRuns: 3000 },
    );
  });

  it('is refused when a stray character lands among the digits', () => {
    const strays = fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }).filter((c) => !/[\d\s.,'’०-९]/.test(c));
    fc.assert(
      fc.property(amounts, strays, fc.nat(), (amount, stray, place) => {
        const text = decimalText(amount);
        const at = 1 + (place % (text.length - 1));
        expect(parseAmount(text.slice(0, at) + stray + text.slice(at)).ok).toBe(false);
      }),
    );
  });

  it('is refused when it is enormous', () => {
    expect(['9', '1,', '₹ '].map((piece) => parseAmount(piece.repeat(1e6)).ok)).toEqual([false, false, false]);
  });
});
