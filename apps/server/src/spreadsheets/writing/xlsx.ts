import { toDecimal } from '@insights/domain/money';
import type { DailyRecord } from '@insights/domain/schemas/records';
import writeExcelFile, { type Cell } from 'write-excel-file/node';
import type { FileColumn } from './record-table';

const NARROWEST_COLUMN = 14;
const TEXT_COLUMN = 22;

/** A workbook spells a character as _x000D_. XML would lose the return, and typed text of that form would change. */
function spellText(text: string): string {
  return text.replace(/_(?=x[\da-f]{4})/gi, '_x005F_').replaceAll('\r', '_x000D_');
}

function cellOf(record: DailyRecord, column: FileColumn): Cell {
  if (column.kind === 'day') return { type: Date, value: new Date(column.of(record)), format: 'dd mmm yyyy' };
  const value = column.of(record);
  if (value === null) return null;
  if (typeof value === 'number') return { type: Number, value: toDecimal(value), format: '#,##0.00' };
  // The text format keeps it text even when someone edits the cell.
  return { type: String, value: spellText(value), format: '@' };
}

export function writeXlsx(columns: FileColumn[], records: DailyRecord[]): Promise<Buffer> {
  const headings = columns.map(({ heading }): Cell => ({ value: spellText(heading), fontWeight: 'bold' }));
  const rows = records.map((record) => columns.map((column) => cellOf(record, column)));
  const widths = columns.map(({ heading, kind }) => ({
    width: Math.max(kind === 'text' ? TEXT_COLUMN : NARROWEST_COLUMN, heading.length + 2),
  }));
  const options = { sheet: 'Daily records', columns: widths, stickyRowsCount: 1, stickyColumnsCount: 1 };
  return writeExcelFile([headings, ...rows], options).toBuffer();
}
