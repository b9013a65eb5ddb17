import type { ImportQuery } from '@insights/domain/schemas/spreadsheets';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/node';
import { readFile, type ImportingCompany } from '../../src/spreadsheets/reading/read-file';

export const COMPANY: ImportingCompany = {
  categories: ['Retail', 'Wholesale'],
  removedCategories: [],
  formerCategoryNames: [],
  currency: 'INR',
  timeZone: 'Asia/Kolkata',
  today: '2026-05-10',
};

export const read = (file: string | Buffer, query: ImportQuery = {}, company: Partial<ImportingCompany> = {}) =>
  readFile(Buffer.from(file), { ...COMPANY, ...company }, query);

export async function problemsOf(...call: Parameters<typeof read>) {
  return (await read(...call)).problems.map(({ row, message }) => `${row}: ${message}`);
}

/** Each day's figures that are not zero or empty, in hundredths. A file with problems throws them. */
export async function daysOf(...call: Parameters<typeof read>) {
  const { days, problems } = await read(...call);
  if (problems.length > 0) throw new Error(JSON.stringify(problems));
  return Object.fromEntries(
    days.map(({ date, figures: { salesByCategory, ...fields } }) => [
      date,
      Object.fromEntries([...Object.entries(salesByCategory), ...Object.entries(fields)].filter(([, value]) => value)),
    ]),
  );
}

export const dateCell = (day: string) => ({ type: Date, value: new Date(day), format: 'dd/mm/yyyy' });

export const workbook = (sheets: Record<string, any[][]>) =>
  writeExcelFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();

/** A workbook with the XML of its first sheet changed. */
export function withSheetXml(file: Buffer, change: (xml: string) => string): Buffer {
  const parts = unzipSync(file);
  const name = 'xl/worksheets/sheet1.xml';
  return Buffer.from(zipSync({ ...parts, [name]: strToU8(change(strFromU8(parts[name]))) }, { level: 1 }));
}
