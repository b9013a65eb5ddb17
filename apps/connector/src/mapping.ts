import { BALANCE_FIELDS, type BalanceAmounts, type BalanceField } from '@insights/domain/balance-sheet';
import { exact, sum, type Money } from '@insights/domain/money';
import { nameKey } from './tally/names';
import type { SheetRow, TallyGroup } from './tally/replies';

/** Equity is not posted: the server derives net worth from the other five. */
export const DESTINATIONS = [...BALANCE_FIELDS, 'equity'] as const;

export type Destination = (typeof DESTINATIONS)[number];

export interface PlacedRow extends SheetRow {
  /** Null when nothing tells where the row belongs. */
  destination: Destination | null;
  placedBy: 'settings' | 'name' | 'nature';
}

type Rule = Destination | 'bySide';

function byNameKey<T>(entries: [string, T][]): Map<string, T> {
  return new Map(entries.map(([name, value]) => [nameKey(name), value]));
}

const BUILT_IN_GROUPS = byNameKey<Rule>([
  ['Current Assets', 'currentAssets'],
  ['Fixed Assets', 'fixedAssets'],
  ['Investments', 'fixedAssets'],
  ['Misc. Expenses (ASSET)', 'fixedAssets'],
  ['Current Liabilities', 'currentLiabilities'],
  ['Loans (Liability)', 'loans'],
  ['Suspense A/c', 'bySide'],
  ['Branch / Divisions', 'bySide'],
  ['Capital Account', 'equity'],
]);

const ROWS_WITHOUT_A_GROUP = byNameKey<Destination>([
  ['Profit & Loss A/c', 'equity'],
  ['Unadjusted Forex Gain/Loss', 'equity'],
]);

function placeBuiltIn(group: TallyGroup, amount: Money | null): Destination | null {
  const rule = BUILT_IN_GROUPS.get(nameKey(group.reservedName)) ?? null;
  if (rule !== 'bySide') return rule;
  return (amount ?? 0) < 0 ? 'currentAssets' : 'otherLiabilities';
}

function placeOwn({ primary, revenue, debitByNature }: TallyGroup): Destination | null {
  if (!primary || revenue || debitByNature === null) return null;
  return debitByNature ? 'fixedAssets' : 'otherLiabilities';
}

export function placeRows(rows: SheetRow[], groups: TallyGroup[], overrides: Record<string, Destination>): PlacedRow[] {
  const chosen = byNameKey(Object.entries(overrides));
  const groupsByName = byNameKey(groups.map((group) => [group.name, group]));
  return rows.map((row) => {
    const key = nameKey(row.name);
    const override = chosen.get(key);
    const group = groupsByName.get(key);
    if (override) return { ...row, destination: override, placedBy: 'settings' };
    if (!group) return { ...row, destination: ROWS_WITHOUT_A_GROUP.get(key) ?? null, placedBy: 'name' };
    if (group.reservedName) return { ...row, destination: placeBuiltIn(group, row.amount), placedBy: 'name' };
    return { ...row, destination: placeOwn(group), placedBy: 'nature' };
  });
}

export function creditBalanceOf(rows: SheetRow[]): Money {
  return sum(rows.map(({ amount }) => amount ?? 0));
}

/** Assets are debits, so their sign is flipped. Never an absolute value: a group can stand on its unusual side. */
export function amountsOf(rows: PlacedRow[]): BalanceAmounts {
  const credit = (field: BalanceField): Money => creditBalanceOf(rows.filter((row) => row.destination === field));
  return {
    currentAssets: exact(-credit('currentAssets')),
    fixedAssets: exact(-credit('fixedAssets')),
    currentLiabilities: credit('currentLiabilities'),
    loans: credit('loans'),
    otherLiabilities: credit('otherLiabilities'),
  };
}
