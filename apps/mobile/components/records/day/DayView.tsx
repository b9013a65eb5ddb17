import type { Day } from '@insights/domain/calendar';
import { momentLabel } from '@insights/domain/date-labels';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryPlaceholder, StaleNotice } from '@/components/ui/QueryView';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useActiveCompany, useCan } from '@/hooks/useActiveCompany';
import { CLOSING_NEEDS_CONNECTION } from '@/hooks/records/useDayDecisions';
import { useDraftsLoaded, useTypedStart } from '@/hooks/records/useDays';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { RecordsQuery } from '@/hooks/records/useRecords';
import { statusOf, type DayState } from '@/lib/draft-queue/day-state';
import { DayEditor } from '../editor/DayEditor';
import { DayReview } from '../review/DayReview';
import { ReadOnlyDay } from './ReadOnlyDay';

function ConnectionNotice({ query, saves }: { query: RecordsQuery; saves: boolean }): ReactNode {
  const { timeZone } = useActiveCompany();
  const isOwner = useCan('reviewDays');
  const online = useIsOnline();
  if (online && query.data) return <StaleNotice query={query} />;
  const sentences = [
    query.data
      ? `Last updated ${momentLabel(query.dataUpdatedAt, timeZone)}.`
      : 'This phone cannot tell whether the day already has a record.',
    saves && 'What you save uploads later.',
    isOwner && CLOSING_NEEDS_CONNECTION,
  ];
  return (
    <Notice
      tone="warning"
      icon="cloud-off"
      title={online ? undefined : 'Offline'}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}

interface DayViewProps {
  day: DayState;
  query: RecordsQuery;
  today: Day;
  reenter: boolean;
  onReviewed: (next: Day | undefined) => void;
}

/** Chooses what a day opens as: the editor, the owner's review, or a page to read. */
export function DayView({ day, query, today, reenter, onReviewed }: DayViewProps): ReactNode {
  const { record } = day;
  const canEdit = useCan('editDrafts');
  const canReview = useCan('reviewDays');
  const online = useIsOnline();
  const loaded = useDraftsLoaded();
  const isTyped = useTypedStart(useActiveCompany().id, day.date) !== undefined;
  // Once chosen it holds, so that someone else's edit never swaps the screen under the user's thumb.
  const [mode, setMode] = useState<'review' | 'edit'>();

  const hasOwnWork = isTyped || day.pending.length > 0 || day.refused.length > 0;
  const isKnown = query.data !== undefined;
  const cannotBeKnown = !isKnown && (!online || query.errorUpdateCount > 0);
  if (loaded && !mode && canEdit) {
    if (hasOwnWork || cannotBeKnown) setMode('edit');
    else if (canReview && statusOf(day) === 'ready') setMode('review');
    else if (query.isFetchedAfterMount && isKnown && record?.status !== 'closed') setMode('edit');
  }

  if (!loaded || (!isKnown && mode !== 'edit')) {
    return (
      <ScrollBody>
        <QueryPlaceholder query={query} />
        {canEdit && <Button look="plain" label="Enter figures without waiting" onPress={() => setMode('edit')} />}
      </ScrollBody>
    );
  }
  if (!canEdit || record?.status === 'closed')
    return <ReadOnlyDay day={day} connectionNotice={<StaleNotice query={query} />} />;
  if (mode === 'review' && record) {
    const notice = <ConnectionNotice query={query} saves={false} />;
    return (
      <DayReview record={record} connectionNotice={notice} onEdit={() => setMode('edit')} onDecided={onReviewed} />
    );
  }
  return (
    <DayEditor day={day} today={today} reenter={reenter} connectionNotice={<ConnectionNotice query={query} saves />} />
  );
}
