/** A failure that the user can put right. Its message is the cause and then the cure. */
export class Problem extends Error {
  constructor(cause: string, cure: string) {
    super(`${cause} ${cure}`);
  }
}

const LONGEST_QUOTE = 120;

/** Outside text as it appears in a message: in quotes, and short. */
export function quoted(text: string): string {
  const trimmed = text.trim();
  return `"${trimmed.length > LONGEST_QUOTE ? `${trimmed.slice(0, LONGEST_QUOTE)}...` : trimmed}"`;
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
