import { isAmountField } from '@insights/domain/figures';
import { categoryNameSchema } from '@insights/domain/schemas/companies';
import {
  figureLabel,
  isFigure,
  isSalesMeaning,
  salesMeaning,
  SINGLE_MEANINGS,
  type ColumnMeaning,
  type ImportQuery,
} from '@insights/domain/schemas/spreadsheets';
import { listed } from '@insights/domain/wording';
import { best, cellAt, columnLetters, excerpt, type Cell } from './cells';
import { isNumberedDate, isSpeltDate } from './dates';
import type { HeadingMatch, HeadingMatcher } from './headings';
import type { Table } from './table';

export interface Column {
  index: number;
  /** "Column C" where the file has none. */
  heading: string;
  match: HeadingMatch;
  /** Its first cells that are not blank. */
  values: Cell[];
  meaning: ColumnMeaning;
  /** The owner gave it this meaning. */
  chosen: boolean;
}

export function statusOf(cell: Cell): 'draft' | 'closed' | undefined {
  const text = String(cell).toLowerCase();
  return text === 'draft' || text === 'closed' ? text : undefined;
}

/** A category and a field share this name. */
export function isContested({ category, exact }: HeadingMatch): boolean {
  return category !== undefined && isAmountField(exact);
}

export function findDateColumn(columns: Column[]): Column | undefined {
  const saysDate = ({ heading, match }: Column): boolean => match.builtIn === 'date' || /\bdate\b/i.test(heading);
  const datesIn = (column: Column): number =>
    column.values.filter((cell) => isSpeltDate(cell) || (saysDate(column) && isNumberedDate(cell))).length;
  return best(
    columns.filter((column) => datesIn(column) > 0),
    (column) => [Number(column.match.builtIn === 'date'), datesIn(column), Number(saysDate(column))],
  );
}

/** In a file that marks its sales columns, a bare "Returns" is the field, whatever the categories are called. */
function meaningByHeading({ match, values }: Column, marksSales: boolean): ColumnMeaning {
  const { category, builtIn, marked, exact } = match;
  if (marked) return categoryNameSchema.safeParse(category).success ? salesMeaning(category ?? '') : 'ignore';
  if (category && !(marksSales && exact)) return isContested(match) ? 'ignore' : salesMeaning(category);
  if (builtIn === 'status') return values.some(statusOf) ? builtIn : 'ignore';
  return builtIn === 'note' || isAmountField(builtIn) ? builtIn : 'ignore';
}

/** Gives one of the ignored columns a meaning that no column has yet. */
function assign(columns: Column[], meaning: ColumnMeaning, find: (open: Column[]) => Column | undefined): boolean {
  if (columns.some((column) => column.meaning === meaning)) return true;
  const found = find(columns.filter((column) => !column.chosen && column.meaning === 'ignore'));
  if (found) found.meaning = meaning;
  return found !== undefined;
}

function findSaleColumns(columns: Column[], match: HeadingMatcher): void {
  const named = (meaning: ColumnMeaning, open: Column[]): Column | undefined =>
    open.find((column) => column.match.exact === meaning) ?? open.find((column) => column.match.builtIn === meaning);
  const categoriesIn = ({ values }: Column): number => values.filter((cell) => match(String(cell)).category).length;
  const richest = (open: Column[]): Column | undefined =>
    best(open.filter(categoriesIn), (column) => [categoriesIn(column)]);
  if (!assign(columns, 'category', (open) => richest(open) ?? named('category', open))) return;
  assign(columns, 'amount', (open) => named('amount', open));
  // Beside a single sale these describe the sale: its GST, its remark, whether it is paid. They are not the day's.
  for (const column of columns)
    if (!column.chosen && ['tax', 'note', 'status'].includes(column.meaning)) column.meaning = 'ignore';
}

export function columnsOf({ headings, sample }: Table, match: HeadingMatcher): Column[] {
  return headings.map((heading, index) => ({
    index,
    heading: excerpt(heading) || `Column ${columnLetters(index)}`,
    match: match(heading),
    values: sample.map((row) => cellAt(row, index)).filter((cell) => cell !== ''),
    meaning: 'ignore',
    chosen: false,
  }));
}

/** What each column means: the owner's choice, or else what its contents and heading show. */
export function understandColumns(table: Table, match: HeadingMatcher, choices: ImportQuery['columns']): Column[] {
  const columns = columnsOf(table, match).map((column) => {
    const choice = choices?.find(({ index }) => index === column.index);
    return choice ? { ...column, meaning: choice.meaning, chosen: true } : column;
  });
  assign(columns, 'date', findDateColumn);

  const marksSales = columns.some((column) => column.match.marked);
  for (const column of columns.filter(({ chosen, meaning }) => !chosen && meaning === 'ignore')) {
    const meaning = meaningByHeading(column, marksSales);
    const taken = !isFigure(meaning) && columns.some((other) => other.meaning === meaning);
    if (!taken) column.meaning = meaning;
  }
  if (!columns.some(({ meaning }) => isSalesMeaning(meaning))) findSaleColumns(columns, match);
  return columns;
}

export function namesOf(columns: Column[]): string {
  return listed(columns.map(({ heading }) => `"${heading}"`));
}

function layoutProblem(has: (meaning: ColumnMeaning) => boolean, hasFigures: boolean): string | undefined {
  if (!has('date')) return 'No column holds dates such as 31/03/2026. Choose the date column.';
  if (has('category') && !has('amount')) return 'Choose the column that holds the amount of each sale.';
  if (has('amount') && !has('category')) return 'Choose the column that names the category of each sale.';
  if (has('amount') || hasFigures) return undefined;
  return "No heading matches this company's categories or costs. Choose what each amount column holds.";
}

/** Why the rows cannot be read with these meanings. */
export function columnProblems(columns: Column[]): string[] {
  const having = (meaning: ColumnMeaning): Column[] => columns.filter((column) => column.meaning === meaning);
  const figures = [...new Set(columns.map(({ meaning }) => meaning).filter(isFigure))];
  const contested = having('ignore').filter(({ chosen, match }) => !chosen && isContested(match));
  return [
    ...contested.map(({ heading }) => `"${heading}" is the name of a category and of a field. Choose which it is.`),
    ...SINGLE_MEANINGS.filter((meaning) => having(meaning).length > 1).map(
      (meaning) => `Only one of ${namesOf(having(meaning))} can be the ${meaning}.`,
    ),
    // Columns are added together only when the owner says so.
    ...figures
      .filter((figure) => having(figure).filter(({ chosen }) => !chosen).length > 1)
      .map((figure) => `${namesOf(having(figure))} each look like ${figureLabel(figure)}. Choose what each holds.`),
    layoutProblem((meaning) => having(meaning).length > 0, figures.length > 0),
  ].filter((problem) => problem !== undefined);
}
