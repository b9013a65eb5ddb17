import { balanceTotalsOf } from '@insights/domain/balance-sheet';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { amountsOf, creditBalanceOf, placeRows } from '../src/mapping';
import { parseGroups } from '../src/tally/replies';
import { BUILT_IN_GROUPS, groupsReply, type GroupFixture } from './support/tally-replies';

function place(name: string, amount: number, groups: GroupFixture[] = BUILT_IN_GROUPS, overrides = {}) {
  return placeRows([{ name, amount }], parseGroups(groupsReply(groups)), overrides);
}

it.each([
  ['Current Assets', -100, { currentAssets: 100 }],
  ['Current Assets', 100, { currentAssets: -100 }],
  ['Fixed Assets', -100, { fixedAssets: 100 }],
  ['Investments', -100, { fixedAssets: 100 }],
  ['Misc. Expenses (ASSET)', -100, { fixedAssets: 100 }],
  [' current  LIABILITIES', 100, { currentLiabilities: 100 }],
  ['Current Liabilities', -100, { currentLiabilities: -100 }],
  ['Loans (Liability)', 100, { loans: 100 }],
  ['Suspense A/c', 100, { otherLiabilities: 100 }],
  ['Suspense A/c', -100, { currentAssets: 100 }],
  ['Branch / Divisions', 100, { otherLiabilities: 100 }],
  ['Branch / Divisions', -100, { currentAssets: 100 }],
])('%s at %i gives %j', (name, amount, expected) => {
  const nothing = { currentAssets: 0, fixedAssets: 0, currentLiabilities: 0, loans: 0, otherLiabilities: 0 };
  expect(amountsOf(place(name, amount))).toEqual({ ...nothing, ...expected });
});

it.each(['Capital Account', 'Profit & Loss A/c', 'Unadjusted Forex Gain/Loss'])('%s is equity', (name) => {
  expect(place(name, 100)[0].destination).toBe('equity');
});

it.each<[string, GroupFixture, string | null]>([
  ['a renamed group', { name: 'उधार', reservedName: 'Loans (Liability)' }, 'loans'],
  ['an own group with a built-in name', { name: 'Current Assets', debit: false }, 'otherLiabilities'],
  ['an own asset group', { name: 'Gold', debit: true }, 'fixedAssets'],
  ['an own group of unstated nature', { name: 'Gold' }, null],
  ['an own income group', { name: 'Rent', revenue: true, debit: false }, null],
  ['an own subgroup', { name: 'Tills', parent: 'Current Assets', debit: true }, null],
  ['a built-in group that is no balance-sheet head', { name: 'Sales', reservedName: 'Sales Accounts' }, null],
])('places %s by what Tally knows of it', (_, group, destination) => {
  expect(place(group.name, 100, [group])[0].destination).toBe(destination);
});

it('does not trust a familiar name that Tally does not list as a group', () => {
  expect(place('Current Assets', -100, [])[0].destination).toBeNull();
  expect(place('constructor', -100)[0].destination).toBeNull();
});

it('lets an override beat the rule, with the sign of its new side', () => {
  expect(amountsOf(place('Investments', -100, BUILT_IN_GROUPS, { investments: 'loans' }))).toMatchObject({
    fixedAssets: 0,
    loans: -100,
  });
});

it("makes net worth equal Tally's equity on any sheet that balances", () => {
  const groups = parseGroups(groupsReply(BUILT_IN_GROUPS));
  const heads = groups.filter(({ primary, revenue, name }) => primary && !revenue && name !== 'Capital Account');
  const amounts = fc.array(fc.integer({ min: -1e13, max: 1e13 }), { minLength: heads.length, maxLength: heads.length });
  fc.assert(
    fc.property(amounts, (balances) => {
      const rows = heads.map(({ name }, index) => ({ name, amount: balances[index] }));
      const capital = 0 - creditBalanceOf(rows);
      const sheet = placeRows([...rows, { name: 'Capital Account', amount: capital }], groups, {});
      expect(balanceTotalsOf(amountsOf(sheet)).netWorth).toBe(capital);
    }),
  );
});
