import type { Day } from '@insights/domain/calendar';
import { categoryResolver, MAX_ACTIVE_CATEGORIES, categoryKey, type CategoryNames } from '@insights/domain/categories';
import {
  categoryOf,
  isSalesMeaning,
  salesMeaning,
  type ImportQuery,
  type ImportReport,
  type LabelMeaning,
} from '@insights/domain/schemas/spreadsheets';
import { invalid } from '../../errors';
import { unreadable } from '../limits';
import { excerpt, isBlankRow, type Sheet } from './cells';
import { columnProblems, columnsOf, findDateColumn, understandColumns, type Column } from './columns';
import { checkForSwappedDates, settleDateOrder, settleDecimalMark } from './conventions';
import { readDays, sumsColumns, type ImportedDay } from './days';
import { cellOf, layoutOf, sortRows, undatedProblem, type Layout } from './entries';
import { Findings, type FindingsReport } from './findings';
import { headingMatcher, type HeadingMatcher } from './headings';
import { understandLabels, type Label } from './labels';
import { readSheets } from './sheets';
import { findTable, type Table } from './table';
import { askAboutUnplacedColumns } from './unplaced-columns';

const SAMPLES_SHOWN = 3;

export interface ImportingCompany extends CategoryNames {
  currency: string;
  timeZone: string;
  today: Day;
}

export type FileReading = FindingsReport &
  Pick<ImportReport, 'sheets' | 'sheet' | 'columns' | 'labels' | 'newCategories'> & { days: ImportedDay[] };

type RowsRead = Pick<FileReading, 'labels' | 'newCategories' | 'days'>;

interface Reader {
  company: ImportingCompany;
  query: ImportQuery;
  match: HeadingMatcher;
  findings: Findings;
}

function chooseSheet(sheets: Sheet[], { query, match }: Reader): Sheet {
  if (query.sheet !== undefined) {
    const named = sheets.find(({ name }) => name === query.sheet);
    if (!named) throw invalid('The file has no sheet of that name.', 'sheet');
    return named;
  }
  const hasDates = ({ rows }: Sheet): boolean => Boolean(findDateColumn(columnsOf(findTable(rows, match), match)));
  const sheet = (sheets.length > 1 && sheets.find(hasDates)) || sheets[0];
  if (!sheet) throw unreadable('The file is empty.');
  return sheet;
}

/** Gives each category one spelling: the company's, or for a new one the first in the file. Returns the new ones. */
function settleCategories(users: (Column | Label)[], company: CategoryNames): string[] {
  const resolve = categoryResolver(company);
  const added = new Map<string, string>();
  const settled = (name: string): LabelMeaning => {
    if (!resolve(name) && !added.has(categoryKey(name))) added.set(categoryKey(name), name);
    return salesMeaning(resolve(name) ?? added.get(categoryKey(name)) ?? name);
  };
  for (const user of users)
    if (user.meaning && isSalesMeaning(user.meaning)) user.meaning = settled(categoryOf(user.meaning));
  return [...added.values()];
}

function readRows(sheet: Sheet, table: Table, columns: Column[], layout: Layout, reader: Reader): RowsRead {
  const { company, query, match, findings } = reader;
  const { entries, undated } = sortRows(table, layout, company.timeZone, findings);
  const labels = understandLabels(entries, layout, match, query.labels, findings);
  const newCategories = settleCategories([...columns, ...labels.all], company);
  if (company.categories.length + newCategories.length > MAX_ACTIVE_CATEGORIES)
    findings.problem(
      table.headingRow,
      `A company has at most ${MAX_ACTIVE_CATEGORIES} categories. Add fewer new ones.`,
    );
  if (!layout.category) askAboutUnplacedColumns(layout, table.headingRow, findings);
  if (entries.length === 0) findings.problem(table.headingRow, 'No row has both a date and an amount.');

  const dateOrder = settleDateOrder(entries, layout, query.dateOrder, findings);
  const decimalMark = settleDecimalMark(entries, layout, { ...query, currency: company.currency }, findings);
  if (!dateOrder || !decimalMark) return { labels: labels.all, newCategories, days: [] };

  checkForSwappedDates(entries, layout, dateOrder, findings);
  const rules = { layout, labels, dateOrder, decimalMark, today: company.today, guardedText: !sheet.name, findings };
  for (const row of undated) {
    const couldBeTotal = row === table.body.at(-1) && cellOf(row, layout.category) === '';
    if (couldBeTotal && sumsColumns(row, entries, rules)) findings.leaveOut(row.number);
    else findings.problem(row.number, undatedProblem(row, layout));
  }
  return { labels: labels.all, newCategories, days: readDays(entries, rules) };
}

/** Everything that can be known of an import without the database. */
export async function readFile(file: Buffer, company: ImportingCompany, query: ImportQuery): Promise<FileReading> {
  const findings = new Findings(query);
  const reader = { company, query, match: headingMatcher(company), findings };
  const sheets = (await readSheets(file)).filter(({ rows }) => !rows.every(isBlankRow));
  const sheet = chooseSheet(sheets, reader);
  const table = findTable(sheet.rows, reader.match);
  const columns = understandColumns(table, reader.match, query.columns);

  const layout = layoutOf(columns);
  const obstacles = table.body.length > 0 ? columnProblems(columns) : ['The file has no rows below its headings.'];
  for (const message of obstacles) findings.problem(table.headingRow, message);
  const read: RowsRead =
    layout && obstacles.length === 0
      ? readRows(sheet, table, columns, layout, reader)
      : { labels: [], newCategories: settleCategories(columns, company), days: [] };

  findings.report.problems.sort((a, b) => a.row - b.row);
  findings.report.leftOutRows.sort((a, b) => a - b);
  return {
    ...findings.report,
    ...read,
    sheets: sheets.flatMap(({ name }) => name ?? []),
    sheet: sheet.name,
    columns: columns
      .filter(({ index }) => table.headings[index] || table.body.some(({ cells }) => cells[index]))
      .map(({ index, heading, meaning, values }) => ({
        index,
        heading,
        meaning,
        samples: values.slice(0, SAMPLES_SHOWN).map(excerpt),
      })),
  };
}
