import { isFigure, type ColumnMeaning } from '@insights/domain/schemas/spreadsheets';
import { cellAt, quoted, remembering, type Cell } from './cells';
import type { Column } from './columns';
import { readDate, type DateReadings } from './dates';
import type { Findings } from './findings';
import type { NumberedRow, Table } from './table';

const TOTAL_WORDS = /^(?:grand |sub[- ]?)?totals?\b|\btotals?:?$|^(?:sum|average|कुल|कुल योग|योग):?$/i;

/** The columns that are read, by their job. */
export interface Layout {
  date: Column;
  /** Each column of figures, and the amount column of a file with a row a sale. */
  amounts: Column[];
  category?: Column;
  note?: Column;
  status?: Column;
  /** Those that have no meaning, and that the owner has not set aside. */
  others: Column[];
}

/** A row with a date and something to import. */
export interface Entry extends NumberedRow {
  date: DateReadings;
}

export interface SortedRows {
  entries: Entry[];
  /** They have amounts but no date, and are not called totals. */
  undated: NumberedRow[];
}

export function layoutOf(columns: Column[]): Layout | undefined {
  const find = (meaning: ColumnMeaning): Column | undefined => columns.find((column) => column.meaning === meaning);
  const date = find('date');
  const amounts = columns.filter(({ meaning }) => isFigure(meaning) || meaning === 'amount');
  const others = columns.filter(({ meaning, chosen }) => meaning === 'ignore' && !chosen);
  return date && { date, amounts, others, category: find('category'), note: find('note'), status: find('status') };
}

export function cellOf({ cells }: NumberedRow, column: Column | undefined): Cell {
  return column ? cellAt(cells, column.index) : '';
}

export function saysTotal(cell: Cell): boolean {
  return TOTAL_WORDS.test(String(cell));
}

function hasDigits(row: NumberedRow, { amounts }: Layout): boolean {
  return amounts.some((column) => /\p{Nd}/u.test(String(cellOf(row, column))));
}

/** Headings that come again lower down are harmless, unless they have changed places. */
function movesHeadings(row: NumberedRow, { amounts }: Layout, headings: string[]): boolean {
  return amounts.some((column) => {
    const cell = String(cellOf(row, column));
    return cell !== '' && cell !== headings[column.index] && headings.includes(cell);
  });
}

/** Parts the rows that hold figures from titles, subheadings, totals and days left empty. */
export function sortRows(table: Table, layout: Layout, timeZone: string, findings: Findings): SortedRows {
  const dateIn = remembering((cell) => readDate(cell, timeZone));
  const contents = [...layout.amounts, layout.note];
  const sorted: SortedRows = { entries: [], undated: [] };

  for (const row of table.above)
    if (dateIn(cellOf(row, layout.date)) && layout.amounts.some((column) => /^[\d.,]+$/.test(`${cellOf(row, column)}`)))
      findings.problem(row.number, `This row has figures, but the headings are below it, in row ${table.headingRow}.`);

  let date: DateReadings | null = null;
  for (const row of table.body) {
    if (date && isSaleWithoutDate(row, layout, table))
      findings.ask('dateAbove', row.number, 'This sale has no date of its own.');
    else date = dateIn(cellOf(row, layout.date));
    if (date && row.cells.length > table.width)
      findings.problem(
        row.number,
        'This row has more cells than there are headings. Put "1,250" and the like in quotes.',
      );
    else if (date && contents.some((column) => cellOf(row, column) !== ''))
      sorted.entries.push({ number: row.number, cells: row.cells, date });
    else if (movesHeadings(row, layout, table.headings))
      findings.problem(row.number, 'The headings come again here in another order. Import each table by itself.');
    else if (isLeftOut(row, layout, table)) findings.leaveOut(row.number);
    else sorted.undated.push(row);
  }
  return sorted;
}

/** Many books write a date once, beside the day's first sale. */
function isSaleWithoutDate(row: NumberedRow, layout: Layout, table: Table): boolean {
  return cellOf(row, layout.date) === '' && cellOf(row, layout.category) !== '' && !isLeftOut(row, layout, table);
}

function isLeftOut(row: NumberedRow, layout: Layout, { headings }: Table): boolean {
  const repeatsHeadings = layout.amounts.every((column) => cellOf(row, column) === headings[column.index]);
  const isTotal = row.cells.some((cell, index) => index !== layout.note?.index && saysTotal(cell));
  return repeatsHeadings || isTotal || !hasDigits(row, layout);
}

export function undatedProblem(row: NumberedRow, layout: Layout): string {
  const cell = cellOf(row, layout.date);
  return cell === '' ? 'This row has amounts but no date.' : `${quoted(cell)} is not a date such as 31/03/2026.`;
}
