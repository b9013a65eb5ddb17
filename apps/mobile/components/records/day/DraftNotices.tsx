import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import type { DayState } from '@/lib/draft-queue/day-state';

/** Why a draft is open again, for whoever has to put it right. */
export function DraftNotices({ day: { record } }: { day: Pick<DayState, 'record'> }): ReactNode {
  if (record?.status !== 'draft') return null;
  return (
    <>
      {record.sentBackNote !== null && (
        <Notice tone="warning" icon="undo" title="Sent back" message={record.sentBackNote} />
      )}
      {record.reopenReason !== null && <Notice icon="lock-open" title="Reopened" message={record.reopenReason} />}
    </>
  );
}
