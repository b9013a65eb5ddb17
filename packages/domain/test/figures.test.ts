import fc from 'fast-check';
import { expect, it } from 'vitest';
import { BALANCE_FIELDS, balanceTotalsOf, type BalanceAmounts } from '../src/balance-sheet';
import { figuresOf, grossSalesOf, mapAmounts, salesIn, sameFigures, totalsFrom, totalsOf } from '../src/figures';
import { InexactTotalError, MAX_TOTAL, sum } from '../src/money';
import { saveSchema } from '../src/schemas/records';
import { amounts, balances, figures } from './arbitraries';

const day = (typed: object) => figuresOf(saveSchema.parse({ salesByCategory: {}, ...typed }));

it("works out a day's totals (acceptance check 3)", () => {
  const costs = { directCost: 400, operatingExpense: 200, consumption: 100, interest: 50, depreciation: 50 };
  expect(totalsOf(day({ salesByCategory: { Retail: 1000, Wholesale: 500 }, returns: 100, ...costs }))).toEqual({
    grossSales: 150_000,
    netRevenue: 140_000,
    ebitda: 70_000,
    profitBeforeTax: 60_000,
  });
});

it('lets returns exceed sales', () => expect(totalsOf(day({ returns: 5 })).netRevenue).toBe(-500));

it('leaves taxes paid out of every total', () => {
  fc.assert(fc.property(figures, amounts, (one, tax) => void expect(totalsOf({ ...one, tax })).toEqual(totalsOf(one))));
});

it('gives the same profit from summed days as from summed amounts', () => {
  fc.assert(
    fc.property(fc.array(figures), (list) => {
      const summed = mapAmounts((field) => sum(list.map((one) => one[field])));
      expect(totalsFrom(sum(list.map(grossSalesOf)), summed).profitBeforeTax).toBe(
        sum(list.map((one) => totalsOf(one).profitBeforeTax)),
      );
    }),
  );
});

it('takes a category at zero as left out, and sees any other change', () => {
  expect(salesIn(day({}), 'constructor')).toBe(0);
  expect(sameFigures(day({}), day({ salesByCategory: { constructor: 0 } }))).toBe(true);
  for (const change of [{ salesByCategory: { Retail: 0.01 } }, { tax: 0.01 }, { note: 'Rain' }])
    expect([sameFigures(day({}), day(change)), sameFigures(day(change), day({}))]).toEqual([false, false]);
});

const SHEET = { currentAssets: 5000, currentLiabilities: 2000, fixedAssets: 8000, loans: 3000, otherLiabilities: 1000 };

it("works out a balance sheet's totals (acceptance check 8)", () => {
  expect(balanceTotalsOf(SHEET)).toEqual({
    workingCapital: 3000,
    totalAssets: 13_000,
    totalLiabilities: 6000,
    netWorth: 7000,
  });
});

it("keeps every balance's sign in net worth, and fails sooner than round it", () => {
  const sheets = fc.record(Object.fromEntries(BALANCE_FIELDS.map((field) => [field, balances])));
  fc.assert(
    fc.property(sheets, (sheet) => {
      const { netWorth, workingCapital } = balanceTotalsOf(sheet as BalanceAmounts);
      expect(workingCapital).toBe(sheet.currentAssets - sheet.currentLiabilities);
      expect(netWorth).toBe(workingCapital + sheet.fixedAssets - sheet.loans - sheet.otherLiabilities);
    }),
  );
  expect(() => balanceTotalsOf({ ...SHEET, fixedAssets: MAX_TOTAL })).toThrow(InexactTotalError);
});
