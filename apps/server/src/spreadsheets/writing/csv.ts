import { spellAmount } from '@insights/domain/money-parse';
import type { DailyRecord } from '@insights/domain/schemas/records';
import { stringify } from 'csv-stringify/sync';
import { guardText } from '../text-guard';
import type { FileColumn } from './record-table';

function cellOf(record: DailyRecord, column: FileColumn): string {
  if (column.kind !== 'money') return guardText(column.of(record) ?? '');
  const amount = column.of(record);
  return amount === null ? '' : spellAmount(amount);
}

/** Without the byte order mark, Excel would show Hindi as Latin letters. */
export function writeCsv(columns: FileColumn[], records: DailyRecord[]): Buffer {
  const rows = records.map((record) => columns.map((column) => cellOf(record, column)));
  const headings = columns.map(({ heading }) => heading);
  return Buffer.from(
    stringify([headings, ...rows], { bom: true, record_delimiter: 'windows', quoted_match: /[;\t\r\n]/ }),
  );
}
