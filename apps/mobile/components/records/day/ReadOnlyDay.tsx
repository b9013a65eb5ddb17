import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Footer } from '@/components/ui/Sheet';
import { StateMessage } from '@/components/ui/StateMessage';
import { useActiveCompany, useCan } from '@/hooks/useActiveCompany';
import { useRefreshCompany } from '@/hooks/useCompanies';
import type { DayState } from '@/lib/draft-queue/day-state';
import { NotAppliedCard } from '../unsent/NotAppliedCard';
import { PendingCard } from '../unsent/PendingCard';
import { DayStatement } from './DayStatement';
import { DraftNotices } from './DraftNotices';
import { LeftoverTyping } from './LeftoverTyping';
import { ReopenDay } from './ReopenDay';

/** A closed day, or any day for someone who may not edit. */
export function ReadOnlyDay({ day, connectionNotice }: { day: DayState; connectionNotice: ReactNode }): ReactNode {
  const { record } = day;
  const refresh = useRefreshCompany(useActiveCompany().id);
  const canReopen = useCan('reviewDays');
  return (
    <>
      <ScrollBody onRefresh={refresh}>
        {connectionNotice}
        {record?.status === 'draft' && (
          <Notice tone="neutral" message="This day is not closed, so it is in no total yet." />
        )}
        <DraftNotices day={day} />
        <PendingCard actions={day.pending} />
        <NotAppliedCard actions={day.refused} record={record} />
        <LeftoverTyping day={day} />
        {record ? (
          <DayStatement record={record} />
        ) : (
          <StateMessage
            icon="event-busy"
            title="No record for this day"
            message="It was never entered, or its draft was deleted."
          />
        )}
      </ScrollBody>
      {canReopen && record && (
        <Footer>
          <ReopenDay record={record} />
        </Footer>
      )}
    </>
  );
}
