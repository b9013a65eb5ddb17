import type { BalanceAmounts } from '@insights/domain/balance-sheet';
import type { Day } from '@insights/domain/calendar';
import { listed } from '@insights/domain/wording';
import { chooseBooks } from './books';
import { amountsOf, placeRows, type PlacedRow } from './mapping';
import { Problem, quoted } from './problem';
import type { Source } from './settings';
import { parseBalanceSheet, parseCompanies, parseGroups, type TallyCompany } from './tally/replies';
import { balanceSheetRequest, companiesRequest, groupsRequest } from './tally/requests';
import { askTally } from './tally/transport';

export interface Reading {
  name: string;
  asOf: Day;
  rows: PlacedRow[];
  notes: string[];
}

export async function listOpenCompanies(tally: string): Promise<TallyCompany[]> {
  return parseCompanies(await askTally(tally, companiesRequest()));
}

export async function readSheet(source: Source, today: Day): Promise<Reading> {
  const { name, period, notes } = chooseBooks(await listOpenCompanies(source.tally), source, today);
  const groups = parseGroups(await askTally(source.tally, groupsRequest(name)));
  const rows = parseBalanceSheet(await askTally(source.tally, balanceSheetRequest(name, period)));
  return { name, asOf: period.to, rows: placeRows(rows, groups, source.overrides), notes };
}

/** The five amounts to post, provided that every amount on the sheet has a place. */
export function certainAmounts({ rows }: Reading): BalanceAmounts {
  const unknown = rows.filter(({ amount, destination }) => amount && !destination);
  if (unknown.length === 0) return amountsOf(rows);
  throw new Problem(
    `The connector does not know where to put ${listed(unknown.map(({ name }) => quoted(name)))}.`,
    'Give each such row a destination under "overrides" in the settings file.',
  );
}
