import { isDay, type Day } from '@insights/domain/calendar';
import type { Money } from '@insights/domain/money';
import { roundToMoney } from '@insights/domain/money-parse';
import { Problem, quoted } from '../problem';
import { descend, openEnvelope, textAt, type XmlElement } from './envelope';
import { nameKey } from './names';

export interface TallyCompany {
  name: string;
  guid: string | undefined;
  /** Null if Tally gave no real date. */
  booksFrom: Day | null;
  educational: boolean;
}

export interface TallyGroup {
  name: string;
  /** Tally's own name for a built-in group, which survives a rename. Empty for a user's own group. */
  reservedName: string;
  primary: boolean;
  revenue: boolean;
  /** Null if Tally did not say. */
  debitByNature: boolean | null;
}

export interface SheetRow {
  name: string;
  /** A credit is positive and a debit negative. Null is an empty cell. */
  amount: Money | null;
}

// Thirteen whole digits is the most that stays exact. Decimals past the second may only be zeros.
const PLAIN_DECIMAL = /^(-?)(\d{1,13})(?:\.(\d{1,2})0*)?$/;

function unexpectedLayout(what: string): Problem {
  return new Problem(
    `Tally's ${what} is not laid out as expected.`,
    "Switch off any add-on (TDL) that changes Tally's reports, and sync again.",
  );
}

/** By full path, since the counters under CMPINFO have the same tags as the rows. */
function collectionRows(xml: string, tag: string): (XmlElement & { name: string })[] {
  const collection = descend(openEnvelope(xml), 'BODY', 'DATA', 'COLLECTION');
  if (!collection) throw unexpectedLayout(`${tag.toLowerCase()} list`);
  return collection.children.flatMap((row) => {
    const name = row.attributes.NAME;
    return row.tag === tag && name ? [{ ...row, name }] : [];
  });
}

function logicalAt(row: XmlElement, tag: string): boolean | null {
  const text = textAt(row, tag);
  return text === 'Yes' || text === 'No' ? text === 'Yes' : null;
}

function dayAt(row: XmlElement, tag: string): Day | null {
  const day = textAt(row, tag)?.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  return day && isDay(day) ? day : null;
}

export function parseCompanies(xml: string): TallyCompany[] {
  return collectionRows(xml, 'COMPANY').map((row) => ({
    name: row.name,
    guid: textAt(row, 'GUID') || undefined,
    booksFrom: dayAt(row, 'BOOKSFROM'),
    educational: logicalAt(row, 'EDUMODE') === true,
  }));
}

export function parseGroups(xml: string): TallyGroup[] {
  return collectionRows(xml, 'GROUP').map((row) => ({
    name: row.name,
    reservedName: row.attributes.RESERVEDNAME ?? '',
    primary: textAt(row, 'PARENT') === 'Primary',
    revenue: logicalAt(row, 'ISREVENUE') === true,
    debitByNature: logicalAt(row, 'ISDEEMEDPOSITIVE'),
  }));
}

function parseAmount(text: string, rowName: string): Money | null {
  if (text === '') return null;
  const [, sign, whole, fraction = ''] = PLAIN_DECIMAL.exec(text) ?? [];
  if (whole) return roundToMoney({ negative: sign === '-', whole, fraction });
  throw new Problem(
    `The amount ${quoted(text)} of ${quoted(rowName)} is not a plain number with up to two decimals.`,
    'Have Tally show its balance sheet in the base currency, with no scale factor, and sync again.',
  );
}

function parseRow(label: XmlElement, cell: XmlElement | undefined): SheetRow {
  const name = label.tag === 'BSNAME' && textAt(label, 'DSPACCNAME', 'DSPDISPNAME');
  const [amount, ...others] = cell?.tag === 'BSAMT' ? cell.children.filter(({ tag }) => tag === 'BSMAINAMT') : [];
  if (!name || !amount || others.length + amount.children.length > 0) throw unexpectedLayout('balance sheet');
  return { name, amount: parseAmount(amount.text.trim(), name) };
}

/** The report has no element for a row: names and amounts simply take turns. */
export function parseBalanceSheet(xml: string): SheetRow[] {
  const parts = openEnvelope(xml).children;
  const rows = parts.flatMap((part, index) => (index % 2 === 0 ? [parseRow(part, parts[index + 1])] : []));
  if (new Set(rows.map(({ name }) => nameKey(name))).size < rows.length) throw unexpectedLayout('balance sheet');
  if (rows.every(({ amount }) => amount === null))
    throw new Problem("Tally's balance sheet has no amounts.", 'Check that this company holds your books to date.');
  return rows;
}
