/** Keeps a many-row insert well under both engines' limits on parameters. */
const ROWS_PER_BATCH = 200;

export function* inBatches<Row>(rows: readonly Row[]): Generator<Row[]> {
  for (let start = 0; start < rows.length; start += ROWS_PER_BATCH) yield rows.slice(start, start + ROWS_PER_BATCH);
}
