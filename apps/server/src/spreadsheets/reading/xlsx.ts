import { zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { fromBufferPromise } from 'yauzl';
import { ApiError } from '../../errors';
import { MAX_CELLS, MAX_UNPACKED_BYTES, tooLarge, unreadable } from '../limits';
import { remembering, tidyCells, type Cell, type Sheet } from './cells';

const XML_PART = /\.xml(\.rels)?$/;
const FILLED_CELL = /<(?:\w+:)?c (?:[^<>]* )?r="([A-Z]+)(\d+)"[^<>]*(?<!\/)>/g;
const ERROR_TYPE = /(<(?:\w+:)?c [^<>]*)\bt="e"/g;
const UNCALCULATED_CELL =
  /<c r="(\w+)"(?![^<>]*t="str")[^<>]*><f\b[^<>]*(?:\/>|>[^<]*<\/f>)(?:<v ?\/>|<v><\/v>)?<\/c>/g;

/** The size of the rectangle that holds a sheet's values. */
function areaOf(xml: string): number {
  let [rows, last] = [0, ''];
  for (const cell of xml.matchAll(FILLED_CELL)) {
    const letters = cell[1] ?? '';
    rows = Math.max(rows, Number(cell[2]));
    if (letters.length > last.length || (letters.length === last.length && letters > last)) last = letters;
  }
  return rows * [...last].reduce((count, letter) => count * 26 + letter.charCodeAt(0) - 64, 0);
}

/** The reader would pass #DIV/0! and a formula that has no result on as blanks, and so as zeros. */
function withFaultsAsText(xml: string): string {
  return xml.replace(ERROR_TYPE, '$1t="str"').replace(UNCALCULATED_CELL, '<c r="$1" t="str"><v>#UNCALCULATED</v></c>');
}

/**
 * The workbook again, stored without compression, so that the reader sees only bytes that were counted.
 * yauzl stops a part as soon as it outgrows the size that it declares.
 */
async function repack(file: Buffer): Promise<Buffer> {
  const archive = await fromBufferPromise(file, { validateEntrySizes: true });
  const parts: Record<string, Buffer> = {};
  let [bytes, cells] = [0, 0];
  for await (const entry of archive.eachEntry()) {
    if (!XML_PART.test(entry.fileName)) continue;
    bytes += entry.uncompressedSize;
    if (bytes > MAX_UNPACKED_BYTES) throw tooLarge('The workbook unpacks to more than 50 MB.');
    const part = Buffer.alloc(entry.uncompressedSize);
    let filled = 0;
    for await (const chunk of await archive.openReadStreamPromise(entry)) filled += chunk.copy(part, filled);
    // Latin-1 gives every byte back as it was.
    const xml = part.toString('latin1');
    cells += areaOf(xml);
    if (cells > MAX_CELLS) throw tooLarge('The workbook spreads over more than 5,000,000 cells.');
    const mended = withFaultsAsText(xml);
    parts[entry.fileName] = mended === xml ? part : Buffer.from(mended, 'latin1');
  }
  const packed = zipSync(parts, { level: 0 });
  return Buffer.from(packed.buffer, packed.byteOffset, packed.length);
}

// Workbooks have no time zone; the reader gives their wall-clock time as UTC.
const dayAt = remembering((instant) => new Date(instant).toJSON()?.slice(0, 10) ?? '#####');

function toCell(value: unknown): Cell {
  if (typeof value === 'number') return value;
  if (value instanceof Date) return dayAt(value.getTime());
  return String(value ?? '');
}

export async function readXlsx(file: Buffer): Promise<Sheet[]> {
  try {
    const sheets = await readExcelFile(await repack(file));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: tidyCells(data, toCell) }));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw unreadable('This file is damaged, or is not an Excel workbook. Save it again as xlsx or CSV.');
  }
}
