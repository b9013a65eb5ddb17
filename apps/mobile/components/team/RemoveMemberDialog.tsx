import type { Company } from '@insights/domain/schemas/companies';
import type { Member } from '@insights/domain/schemas/team';
import type { ReactNode } from 'react';
import { useTeamWrites } from '@/hooks/team/useTeam';
import { roleIn } from '@/lib/team/team-rows';
import { named } from '@/lib/team/team-wording';
import { toast } from '@/lib/toast';
import { ChangeDialog } from './ChangeDialog';
import { EntryEndsNotice } from './EntryEndsNotice';

interface RemoveMemberDialogProps {
  member: Member;
  companies: Company[];
  /** By default, every company. */
  from?: Company;
  onRemoved?: () => void;
  onClose: () => void;
}

export function RemoveMemberDialog({
  member,
  companies,
  from,
  onRemoved,
  onClose,
}: RemoveMemberDialogProps): ReactNode {
  const { setAccess } = useTeamWrites();
  const { id, displayName } = member.user;
  // Companies that they are not in count too, so that no waiting invite brings them back.
  const targets = from ? [from] : companies;
  const lost = targets.filter((company) => roleIn(member, company.id) !== null);

  async function remove(): Promise<void> {
    await setAccess(id, { access: targets.map((company) => ({ companyId: company.id, role: null })) });
    toast.done(`${displayName} was removed`);
    onRemoved?.();
  }

  return (
    <ChangeDialog
      danger
      title={`Remove ${displayName}?`}
      message={`Their access to ${named(lost)} ends at once. What they entered stays, under their name.`}
      confirmLabel="Remove"
      change={remove}
      onClose={onClose}
    >
      <EntryEndsNotice member={member} losing={lost} />
    </ChangeDialog>
  );
}
