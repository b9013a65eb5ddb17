import { figuresOf } from '@insights/domain/figures';
import { appliedRecordSchema, saveSchema, type DailyRecord } from '@insights/domain/schemas/records';
import * as z from 'zod';
import type { Request } from '../api';
import { ApiError } from '../api-error';
import { recordPath, serverCopyIn } from '../records/record-api';
import type { QueuedAction, Refusal } from './formats';

export type Send = (request: Request) => Promise<unknown>;

/** The server's last word on an action. `record` is the day as it stands: null for none, undefined if it did not say. */
export type Outcome =
  | { refusal: null; record: DailyRecord | null; version?: number }
  | { refusal: Refusal; record: DailyRecord | undefined };

function requestFor({ kind, id, company, date, base, figures, editedAt }: QueuedAction): Request {
  const path = recordPath(company.id, date);
  const stamp = { saveId: id, baseVersion: base.version };
  if (kind === 'delete') return { method: 'DELETE', path, params: stamp };
  if (kind === 'submit') return { method: 'POST', path: `${path}/submit`, body: stamp };
  return { method: 'PUT', path, body: z.encode(saveSchema, { ...figures, ...stamp, updatedAt: editedAt }) };
}

/** A reply that is not in the API's form came from something on the way, such as a hotel's Wi-Fi, and settles nothing. */
function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && !error.isTemporary && error.status !== 401 && error.detail.code !== 'unexpected_reply'
  );
}

function outcomeOfRefusal({ kind }: QueuedAction, error: ApiError): Outcome {
  const { code, message } = error.detail;
  const nothingLeftToDo = code === 'record_deleted' || (kind === 'delete' && error.status === 404);
  if (nothingLeftToDo) return { refusal: null, record: null };
  const record = serverCopyIn(error);
  return { refusal: { code, message, serverCopy: record ? figuresOf(record) : null }, record };
}

/** Sends one action. It rejects when the action must be tried again. */
export async function deliver(action: QueuedAction, send: Send): Promise<Outcome> {
  try {
    const reply = await send(requestFor(action));
    if (action.kind === 'delete') return { refusal: null, record: null };
    const { appliedVersion, ...record } = appliedRecordSchema.parse(reply);
    return { refusal: null, record, version: appliedVersion };
  } catch (error) {
    if (isRefusal(error)) return outcomeOfRefusal(action, error);
    throw error;
  }
}
