import { errorSchema } from '@insights/domain/schemas/common';
import { newSnapshotSchema, snapshotSchema, type NewSnapshot, type Snapshot } from '@insights/domain/schemas/snapshots';
import * as z from 'zod';
import { Problem, quoted } from './problem';
import type { Target } from './settings';

const PATIENCE_MS = 30_000;

interface Reply {
  status: number;
  body: unknown;
}

export class DayNotBegun extends Problem {
  constructor() {
    super("The server says that this PC's date is in the future.", "Correct this PC's date, and sync again.");
  }
}

async function post({ server, company, secret }: Target, body: object): Promise<Reply> {
  try {
    const reply = await fetch(`${server.replace(/\/$/, '')}/companies/${company}/snapshots`, {
      method: 'POST',
      headers: { authorization: `Bearer ${secret}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
      redirect: 'manual',
      signal: AbortSignal.timeout(PATIENCE_MS),
    });
    return { status: reply.status, body: await reply.json().catch(() => undefined) };
  } catch {
    throw new Problem(`The server at ${server} cannot be reached.`, "Check this PC's network and the address.");
  }
}

function problemOf({ server }: Target, { status, body }: Reply): Problem {
  const error = errorSchema.safeParse(body).data?.error;
  if (status === 429 || status >= 500)
    return new Problem(`The server is busy or down (HTTP ${status}).`, 'Sync again later.');
  if (!error || status === 404)
    return new Problem(
      `${server} did not answer as a Business Insights server does (HTTP ${status}).`,
      "Use the address on the app's company screen.",
    );
  if (status === 401)
    return new Problem(
      'The server does not accept this secret for this company ID.',
      'Check the ID, or create a new secret on the company screen and run "insights-tally setup".',
    );
  if (error.field === 'asOf') return new DayNotBegun();
  return new Problem(`The server refused the figures: ${quoted(error.message)}`, 'Check them with "sync --dry-run".');
}

export async function postSnapshot(target: Target, snapshot: NewSnapshot): Promise<Snapshot> {
  const reply = await post(target, z.encode(newSnapshotSchema, snapshot));
  const stored = snapshotSchema.safeParse(reply.body);
  if (!stored.success) throw problemOf(target, reply);
  return stored.data;
}

/** The secret opens one route alone. A post with no figures stores nothing, and is called invalid only once let in. */
export async function checkSecret(target: Target): Promise<void> {
  const reply = await post(target, {});
  if (reply.status !== 400 || !errorSchema.safeParse(reply.body).success) throw problemOf(target, reply);
}
