import { categoryKey } from '@insights/domain/categories';
import { isAmountField } from '@insights/domain/figures';
import {
  isSalesMeaning,
  salesMeaning,
  type ImportQuery,
  type LabelMeaning,
} from '@insights/domain/schemas/spreadsheets';
import { excerpt, quoted, remembering, type Cell } from './cells';
import { isContested } from './columns';
import { cellOf, saysTotal, type Entry, type Layout } from './entries';
import type { Findings } from './findings';
import type { HeadingMatcher } from './headings';

const MOST_LABELS = 200;
const UNDONE = /^(?:cancell?ed|void(?:ed)?|deleted|रद्द)$/i;
const OTHER_DEALING =
  /^(?:purchases?|expenses?|(?:sales? |purchase )?return(?:s|ed)?|refund(?:s|ed)?|(?:credit|debit) note|खरीद|खर्च|वापसी)$/i;

/** In a file with a row a sale: a name in the category column, or a mark that says that a row is no sale. */
export interface Label {
  label: string;
  rows: number;
  /** Null until the owner says what it is: sales are never dropped unasked. */
  meaning: LabelMeaning | null;
  notSales: boolean;
}

export interface Labels {
  all: Label[];
  of: (entry: Entry) => Label | undefined;
}

function meaningByName(name: string, match: HeadingMatcher): LabelMeaning | null {
  const found = match(name);
  if (found.marked || isContested(found)) return null;
  if (found.category) return salesMeaning(found.category);
  if (isAmountField(found.builtIn)) return found.builtIn;
  return saysTotal(name) ? 'ignore' : null;
}

function isMark(cell: Cell): boolean {
  return typeof cell === 'string' && (UNDONE.test(cell) || OTHER_DEALING.test(cell));
}

/** A row goes by its category, unless another cell says that it is a purchase, a cancelled bill or the like. */
function rowNamer(
  entries: Entry[],
  { category, others }: Layout,
  meaningOf: (name: Cell) => LabelMeaning | null,
): (entry: Entry) => Cell {
  const marking = others.filter((column) => entries.some((entry) => isMark(cellOf(entry, column))));
  return (entry) => {
    const name = cellOf(entry, category);
    if (marking.length === 0) return name;
    const marks = marking.map((column) => cellOf(entry, column)).filter(isMark);
    const undone = marks.find((mark) => UNDONE.test(String(mark)));
    return undone ?? (isSalesMeaning(meaningOf(name) ?? '') ? (marks[0] ?? name) : name);
  };
}

function requestToPlace(name: Cell): string {
  if (isMark(name)) return `Rows marked ${quoted(name)} are not sales. Choose where they belong, or ignore them.`;
  return `Choose which category or field ${quoted(name)} belongs to.`;
}

export function understandLabels(
  entries: Entry[],
  layout: Layout,
  match: HeadingMatcher,
  choices: ImportQuery['labels'],
  findings: Findings,
): Labels {
  const { category: column } = layout;
  const sales = column ? entries : [];
  const keyOf = remembering((cell: Cell) => categoryKey(excerpt(cell)));
  const chosen = new Map(choices?.map(({ label, meaning }) => [keyOf(label), meaning]));
  const meaningOf = remembering((name) => chosen.get(keyOf(name)) ?? meaningByName(String(name), match));
  const nameOf = rowNamer(sales, layout, meaningOf);
  const labels = new Map<string, Label>();
  const labelOf = remembering((name) => labels.get(keyOf(name)));

  for (const entry of sales) {
    const name = nameOf(entry);
    const known = labelOf(name);
    if (known) known.rows++;
    if (known || name === '') continue;
    if (labels.size === MOST_LABELS) {
      findings.problem(entry.number, `"${column?.heading}" has over ${MOST_LABELS} names. Is it the category column?`);
      break;
    }
    const meaning = meaningOf(name);
    labels.set(keyOf(name), { label: excerpt(name), rows: 1, meaning, notSales: isMark(name) });
    if (!meaning) findings.problem(entry.number, requestToPlace(name));
  }
  return { all: [...labels.values()], of: (entry) => labelOf(nameOf(entry)) };
}
