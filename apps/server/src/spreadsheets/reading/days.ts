import type { Day } from '@insights/domain/calendar';
import { dayLabel } from '@insights/domain/date-labels';
import { mapAmounts, type Figures } from '@insights/domain/figures';
import { MAX_AMOUNT, type Money } from '@insights/domain/money';
import { AMOUNT_PROBLEMS, type DecimalMark } from '@insights/domain/money-parse';
import { noteSchema } from '@insights/domain/schemas/records';
import { categoryOf, figureLabel, isFigure, isSalesMeaning, type Figure } from '@insights/domain/schemas/spreadsheets';
import { unguardText } from '../text-guard';
import { readAmount } from './amounts';
import { quoted } from './cells';
import { statusOf, type Column } from './columns';
import type { DateOrder } from './dates';
import { cellOf, saysTotal, type Entry, type Layout } from './entries';
import type { Findings } from './findings';
import type { Labels } from './labels';

export interface ImportedDay {
  date: Day;
  figures: Figures;
  markedDraft: boolean;
}

/** Everything that is settled for the whole file before its rows are read. */
export interface RowRules {
  layout: Layout;
  labels: Labels;
  dateOrder: DateOrder;
  decimalMark: DecimalMark;
  today: Day;
  /** Text in a CSV export is guarded against being run as a formula. */
  guardedText: boolean;
  findings: Findings;
}

interface DaySums {
  firstRow: number;
  amounts: Map<Figure, Money>;
  note: string;
  markedDraft: boolean;
}

interface FigureAmount {
  figure: Figure;
  amount: Money;
}

const ORDER_WORDS: Record<DateOrder, string> = { dmy: 'day', mdy: 'month' };

function dayOf(entry: Entry, { layout, dateOrder, today, findings }: RowRules): Day | undefined {
  const day = entry.date[dateOrder];
  if (day && day <= today) return day;
  let cause = 'is not a real date from 1970 on';
  if (day) cause = `is ${dayLabel(day)}, which is in the future`;
  else if (entry.date.dmy ?? entry.date.mdy) cause = `does not have the ${ORDER_WORDS[dateOrder]} first`;
  findings.problem(entry.number, `${quoted(cellOf(entry, layout.date))} ${cause}.`);
  return undefined;
}

/** Where a cell's amount goes; undefined for a sale that is left out. */
function figureOf(entry: Entry, column: Column, { layout, labels, findings }: RowRules): Figure | undefined {
  if (isFigure(column.meaning)) return column.meaning;
  const meaning = labels.of(entry)?.meaning;
  if (meaning && meaning !== 'ignore') return meaning;
  if (cellOf(entry, layout.category) !== '') return undefined;
  if (entry.cells.some(saysTotal)) findings.leaveOut(entry.number);
  else findings.problem(entry.number, 'This row has an amount but no category.');
  return undefined;
}

function amountsOf(entry: Entry, rules: RowRules): FigureAmount[] {
  const amounts: FigureAmount[] = [];
  for (const column of rules.layout.amounts) {
    const cell = cellOf(entry, column);
    const figure = cell !== '' && figureOf(entry, column, rules);
    if (!figure) continue;
    const read = readAmount(cell, rules.decimalMark);
    if ('problem' in read) {
      rules.findings.problem(entry.number, `${column.heading} has ${quoted(cell)}. ${read.problem}`);
      continue;
    }
    if (read.rounded)
      rules.findings.ask('round', entry.number, `Amounts such as ${quoted(cell)} have more than two decimals.`);
    amounts.push({ figure, amount: read.amount });
  }
  return amounts;
}

function addAmounts(day: DaySums, amounts: FigureAmount[], row: number, findings: Findings): void {
  for (const { figure, amount } of amounts) {
    const total = (day.amounts.get(figure) ?? 0) + amount;
    if (total <= MAX_AMOUNT) day.amounts.set(figure, total);
    else findings.problem(row, `${figureLabel(figure)} adds up to too much for one day. ${AMOUNT_PROBLEMS.tooLarge}`);
  }
}

function addNote(day: DaySums, entry: Entry, { layout, guardedText, findings }: RowRules): void {
  const text = String(cellOf(entry, layout.note));
  if (text === '') return;
  const note = noteSchema.safeParse(`${day.note}\n${guardedText ? unguardText(text) : text}`);
  if (note.success) day.note = note.data;
  else findings.problem(entry.number, note.error.issues.map(({ message }) => message).join(' '));
}

function addStatus(day: DaySums, entry: Entry, { layout, findings }: RowRules): void {
  const cell = cellOf(entry, layout.status);
  if (cell === '') return;
  if (!statusOf(cell)) findings.problem(entry.number, `The status ${quoted(cell)} is neither Draft nor Closed.`);
  day.markedDraft ||= statusOf(cell) === 'draft';
}

function toImportedDay([date, { amounts, note, markedDraft }]: [Day, DaySums]): ImportedDay {
  const sales: [string, Money][] = [];
  amounts.forEach((amount, figure) => isSalesMeaning(figure) && sales.push([categoryOf(figure), amount]));
  const figures = {
    salesByCategory: Object.fromEntries(sales),
    note,
    ...mapAmounts((field) => amounts.get(field) ?? 0),
  };
  return { date, figures, markedDraft };
}

/** The days that the rows add up to, in date order. */
export function readDays(entries: Entry[], rules: RowRules): ImportedDay[] {
  const { layout, findings } = rules;
  const days = new Map<Day, DaySums>();
  for (const entry of entries) {
    const date = dayOf(entry, rules);
    const amounts = amountsOf(entry, rules);
    if (!date || (amounts.length === 0 && cellOf(entry, layout.note) === '')) continue;

    let day = days.get(date);
    if (!day) days.set(date, (day = { firstRow: entry.number, amounts: new Map(), note: '', markedDraft: false }));
    else if (!layout.category)
      findings.ask('addUp', entry.number, `Rows ${day.firstRow} and ${entry.number} have the same date.`);
    addAmounts(day, amounts, entry.number, findings);
    addNote(day, entry, rules);
    addStatus(day, entry, rules);
  }
  return [...days].map(toImportedDay).sort((a, b) => (a.date < b.date ? -1 : 1));
}

/** Whether each of a row's amounts is the sum of its column, as in a total that nobody labelled. */
export function sumsColumns(row: Pick<Entry, 'number' | 'cells'>, entries: Entry[], rules: RowRules): boolean {
  const amountIn = (cells: typeof row, column: Column): Money => {
    const read = readAmount(cellOf(cells, column), rules.decimalMark);
    return 'amount' in read ? read.amount : 0;
  };
  const columns = rules.layout.amounts.filter((column) => amountIn(row, column) > 0);
  const sumOf = (column: Column): number => entries.reduce((total, entry) => total + amountIn(entry, column), 0);
  return entries.length > 1 && columns.length > 0 && columns.every((column) => sumOf(column) === amountIn(row, column));
}
