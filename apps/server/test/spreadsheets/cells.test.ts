import { addDays, toDate } from '@insights/domain/calendar';
import { MAX_AMOUNT } from '@insights/domain/money';
import { formatMoney } from '@insights/domain/money-format';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readAmount } from '../../src/spreadsheets/reading/amounts';
import { daysOf, problemsOf, read } from './support';

const dated = (...dates: string[]) => ['Date,Retail', ...dates.map((date) => `"${date}",1`)].join('\n');
const priced = (...amounts: string[]) =>
  ['Date,Retail', ...amounts.map((amount, index) => `2026-04-0${index + 1},"${amount}"`)].join('\n');
const retailOf = async (...call: Parameters<typeof read>) =>
  Object.values(await daysOf(...call)).map((day) => day.Retail);
const questionsOf = async (...call: Parameters<typeof read>) =>
  (await read(...call)).problems.map(({ question }) => question);

describe('dates', () => {
  test.each([
    '2026-04-23',
    '2026/4/23',
    '23/04/2026',
    '4/23/26',
    '23.04.2026',
    '23-Apr-26',
    '23rd April, 2026',
    'Thursday, April 23, 2026',
    '23 APR 2026 (Thu)',
    '23/04/2026 9:30 PM',
    '2026-04-23 23:59:59',
    '2026-04-22T18:30:00.000Z',
    '2026-04-23T00:00:00Z',
    '20260423',
    '46135',
  ])('%s is 23 April', async (spelling) => {
    expect(Object.keys(await daysOf(dated(spelling)))).toEqual(['2026-04-23']);
  });

  test('one date that can be read only one way settles the whole file', async () => {
    expect(Object.keys(await daysOf(dated('01-02-2026', '1/14/2026')))).toEqual(['2026-01-02', '2026-01-14']);
    expect(Object.keys(await daysOf(dated('01-02-2026', '14/1/2026')))).toEqual(['2026-01-14', '2026-02-01']);
  });

  test('the order is asked when nothing settles it, and the question stays once answered', async () => {
    expect(await problemsOf(dated('03/04/2026'))).toEqual(['2: Is "03/04/2026" 3 Apr 2026 or 4 Mar 2026?']);
    const answered = await read(dated('03/04/2026'), { dateOrder: 'mdy' });
    expect([answered.days[0].date, answered.problems, answered.questions.length]).toEqual(['2026-03-04', [], 1]);
  });

  test('mixed orders, impossible dates and future ones are problems', async () => {
    expect(
      await problemsOf(dated('13/04/2026', '14/04/2026', '04/15/2026', '31/02/2026', '11/05/2026', 'soon')),
    ).toEqual([
      '4: "04/15/2026" does not have the day first.',
      '5: "31/02/2026" is not a real date from 1970 on.',
      '6: "11/05/2026" is 11 May 2026, which is in the future.',
      '7: "soon" is not a date such as 31/03/2026.',
    ]);
  });

  test('days written in either order are read rightly or asked about', () =>
    fc.assert(
      fc.asyncProperty(
        fc.uniqueArray(fc.nat(2000), { minLength: 1, maxLength: 4 }),
        fc.boolean(),
        async (ages, dayFirst) => {
          const days = ages.map((age) => addDays('2026-05-10', -age));
          const file = dated(...days.map((day) => toDate(day).toLocaleDateString(dayFirst ? 'en-GB' : 'en-US')));
          const asked = (await questionsOf(file)).includes('dateOrder');
          const found = await daysOf(file, asked ? { dateOrder: dayFirst ? 'dmy' : 'mdy' } : {});
          expect(Object.keys(found)).toEqual(days.toSorted());
        },
      ),
    ));
});

describe('amounts', () => {
  test.each([
    ['₹ 1,23,456.50', 12_345_650],
    ['Rs. 1,500/-', 150_000],
    ['1,500', 150_000],
    ['1.234,5', 123_450],
    ['1 234,5', 123_450],
    ['12,5', 1250],
    ['१२३', 12_300],
    ['1.2345E+03', 123_450],
    ['12.5000', 1250],
    ['-', undefined],
    ['₹ -', undefined],
    ['Nil', undefined],
  ])('%s', async (spelling, amount) => {
    expect(await retailOf(priced(spelling))).toEqual([amount]);
  });

  test.each([
    ['-5', 'cannot be negative'],
    ['(500)', 'cannot be negative'],
    ['10000000000', 'at most ten digits'],
    ['5 lakh', 'not an amount'],
    ['12%', 'not an amount'],
    ['#REF!', 'not an amount'],
  ])('%s is a problem', async (spelling, cause) => {
    expect(await problemsOf(priced(spelling))).toEqual([expect.stringMatching(`^2: Retail has .*${cause}`)]);
  });

  test('the decimal mark is settled by the other cells, or asked', async () => {
    expect(await retailOf(priced('1.500', '2,25'))).toEqual([150_000, 225]);
    expect(await retailOf(priced('1.500', '2.25'))).toEqual([150, 225]);
    for (const file of [priced('1.500'), priced('1,500', '2,5'), priced('1,500', '2,5', '2.5')])
      expect(await questionsOf(file)).toEqual(['decimalMark']);
    expect(await questionsOf(priced('1,500'), {}, { currency: 'EUR' })).toEqual(['decimalMark']);
    expect(await retailOf(priced('1.500'), { decimalMark: ',' })).toEqual([150_000]);
  });

  test('a stray cell with the other mark is a problem', async () => {
    expect(await problemsOf(priced('1.5', '2.5', '3,9'))).toEqual([expect.stringMatching(/^4: Retail has "3,9"/)]);
  });

  test('extra decimals are rounded half up, and only by consent', async () => {
    expect(await questionsOf(priced('1.005', '2.5', '0.12499'))).toEqual(['round']);
    expect(await retailOf(priced('1.005', '2.5', '0.12499'), { round: true })).toEqual([101, 250, 12]);
    expect(await retailOf(priced('1.005'), { round: true })).toEqual([101]);
  });

  test('any amount is exact as formatted text, and as a number cell that a formula added up', () =>
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: MAX_AMOUNT / 2 - 0.5 }),
        fc.nat(),
        fc.constantFrom('INR', 'USD'),
        (a, b, currency) => {
          expect(readAmount(formatMoney(a, currency), '.')).toEqual({ amount: a, rounded: false });
          expect(readAmount(a / 100 + b / 100, ',')).toEqual({ amount: a + b, rounded: false });
        },
      ),
    ));
});
