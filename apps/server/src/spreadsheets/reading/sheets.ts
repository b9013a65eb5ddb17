import { unreadable } from '../limits';
import type { Sheet } from './cells';
import { readCsv } from './csv';
import { readXlsx } from './xlsx';

const ZIP_SIGNATURE = '504b0304';
const OLD_OFFICE_SIGNATURE = 'd0cf11e0';

/** Goes by the file's first bytes, since phones and browsers give CSV files all kinds of type. */
export async function readSheets(file: Buffer): Promise<Sheet[]> {
  const signature = file.toString('hex', 0, 4);
  if (signature === '') throw unreadable('The file is empty.');
  if (signature === OLD_OFFICE_SIGNATURE)
    throw unreadable('This is an old Excel file (xls), or has a password. Save it as xlsx without one, or as CSV.');
  if (signature === ZIP_SIGNATURE) return readXlsx(file);
  return [readCsv(file)];
}
