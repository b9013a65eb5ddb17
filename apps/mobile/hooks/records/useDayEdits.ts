import type { Figures } from '@insights/domain/figures';
import type { Company } from '@insights/domain/schemas/companies';
import { useQueryClient } from '@tanstack/react-query';
import { copyOnShow, statusOf, type DayState } from '@/lib/draft-queue/day-state';
import { dayKey, dayKeyOf, isPending, type Base, type DayCopy, type QueuedAction } from '@/lib/draft-queue/formats';
import { sameCopy } from '@/lib/records/day-form';
import { changeSince } from '@/lib/records/record-api';
import { cacheIfNewer } from '@/lib/records/record-cache';
import { CLOSING_NEEDS_CONNECTION, closeFailureOf, useDayDecisions, type DayFailure } from './useDayDecisions';
import { useDrafts } from './useUnsent';

export interface Edit {
  figures: Figures;
  /** The refused actions that it enters again. */
  replaces: string[];
}

/** Each resolves with what went wrong, or with nothing once it is done and has called `onDone`. */
export interface DayEdits {
  save: (edit: Edit) => Promise<DayFailure | undefined>;
  submit: (edit: Edit) => Promise<DayFailure | undefined>;
  close: (edit: Edit) => Promise<DayFailure | undefined>;
  remove: () => Promise<DayFailure | undefined>;
}

type Kinds = QueuedAction['kind'][];

const DISK_REFUSED = {
  problem: 'This phone could not store the day. Your figures are still here: free some space and try again.',
};
const NOT_UPLOADED = { problem: `${CLOSING_NEEDS_CONNECTION} The draft is on this phone, and will upload by itself.` };
const NOT_APPLIED = { problem: 'Your figures were not applied, so the day was not closed.' };

/** What the editor does with a day. `start` is the copy that the form is an edit of. */
export function useDayEdits(company: Company, day: DayState, start: DayCopy, onDone: () => void): DayEdits {
  const client = useQueryClient();
  const { queue, uploader, typed } = useDrafts();
  const decisions = useDayDecisions(company.id);
  const key = dayKey(company.id, day.date);

  // The day may have moved on since typing began, and then even the figures that it began with are a change.
  const isChange = ({ figures }: Edit): boolean =>
    [start, copyOnShow(day)].some((copy) => !sameCopy(figures, copy.figures, company));
  const hasPending = (): boolean => queue.actions.some((action) => isPending(action) && dayKeyOf(action) === key);

  const dropTyping = (): void => typed.drop(key);

  function leave(): void {
    dropTyping();
    onDone();
  }

  async function discardReplaced({ replaces }: Edit): Promise<void> {
    // Should this fail, the refused copy stays on show and can be discarded by hand.
    if (replaces.length > 0) await queue.discard(replaces).catch(() => undefined);
  }

  async function finish(edit: Edit): Promise<undefined> {
    await discardReplaced(edit);
    leave();
  }

  /** Gives the base for what follows, or nothing if the disk refused. */
  async function enqueue(kinds: Kinds, edit: Edit, base: Base, onQueued: () => void): Promise<Base | undefined> {
    const next = await queue
      .add({ kinds, company, date: day.date, figures: edit.figures, base }, onQueued)
      .catch(() => undefined);
    if (!next) return undefined;
    await discardReplaced(edit);
    // The Pending row is drawn first.
    setTimeout(() => void uploader.run());
    return next;
  }

  /** Leaves as the edit is queued, so the editor is not drawn again on its way out. */
  async function enqueueAndLeave(kinds: Kinds, edit: Edit, base = start.base): Promise<DayFailure | undefined> {
    return (await enqueue(kinds, edit, base, leave)) ? undefined : DISK_REFUSED;
  }

  async function saveAndClose(edit: Edit): Promise<DayFailure | undefined> {
    if (hasPending()) await uploader.run();
    if (hasPending()) return NOT_UPLOADED;
    let seen = queue.resolve(start.base);

    if (isChange(edit) || seen.after !== null) {
      // The save would win as the newer edit, and the day would close over figures that the owner never saw.
      const change = await changeSince(company.id, day.date, seen.version);
      if (change) {
        cacheIfNewer(client, change.record);
        return { problem: change.problem, changedTo: change.record };
      }
      const saved = await enqueue(['save'], edit, start.base, dropTyping);
      if (!saved) return DISK_REFUSED;
      await uploader.run();
      seen = queue.resolve(saved);
      if (seen.after !== null) return hasPending() ? NOT_UPLOADED : NOT_APPLIED;
    }

    await decisions.close({ date: day.date, version: seen.version });
    return finish(edit);
  }

  return {
    save: (edit) => (isChange(edit) ? enqueueAndLeave(['save'], edit) : finish(edit)),
    submit(edit) {
      if (isChange(edit)) return enqueueAndLeave(['save', 'submit'], edit);
      const submitted = statusOf(day) === 'ready' || day.pending.at(-1)?.kind === 'submit';
      return submitted ? finish(edit) : enqueueAndLeave(['submit'], edit);
    },
    close: (edit) => saveAndClose(edit).catch(closeFailureOf),
    async remove() {
      const { figures, base } = start.figures ? start : copyOnShow(day);
      if (figures) return enqueueAndLeave(['delete'], { figures, replaces: [] }, base);
      onDone();
      return undefined;
    },
  };
}
