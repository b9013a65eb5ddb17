import { MAX_AMOUNT, type Money } from '@insights/domain/money';
import {
  AMOUNT_PROBLEMS,
  readNumber,
  roundToMoney,
  type DecimalMark,
  type WrittenNumber,
} from '@insights/domain/money-parse';
import type { Cell } from './cells';

export type CellAmount = { amount: Money; rounded: boolean } | { problem: string };

/** What a cell says about the file's decimal mark: it needs one, or it is a different amount with each. */
export type MarkEvidence = 'point' | 'comma' | 'unclearPoint' | 'unclearComma';

const PLAIN = /^(\d+)(?:\.(\d\d?))?$/;
const NIL = /^(?:(?:\p{Sc}|Rs\.?)?\s*[-–—−]+|nil|(?:shop )?closed|holiday|no sales?|छुट्टी|बंद)$/iu;
const BRACKETED = /^(\D*)\((.*)\)$/;
const EXPONENT = /^\d+(?:[.,]\d+)?e[+-]?\d\d?$/i;
const plainDigits = new Intl.NumberFormat('en-US', { useGrouping: false, maximumFractionDigits: 9 });

/** Excel keeps fifteen digits; what lies beyond them, or beyond nine decimals, is the noise of binary fractions. */
function spellNumber(value: number): string {
  const shortest = String(value);
  return PLAIN.test(shortest) ? shortest : plainDigits.format(Number(value.toPrecision(15)));
}

function readWritten(cell: Cell, mark: DecimalMark): WrittenNumber | null {
  if (typeof cell === 'number') return readWritten(spellNumber(cell), '.');
  const plain = mark === '.' && PLAIN.exec(cell);
  if (plain) return { negative: false, whole: plain[1] ?? '', fraction: plain[2] ?? '' };
  if (NIL.test(cell)) return { negative: false, whole: '0', fraction: '' };
  if (EXPONENT.test(cell))
    return cell.includes(mark === '.' ? ',' : '.') ? null : readWritten(Number(cell.replace(',', '.')), mark);
  // Accountants write a negative amount in brackets.
  return readNumber(cell.normalize('NFKC').replace(BRACKETED, '-$1$2'), mark);
}

export function isNumber(cell: Cell): boolean {
  return readWritten(cell, '.') !== null || readWritten(cell, ',') !== null;
}

export function readAmount(cell: Cell, mark: DecimalMark): CellAmount {
  const written = readWritten(cell, mark);
  if (!written) return { problem: `This is not an amount such as 1250${mark}50.` };
  const amount = Math.abs(roundToMoney(written));
  if (written.negative && amount > 0) return { problem: AMOUNT_PROBLEMS.negative };
  if (amount > MAX_AMOUNT) return { problem: AMOUNT_PROBLEMS.tooLarge };
  return { amount, rounded: written.fraction.length > 2 && /[1-9]/.test(written.fraction.slice(2)) };
}

export function markEvidence(cell: Cell): MarkEvidence | null {
  if (typeof cell === 'number' || cell === '') return null;
  if (PLAIN.test(cell)) return cell.includes('.') ? 'point' : null;
  const [withPoint, withComma] = [readWritten(cell, '.'), readWritten(cell, ',')];
  if (!withPoint) return withComma ? 'comma' : null;
  if (!withComma) return 'point';
  if (withPoint.fraction) return 'unclearPoint';
  return withComma.fraction ? 'unclearComma' : null;
}
