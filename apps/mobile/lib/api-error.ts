export const NO_CONNECTION = 'The server cannot be reached. Check your connection and try again.';

/** The `error` of a reply's body. Some routes add to it, as a conflict adds the server's record. */
export interface ErrorDetail {
  code: string;
  message: string;
  field?: string | undefined;
}

export class ApiError extends Error {
  /** The HTTP status, or 0 when no reply came. */
  readonly status: number;
  readonly detail: ErrorDetail;

  constructor(status: number, detail: ErrorDetail) {
    super(detail.message);
    this.status = status;
    this.detail = detail;
  }

  /** The same request may well succeed later. */
  get isTemporary(): boolean {
    return this.status === 0 || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

/** What to tell the user about any failure. */
export function problemOf(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Try again.';
}
