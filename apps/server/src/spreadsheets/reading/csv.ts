import { CsvError, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { MAX_ROWS, MAX_TITLE_ROWS, tooManyRows, unreadable } from '../limits';
import { best, tidyCells, type Row, type Sheet } from './cells';
import { isSpeltDate } from './dates';

const EXCEL_ENCODINGS = ['ascii', 'utf-8', 'utf-8-sig', 'utf-16', 'cp1252'];
// These are too easily mistaken for each other to be read. Naming them keeps them from passing as cp1252.
const OTHER_CODE_PAGES = ['cp1251', 'cp1256', 'cp932', 'cp949', 'gb18030'];
const SEPARATORS = ['\t', ';', ',', '|'];
const SAMPLE_ROWS = 2 * MAX_TITLE_ROWS;
const MOST_LINES = MAX_ROWS + MAX_TITLE_ROWS;

function decode(bytes: Buffer): string {
  const includeEncodings = [...EXCEL_ENCODINGS, ...OTHER_CODE_PAGES];
  const { encoding } = chardet.detect(bytes, { includeEncodings, maxBytes: bytes.length, compatNames: false });
  if (!encoding || !EXCEL_ENCODINGS.includes(encoding))
    throw unreadable('The text in this file cannot be read with certainty. Save it as "CSV UTF-8" or as xlsx.');
  return iconv.decode(bytes, encoding.replace('-sig', ''));
}

/** Excel writes a line of bare separators for every formatted row below the data. */
function withoutBlankTail(text: string): string {
  let end = text.length;
  while (end > 0 && ',;\t\r\n '.includes(text.charAt(end - 1))) end--;
  return text.slice(0, end) + (/^.*/.exec(text.slice(end))?.[0] ?? '');
}

/** The rows, or the parser's complaint. */
function split(bytes: Buffer, delimiter: string, mostRows: number): Row[] | CsvError {
  try {
    const rows = parse(bytes, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      to: mostRows,
    });
    return tidyCells(rows, (cell) => cell.trim());
  } catch (error) {
    if (error instanceof CsvError) return error;
    throw error;
  }
}

/** The right separator is the one that sets the dates apart; decimal commas can outnumber it. */
function separatorOf(bytes: Buffer): string {
  const fit = (separator: string): number[] => {
    const sample = split(bytes, separator, SAMPLE_ROWS);
    const rows = sample instanceof CsvError ? [] : sample.filter((row) => row.length > 1);
    return [rows.filter((row) => row.some(isSpeltDate)).length, rows.length];
  };
  const tried = SEPARATORS.map((separator) => ({ separator, score: fit(separator) }));
  const fitting = tried.filter(({ score }) => score.some(Boolean));
  return best(fitting, ({ score }) => score)?.separator ?? ',';
}

export function readCsv(file: Buffer): Sheet {
  const bytes = Buffer.from(withoutBlankTail(decode(file)));
  const rows = split(bytes, separatorOf(bytes), MOST_LINES + 1);
  if (rows instanceof CsvError)
    throw unreadable(`Row ${Number(rows.records) + 1} has a quotation mark that is not closed where its cell ends.`);
  if (rows.length > MOST_LINES) throw tooManyRows();
  return { name: null, rows };
}
