import { categoryKey } from '@insights/domain/categories';
import { salesMeaning, type ImportQuery, type LabelMeaning } from '@insights/domain/schemas/spreadsheets';
import { excerpt, quoted, remembering, type Cell } from './cells';
import { isContested } from './columns';
import { cellOf, saysTotal, type Entry, type Layout } from './entries';
import type { Findings } from './findings';
import { isAmountField, type HeadingMatcher } from './headings';

const MOST_LABELS = 200;

/** A name in the category column of a file with a row a sale. */
export interface Label {
  label: string;
  rows: number;
  /** Null until the owner says what it is: sales are never dropped unasked. */
  meaning: LabelMeaning | null;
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

export function understandLabels(
  entries: Entry[],
  { category: column }: Layout,
  match: HeadingMatcher,
  choices: ImportQuery['labels'],
  findings: Findings,
): Labels {
  const keyOf = remembering((cell: Cell) => categoryKey(excerpt(cell)));
  const chosen = new Map(choices?.map(({ label, meaning }) => [keyOf(label), meaning]));
  const labels = new Map<string, Label>();
  const labelOf = remembering((cell) => labels.get(keyOf(cell)));

  for (const entry of column ? entries : []) {
    const cell = cellOf(entry, column);
    const known = labelOf(cell);
    if (known) known.rows++;
    if (known || cell === '') continue;
    if (labels.size === MOST_LABELS) {
      findings.problem(entry.number, `"${column?.heading}" has over ${MOST_LABELS} names. Is it the category column?`);
      break;
    }
    const meaning = chosen.get(keyOf(cell)) ?? meaningByName(String(cell), match);
    labels.set(keyOf(cell), { label: excerpt(cell), rows: 1, meaning });
    if (!meaning) findings.problem(entry.number, `Choose which category or field ${quoted(cell)} belongs to.`);
  }
  return { all: [...labels.values()], of: (entry) => labelOf(cellOf(entry, column)) };
}
