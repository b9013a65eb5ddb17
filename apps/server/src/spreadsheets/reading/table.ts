import { MAX_COLUMNS, MAX_ROWS, MAX_TITLE_ROWS, tooLarge, tooManyRows } from '../limits';
import { isNumber } from './amounts';
import { best, cellAt, isBlankRow, type Cell, type Row } from './cells';
import { isSpeltDate } from './dates';
import type { HeadingMatcher } from './headings';

const SAMPLE_ROWS = 200;

export interface NumberedRow {
  /** From 1, as a spreadsheet program shows it. */
  number: number;
  cells: Row;
}

/** A sheet, parted at its headings. Blank rows are gone. */
export interface Table {
  above: NumberedRow[];
  /** 1 in a file without headings. */
  headingRow: number;
  /** One a column; '' where a column has none. */
  headings: string[];
  body: NumberedRow[];
  /** The start of the body, for telling what columns hold. */
  sample: Row[];
  /** A CSV row with more cells than this has been split at a comma inside a value. */
  width: number;
}

function knowsHeading(match: HeadingMatcher, cell: Cell): boolean {
  const { category, builtIn } = match(String(cell));
  return Boolean(category ?? builtIn);
}

/** The row with the most known headings, or else the most words; -1 if no row could be headings. */
function findHeadings(rows: Row[], isKnown: (cell: Cell) => boolean): number {
  const top = rows.slice(0, MAX_TITLE_ROWS).map((row, index) => {
    const filled = row.filter((cell) => cell !== '');
    const words = filled.filter((cell) => !isNumber(cell)).length;
    return { index, dated: row.some(isSpeltDate), known: filled.filter(isKnown).length, words, filled: filled.length };
  });
  const candidates = top.filter(({ dated, words, filled }) => !dated && words > filled / 2);
  const found = best(candidates, ({ known, words }) => [known, words]);
  if (!found) return -1;
  // Under a row of group names, the lower row names the columns.
  const lower = candidates.find(({ index }) => index === found.index + 1);
  return lower && lower.known > 0 && lower.words === lower.filled ? lower.index : found.index;
}

function usualWidth(rows: Row[]): number {
  const widths = rows.map((row) => row.length);
  return best([...new Set(widths)], (width) => [widths.filter((other) => other === width).length, -width]) ?? 0;
}

export function findTable(rows: Row[], match: HeadingMatcher): Table {
  if (rows.some((row) => row.length > MAX_COLUMNS)) throw tooLarge(`The file has more than ${MAX_COLUMNS} columns.`);
  const isKnown = (cell: Cell): boolean => knowsHeading(match, cell);
  const at = findHeadings(rows, isKnown);
  const [above, body]: [NumberedRow[], NumberedRow[]] = [[], []];
  rows.forEach((cells, index) => {
    if (index !== at && !isBlankRow(cells)) (index < at ? above : body).push({ number: index + 1, cells });
  });
  if (body.length > MAX_ROWS) throw tooManyRows();

  const sample = body.slice(0, SAMPLE_ROWS).map(({ cells }) => cells);
  const width = rows[at]?.length ?? usualWidth(sample);
  // A heading merged over two rows is stored in the upper one.
  const headingAt = (index: number): Cell =>
    cellAt(rows[at], index) || ([cellAt(rows[at - 1], index)].find(isKnown) ?? '');
  const endsInSeparator = sample.every((row) => row.length > width && isBlankRow(row.slice(width)));
  return {
    above,
    headingRow: Math.max(1, at + 1),
    headings: Array.from({ length: width }, (_, index) => String(headingAt(index))),
    body,
    sample,
    width: endsInSeparator ? usualWidth(sample) : width,
  };
}
