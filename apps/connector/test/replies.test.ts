import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { Problem } from '../src/problem';
import { parseBalanceSheet, parseCompanies, parseGroups } from '../src/tally/replies';
import { BUILT_IN_GROUPS, companiesReply, groupsReply, SAMPLE_SHEET, sheetReply } from './support/tally-replies';

const amountOf = (text: string) => parseBalanceSheet(sheetReply([['Current Assets', text]]))[0].amount;
const SHEET = sheetReply(SAMPLE_SHEET);

describe('amounts', () => {
  it('reads any plain decimal to the hundredth', () => {
    fc.assert(
      fc.property(fc.integer({ min: -(1e15 - 1), max: 1e15 - 1 }), (hundredths) => {
        const digits = String(Math.abs(hundredths)).padStart(3, '0');
        expect(amountOf(`${hundredths < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`)).toBe(hundredths);
      }),
    );
    expect(['5', ' 5.5 ', '5.500', '-0.00'].map(amountOf)).toEqual([500, 550, 550, 0]);
  });

  it.each([
    '1,000.00',
    '1e3',
    '0x10',
    '(-)5.00',
    '5.00 Dr',
    '₹5',
    '+5',
    '-',
    '.',
    '1.005',
    '1\u00030',
    '10000000000000',
  ])('refuses %j', (text) => expect(() => amountOf(text)).toThrow('not a plain number'));
});

describe("the report's layout", () => {
  it.each([
    ['a name with no amount', SHEET.replace(/<BSAMT>.*<\/BSAMT>/, '')],
    ['an amount with no name', SHEET.replace(/<BSNAME>.*<\/BSNAME>/, '')],
    ['a missing main amount', SHEET.replace('<BSMAINAMT>6000.00</BSMAINAMT>', '')],
    ['two columns of amounts', SHEET.replace('</BSAMT>', '<BSMAINAMT>1</BSMAINAMT></BSAMT>')],
    ['markup inside an amount', SHEET.replace('6000.00', '<AMOUNT>6000.00</AMOUNT>')],
    ['a row that is there twice', sheetReply([...SAMPLE_SHEET, ['current assets', '-1']])],
    ['another kind of reply', companiesReply([{ name: 'Shop' }])],
  ])('is refused with %s', (_, xml) => expect(() => parseBalanceSheet(xml)).toThrow('not laid out as expected'));

  it.each([
    ['two replies in one', SHEET + SHEET],
    ['endless nesting', `<ENVELOPE>${'<A>'.repeat(50_000)}${'</A>'.repeat(50_000)}</ENVELOPE>`],
    ['a web page', '<html><body>It works</body></html>'],
  ])('is not looked for in %s', (_, xml) => expect(() => parseBalanceSheet(xml)).toThrow(Problem));
});

it('reads thousands of groups whose names need escaping', () => {
  const groups = Array.from({ length: 3000 }, (_, index) => ({ name: `R & D "${index}"` }));
  expect(parseGroups(groupsReply(groups)).map(({ name }) => ({ name }))).toEqual(groups);
});

describe.each([
  ['companies', parseCompanies, companiesReply([{ name: 'A & B', educational: true }, { name: 'किराना' }])],
  ['groups', parseGroups, groupsReply(BUILT_IN_GROUPS.slice(-3))],
  ['balance sheet', parseBalanceSheet, SHEET],
])('generated bad input for the %s', (_, parse, whole) => {
  const place = fc.nat(whole.trimEnd().length - 1);

  it('is refused wherever the reply is cut', () => {
    fc.assert(fc.property(place, (end) => void expect(() => parse(whole.slice(0, end))).toThrow(Problem)));
  });

  it('is refused when it is not XML', () => {
    fc.assert(fc.property(fc.string({ unit: 'binary' }), (noise) => void expect(() => parse(noise)).toThrow(Problem)));
  });

  it('gives rows or a Problem, never a crash, when a piece is lost or garbled', () => {
    const junk = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 4 }),
      fc.constantFrom('<', '>', '&', '"', '&#0;', '&#x110000;', '<!--', '<![CDATA[', '<?x?>', '<__proto__/>', '<A/>'),
    );
    fc.assert(
      fc.property(place, fc.nat(40), junk, (start, length, text) => {
        let outcome: unknown;
        try {
          outcome = parse(whole.slice(0, start) + text + whole.slice(start + length));
        } catch (error) {
          outcome = error;
        }
        expect(outcome).toSatisfy((value) => Array.isArray(value) || value instanceof Problem);
      }),
      { numRuns: 1000 },
    );
  });
});
