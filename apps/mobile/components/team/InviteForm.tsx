import type { Company } from '@insights/domain/schemas/companies';
import type { Invite } from '@insights/domain/schemas/team';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FieldError } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useForm } from '@/hooks/useForm';
import { useTeam, useTeamWrites } from '@/hooks/team/useTeam';
import { ApiError } from '@/lib/api-error';
import { validateWith } from '@/lib/forms';
import {
  inviteFormSchema,
  memberAt,
  problemSummary,
  replacesInvite,
  toNewInvite,
  type InviteTerms,
  type InviteValues,
} from '@/lib/team/invite-form';
import { ChangeDialog } from './ChangeDialog';
import { ChangeProblem } from './ChangeProblem';
import { InviteFields } from './InviteFields';
import { InviteSummary } from './InviteSummary';

interface InviteFormProps {
  companies: Company[];
  /** Ticked from the start. */
  companyIds: string[];
  onSent: (invite: Invite) => void;
}

function isAboutContact(error: unknown): error is ApiError {
  return error instanceof ApiError && (error.detail.field === 'email' || error.detail.field === 'phone');
}

export function InviteForm({ companies, companyIds, onSent }: InviteFormProps): ReactNode {
  const team = useTeam().data;
  const { invite } = useTeamWrites();
  const contactRef = useRef<TextInput>(null);
  const [toConfirm, setToConfirm] = useState<InviteTerms | null>(null);
  const form = useForm<InviteValues>({
    initialValues: { contact: '', role: null, companyIds },
    validate: validateWith(inviteFormSchema),
    submit: async (values) => {
      Keyboard.dismiss();
      setToConfirm(inviteFormSchema.parse(values));
    },
  });

  async function send(terms: InviteTerms): Promise<void> {
    try {
      onSent(await invite(toNewInvite(terms)));
    } catch (error) {
      if (!isAboutContact(error)) throw error;
      form.setFieldError('contact', error.message);
      contactRef.current?.focus();
    }
  }

  const footer = (
    <>
      <ChangeProblem />
      {form.submitCount > 0 && <FieldError message={problemSummary(form.errors)} />}
      <SubmitButton form={form} label="Review invite" />
    </>
  );
  return (
    <Sheet title="Invite someone" footer={footer}>
      <InviteFields {...{ form, companies, contactRef }} member={team && memberAt(team, form.values.contact)} />
      <DiscardGuard form={form} />
      {toConfirm && (
        <ChangeDialog
          title="Send this invite?"
          message="Check the address: whoever signs in with it will see these figures, profit included."
          confirmLabel="Send invite"
          cancelLabel="Edit"
          change={() => send(toConfirm)}
          onClose={() => setToConfirm(null)}
        >
          <InviteSummary terms={toConfirm} companies={companies} />
          {team && replacesInvite(team, toConfirm) && (
            <Notice message="For these companies, it replaces the invite that this address already has." />
          )}
        </ChangeDialog>
      )}
    </Sheet>
  );
}
