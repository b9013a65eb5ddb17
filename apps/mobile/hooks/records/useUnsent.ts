import type { Day } from '@insights/domain/calendar';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { dayKeyOf, isPending, type QueuedAction } from '@/lib/draft-queue/formats';
import { draftsOf, type Drafts } from '@/store/drafts';
import { useUser } from '../useUser';

export function useDrafts(): Drafts {
  return draftsOf(useUser().id);
}

/** Oldest first. A change to any action that `wanted` leaves out redraws nothing. */
export function useQueuedActions(wanted: (action: QueuedAction) => boolean = () => true): QueuedAction[] {
  return useStore(
    useDrafts().queue.state,
    useShallow(({ actions }) => actions.filter(wanted)),
  );
}

export function useUnsentDays(wanted: (action: QueuedAction) => boolean): number {
  return useStore(useDrafts().queue.state, ({ actions }) => new Set(actions.filter(wanted).map(dayKeyOf)).size);
}

/** The days that are pending or not applied, in one company or in all. */
export function useUnsentCount(companyId?: string): number {
  return useUnsentDays(({ company }) => companyId === undefined || company.id === companyId);
}

export function usePendingSaves(): { companyId: string; date: Day }[] {
  const saves = useQueuedActions((action) => action.kind === 'save' && isPending(action));
  return useMemo(() => saves.map(({ company, date }) => ({ companyId: company.id, date })), [saves]);
}

/** The days that were typed and never saved, in all companies. */
export function useTypedCount(): number {
  return useStore(useDrafts().typed.state, ({ forms }) => forms.size);
}
