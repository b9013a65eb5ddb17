export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The database keeps instants as milliseconds; the API speaks ISO 8601. */
export function toInstant(time: number): string {
  return new Date(time).toISOString();
}

export function toInstantOrNull(time: number | null): string | null {
  return time === null ? null : toInstant(time);
}
