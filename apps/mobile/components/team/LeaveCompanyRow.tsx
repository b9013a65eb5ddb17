import type { Company } from '@insights/domain/schemas/companies';
import { useState, type ReactNode } from 'react';
import { UnsentWarning } from '@/components/records/UnsentWarning';
import { LinkRow } from '@/components/ui/Rows';
import { useLeaveCompany } from '@/hooks/team/useLeaveCompany';
import { useUnsentCount } from '@/hooks/records/useUnsent';
import { toast } from '@/lib/toast';
import { ChangeDialog } from './ChangeDialog';

/** For a member; an owner cannot leave. */
export function LeaveCompanyRow({ company }: { company: Company }): ReactNode {
  const [asking, setAsking] = useState(false);
  const leave = useLeaveCompany();
  const unsent = useUnsentCount(company.id);
  return (
    <>
      <LinkRow
        tone="bad"
        icon="exit-to-app"
        label="Leave company"
        caption={company.name}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ChangeDialog
          danger
          title={`Leave ${company.name}?`}
          message={`Its figures are erased from this phone, and what you entered stays with the company. To come back, you need ${company.ownerName} to let you in again.`}
          confirmLabel="Leave"
          cancelLabel="Stay"
          change={() => leave(company.id).then(() => toast.done(`You left ${company.name}`))}
          onClose={() => setAsking(false)}
        >
          <UnsentWarning
            count={unsent}
            fate="Once you leave, unsent drafts cannot reach the company. They stay on this phone as Not applied."
          />
        </ChangeDialog>
      )}
    </>
  );
}
