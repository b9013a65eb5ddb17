import { ApiError } from '../errors';

export const MAX_ROWS = 100_000;
export const MAX_COLUMNS = 250;
export const MAX_UNPACKED_BYTES = 50 * 1024 * 1024;
/** A workbook's sheets are read as full rectangles, empty cells included. */
export const MAX_CELLS = 5_000_000;
/** How far down a file its headings may be. */
export const MAX_TITLE_ROWS = 50;

export function tooLarge(cause: string): ApiError {
  return new ApiError(413, 'too_large', `${cause} Split it, and import each part.`);
}

export function tooManyRows(): ApiError {
  return tooLarge('The file has more than 100,000 rows.');
}

export function unreadable(message: string): ApiError {
  return new ApiError(400, 'unreadable_file', message);
}
