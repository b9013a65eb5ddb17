import { counted, NO_PERMISSION } from '@insights/domain/wording';
import { HOUR_MS, MINUTE_MS } from './time';

/** A refusal that the caller is told about. `details` joins the code and message in the reply. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

/** Something that the operator must put right; the program prints the message alone and stops. */
export class SetupError extends Error {}

export function invalid(message: string, field?: string): ApiError {
  return new ApiError(400, 'invalid', message, field ? { field } : {});
}

export function notSignedIn(): ApiError {
  return new ApiError(401, 'not_signed_in', 'Sign in to continue.');
}

export function noPermission(): ApiError {
  return new ApiError(403, 'no_permission', NO_PERMISSION);
}

export function absent(message: string): ApiError {
  return new ApiError(404, 'not_found', message);
}

export function tooOften(problem: string, waitMs: number): ApiError {
  const wait =
    waitMs > HOUR_MS ? counted(Math.ceil(waitMs / HOUR_MS), 'hour') : counted(Math.ceil(waitMs / MINUTE_MS), 'minute');
  return new ApiError(429, 'too_often', `${problem} Try again in ${wait}.`, { retryAfter: Math.ceil(waitMs / 1000) });
}

/** Another request changed what this one stood on. A 503 makes the app try again. */
export function overtaken(): ApiError {
  return new ApiError(503, 'try_again', 'Something changed at the same moment. Try again.');
}

export function messageOf(error: unknown): string {
  if (error instanceof AggregateError) return messageOf(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}
