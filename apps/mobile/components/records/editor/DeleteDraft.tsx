import { dayLabel } from '@insights/domain/date-labels';
import { mayDeleteDraft } from '@insights/domain/record-rules';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useUser } from '@/hooks/useUser';
import { copyOnShow, type DayState } from '@/lib/draft-queue/day-state';

export function DeleteDraft({ day, onDelete }: { day: DayState; onDelete: () => void }): ReactNode {
  const { role } = useActiveCompany();
  const user = useUser();
  const [asking, setAsking] = useState(false);
  const hasDraft = copyOnShow(day).figures !== null;
  if (!hasDraft || (day.record && !mayDeleteDraft(day.record, role, user.id))) return null;
  return (
    <>
      <Button look="plainDanger" icon="delete-outline" label="Delete draft" onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          danger
          title={`Delete the draft for ${dayLabel(day.date, 'short')}?`}
          message="The day will have no record. Its saved figures stay in the history."
          confirmLabel="Delete"
          onConfirm={() => {
            setAsking(false);
            onDelete();
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
