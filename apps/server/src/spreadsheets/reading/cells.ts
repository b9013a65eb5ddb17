/** Trimmed text, or a workbook's number. A workbook's date arrives as `YYYY-MM-DD`, and a blank as ''. */
export type Cell = string | number;
export type Row = Cell[];

export interface Sheet {
  /** Null for a CSV file. */
  name: string | null;
  rows: Row[];
}

const LONGEST_EXCERPT = 60;

export function cellAt(row: Row | undefined, index: number): Cell {
  return row?.[index] ?? '';
}

/** Converts what a parser gave, in place, so that a large file is not held twice. */
export function tidyCells<Raw>(rows: Raw[][], tidy: (cell: Raw) => Cell): Row[] {
  for (const row of rows as unknown[][])
    for (let index = 0; index < row.length; index++) row[index] = tidy(row[index] as Raw);
  return rows as unknown[] as Row[];
}

export function isBlankRow(row: Row): boolean {
  return row.every((cell) => cell === '');
}

export function excerpt(cell: Cell): string {
  const text = String(cell).replace(/[\s\p{Cc}]+/gu, ' ');
  return text.length > LONGEST_EXCERPT ? `${text.slice(0, LONGEST_EXCERPT)}…` : text;
}

export function quoted(cell: Cell): string {
  return `"${excerpt(cell)}"`;
}

/** A, B … Z, AA, as spreadsheet programs name columns. */
export function columnLetters(index: number): string {
  return (index < 26 ? '' : columnLetters(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));
}

/** The first of those that score highest. Scores compare item by item. */
export function best<Item>(items: readonly Item[], scoreOf: (item: Item) => number[]): Item | undefined {
  const scored = items.map((item) => ({ item, score: scoreOf(item) }));
  scored.sort((a, b) => b.score.map((part, place) => part - (a.score[place] ?? 0)).find(Boolean) ?? 0);
  return scored[0]?.item;
}

/** Dates and names repeat down a file, so each spelling is worked out once. */
export function remembering<Result>(read: (cell: Cell) => Result): (cell: Cell) => Result {
  const known = new Map<Cell, Result>();
  return (cell) => {
    let result = known.get(cell);
    if (result === undefined) known.set(cell, (result = read(cell)));
    return result;
  };
}
