import type { Company } from '@insights/domain/schemas/companies';
import type { Invite, Member } from '@insights/domain/schemas/team';
import type { ReactNode } from 'react';
import { useTeamWrites } from '@/hooks/team/useTeam';
import { addressOf } from '@/lib/team/team-rows';
import { toast } from '@/lib/toast';
import { ChangeDialog } from './ChangeDialog';
import { InviteSummary } from './InviteSummary';
import { RemoveMemberDialog } from './RemoveMemberDialog';

export type TeamQuestion =
  { kind: 'resend' | 'cancel'; invite: Invite } | { kind: 'remove'; member: Member; from: Company | undefined };

interface TeamDialogProps {
  question: TeamQuestion;
  companies: Company[];
  onClose: () => void;
}

const INVITE_WORDS = {
  resend: {
    title: 'Send this invite again?',
    message: 'A new invitation goes out, and its time starts afresh.',
    confirmLabel: 'Send again',
  },
  cancel: {
    title: 'Cancel this invite?',
    message: 'Signing in with this address will give no access.',
    confirmLabel: 'Cancel invite',
    cancelLabel: 'Keep it',
    danger: true,
  },
};

const DONE = { resend: 'Invite sent again', cancel: 'Invite cancelled' };

/** The question that a card asks. It belongs to the list, since the card may be gone before the answer is read. */
export function TeamDialog({ question, ...props }: TeamDialogProps): ReactNode {
  const writes = useTeamWrites();
  if (question.kind === 'remove')
    return <RemoveMemberDialog member={question.member} from={question.from} {...props} />;

  const { kind, invite } = question;
  return (
    <ChangeDialog
      {...INVITE_WORDS[kind]}
      change={() => writes[kind](invite.id).then(() => toast.done(DONE[kind]))}
      onClose={props.onClose}
    >
      <InviteSummary terms={{ ...invite, contact: addressOf(invite) }} companies={props.companies} />
    </ChangeDialog>
  );
}
