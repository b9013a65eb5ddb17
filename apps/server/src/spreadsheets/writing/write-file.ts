import type { CategoryNames } from '@insights/domain/categories';
import type { DailyRecord } from '@insights/domain/schemas/records';
import type { FileFormat } from '@insights/domain/schemas/spreadsheets';
import { exportColumns, templateColumns, type FileColumn } from './record-table';

async function write(format: FileFormat, columns: FileColumn[], records: DailyRecord[]): Promise<Buffer> {
  const writer = format === 'csv' ? (await import('./csv')).writeCsv : (await import('./xlsx')).writeXlsx;
  return writer(columns, records);
}

export function writeTemplate(format: FileFormat, names: CategoryNames): Promise<Buffer> {
  return write(format, templateColumns(names), []);
}

export function writeExport(
  format: FileFormat,
  company: CategoryNames & { timeZone: string },
  records: DailyRecord[],
): Promise<Buffer> {
  return write(format, exportColumns(company, company.timeZone, records), records);
}
