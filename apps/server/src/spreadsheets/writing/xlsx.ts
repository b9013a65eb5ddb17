import { toDecimal } from '@insights/domain/money';
import type { DailyRecord } from '@insights/domain/schemas/records';
import writeExcelFile, { type Cell } from 'write-excel-file/node';
import type { FileColumn } from './record-table';

const NARROWEST_COLUMN = 14;
const TEXT_COLUMN = 22;

/** Characters that XML would lose, and an underscore that would read as the start of a spelling such as _x000D_. */
const NEEDS_SPELLING = /[\r\uFFFD-\uFFFF]|_(?=x[\da-f]{4})/gi;

function spellCharacter(character: string): string {
  return `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
}

function spellText(text: string): string {
  // The writer looks texts up in a plain object, so "constructor" as it stands would corrupt the file.
  return text.replace(text in Object.prototype ? /^./ : NEEDS_SPELLING, spellCharacter);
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
