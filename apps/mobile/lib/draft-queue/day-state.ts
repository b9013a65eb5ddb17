import type { Day } from '@insights/domain/calendar';
import { figuresOf } from '@insights/domain/figures';
import type { DailyRecord } from '@insights/domain/schemas/records';
import { dayKeyOf, isPending, type DayCopy, type QueuedAction } from './formats';

export type DayStatus = 'missing' | 'draft' | 'ready' | 'closed' | 'pending' | 'notApplied';

/** A day as this phone knows it: the server's record, and its own actions that the server does not have. */
export interface DayState {
  date: Day;
  record: DailyRecord | undefined;
  pending: QueuedAction[];
  refused: QueuedAction[];
}

export function dayStateOf(date: Day, record: DailyRecord | undefined, actions: readonly QueuedAction[]): DayState {
  return { date, record, pending: actions.filter(isPending), refused: actions.filter((action) => !isPending(action)) };
}

export function statusOf({ record, pending, refused }: DayState): DayStatus {
  if (pending.length > 0) return 'pending';
  if (refused.length > 0) return 'notApplied';
  if (!record) return 'missing';
  if (record.status === 'closed') return 'closed';
  return record.submittedAt === null ? 'draft' : 'ready';
}

/** The copy that an edit starts from: this phone's latest unsent one, or else the server's. */
export function copyOnShow({ record, pending }: DayState): DayCopy {
  const latest = pending.at(-1);
  if (!latest)
    return { base: { version: record?.version ?? 0, after: null }, figures: record ? figuresOf(record) : null };
  const base = { version: latest.base.version, after: latest.id };
  return { base, figures: latest.kind === 'delete' ? null : latest.figures };
}

export function latestSave(actions: readonly QueuedAction[]): QueuedAction | undefined {
  return actions.findLast(({ kind }) => kind === 'save');
}

export type DayActions = [QueuedAction, ...QueuedAction[]];

export function groupByDay(actions: readonly QueuedAction[]): Map<string, DayActions> {
  const days = new Map<string, DayActions>();
  for (const action of actions) {
    const earlier = days.get(dayKeyOf(action));
    if (earlier) earlier.push(action);
    else days.set(dayKeyOf(action), [action]);
  }
  return days;
}
