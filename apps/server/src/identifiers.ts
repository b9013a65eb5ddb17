import { hash, randomBytes, randomUUID } from 'node:crypto';

const SEQUENCE_SIZE = 16 ** 8;
let sequence = 0;

const hex = (value: number, width: number): string => value.toString(16).padStart(width, '0');

/** Sorts after every sortable id made before `time`, and before the rest. */
export function earliestIdAt(time: number): string {
  return hex(time, 12);
}

/** An id that sorts by time, and in order of making within a millisecond, so that it can serve as a page's cursor. */
export function sortableId(now: number): string {
  sequence = (sequence + 1) % SEQUENCE_SIZE;
  return earliestIdAt(now) + hex(sequence, 8) + randomUUID().slice(-12);
}

/** A session token or a connector secret. */
export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

export function hashOf(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
