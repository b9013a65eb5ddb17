import { BALANCE_LABELS, balanceTotalsOf, type BalanceAmounts } from '@insights/domain/balance-sheet';
import { dayLabel } from '@insights/domain/date-labels';
import { toDecimal, type Money } from '@insights/domain/money';
import { creditBalanceOf, type Destination, type PlacedRow } from './mapping';
import { quoted } from './problem';
import type { Reading } from './reading';

const DESTINATION_LABELS: Record<Destination, string> = { ...BALANCE_LABELS, equity: 'Equity, not posted' };

// No currency sign: neither Tally's report nor the secret tells the currency.
const digits = new Intl.NumberFormat('en-IN', { minimumFractionDigits: 2 });

function spell(amount: Money): string {
  return digits.format(toDecimal(amount));
}

/** As Tally shows it, so that the two can be compared by eye. */
function spellWithSide(amount: Money | null): string {
  return amount ? `${spell(Math.abs(amount))} ${amount < 0 ? 'Dr' : 'Cr'}` : 'nil';
}

function tableLine(label: string, amount: string): string {
  return `  ${label.padEnd(28)} ${amount.padStart(22)}`;
}

function placeLabel({ destination, placedBy }: PlacedRow): string {
  if (!destination) return 'unknown';
  return DESTINATION_LABELS[destination] + (placedBy === 'settings' ? ' (from the settings)' : '');
}

export function heading({ name, asOf }: Reading): string {
  return `${quoted(name)} as of ${dayLabel(asOf)}`;
}

export function rowLines({ rows }: Reading): string[] {
  return rows.map((row) => `${tableLine(row.name, spellWithSide(row.amount))}  -> ${placeLabel(row)}`);
}

export function figureLines(amounts: BalanceAmounts): string[] {
  const figures = Object.entries({ ...amounts, ...balanceTotalsOf(amounts) }) as [keyof typeof BALANCE_LABELS, Money][];
  return figures.map(([figure, amount]) => tableLine(BALANCE_LABELS[figure], spell(amount)));
}

export function noteLines({ rows, notes }: Reading): string[] {
  const ownGroups = rows
    .filter(({ amount, placedBy }) => amount && placedBy === 'nature')
    .map((row) => `Your own group ${quoted(row.name)} is counted under ${placeLabel(row)}.`);
  const gap = Math.abs(creditBalanceOf(rows));
  const imbalance = gap ? [`Tally's two sides differ by ${spell(gap)}, its "Difference in opening balances".`] : [];
  return [...notes, ...ownGroups, ...imbalance].map((note) => `Note: ${note}`);
}
