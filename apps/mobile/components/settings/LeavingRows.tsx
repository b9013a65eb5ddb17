import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { UnsentWarning } from '@/components/records/UnsentWarning';
import { LeaveCompanyRow } from '@/components/team/LeaveCompanyRow';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { useActiveCompanyIfAny } from '@/hooks/useActiveCompany';
import { useUnsentCount } from '@/hooks/records/useUnsent';
import { endSession } from '@/store/session';

export function LeavingRows(): ReactNode {
  const { navigate } = useNavigation();
  const company = useActiveCompanyIfAny();
  const [asking, setAsking] = useState(false);
  const unsent = useUnsentCount();
  return (
    <>
      <RowGroup>
        {company && company.role !== 'owner' && <LeaveCompanyRow company={company} />}
        <LinkRow tone="bad" icon="logout" label="Sign out" onPress={() => setAsking(true)} />
      </RowGroup>
      <Button look="plainDanger" size="small" label="Delete account" onPress={() => navigate('DeleteAccount')} />
      {asking && (
        <ConfirmDialog
          danger
          title="Sign out?"
          message="Your figures are erased from this phone and stay on the server. Signing in again needs a connection."
          confirmLabel={unsent > 0 ? 'Sign out anyway' : 'Sign out'}
          onConfirm={() => endSession()}
          onClose={() => setAsking(false)}
        >
          <UnsentWarning
            count={unsent}
            fate="Unsent drafts stay on this phone, and nobody sees them until you sign in here again."
          />
        </ConfirmDialog>
      )}
    </>
  );
}
