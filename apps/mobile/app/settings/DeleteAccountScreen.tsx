import type { Company } from '@insights/domain/schemas/companies';
import { counted, FORMER_MEMBER } from '@insights/domain/wording';
import { useEffect, useState, type ReactNode } from 'react';
import { OwnedCompanyCard } from '@/components/settings/OwnedCompanyCard';
import { Notice } from '@/components/ui/Notice';
import { RowGroup, TickRow } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { useCompanies } from '@/hooks/useCompanies';
import { useForm } from '@/hooks/useForm';
import { useOwnedCompanies } from '@/hooks/team/useTeam';
import { useUnsentCount } from '@/hooks/records/useUnsent';
import { useUser } from '@/hooks/useUser';
import { textField } from '@/lib/forms';
import { deleteAccount } from '@/store/profile';

/** What was typed, by company id. */
type TypedNames = Record<string, string>;

function mistyped(owned: Company[], typed: TypedNames): Record<string, string> {
  const wrong = owned.filter(({ id, name }) => typed[id]?.trim().normalize() !== name.normalize());
  return Object.fromEntries(wrong.map(({ id }) => [id, "Type the company's name exactly as shown."]));
}

export function DeleteAccountScreen(): ReactNode {
  const user = useUser();
  const owned = useOwnedCompanies();
  const unsent = useUnsentCount();
  const { refetch } = useCompanies();
  // A company may have been started on another phone.
  useEffect(() => void refetch(), [refetch]);

  const [understood, setUnderstood] = useState(false);
  const form = useForm<TypedNames>({
    initialValues: {},
    validate: (typed) => mistyped(owned, typed),
    submit: (typed) => deleteAccount(user.id, Object.values(typed)),
  });
  const confirmable = owned.length > 0 || understood;

  return (
    <Sheet
      title="Delete account"
      subtitle={user.email ?? user.phone ?? undefined}
      footer={<SubmitButton form={form} look="danger" label="Delete my account" disabled={!confirmable} />}
    >
      <Notice
        tone="bad"
        title="This cannot be undone"
        message={
          owned.length > 0
            ? 'Each company that you own is deleted with your account: its records, its balance sheets and its team’s access.'
            : 'Your account is deleted, and you leave every company that was shared with you.'
        }
      />
      <Text variant="secondary">
        What you entered in other people’s companies stays there, under the name “{FORMER_MEMBER}”.
      </Text>
      {unsent > 0 && (
        <Notice tone="warning" message={`${counted(unsent, 'unsent draft')} on this phone will be erased.`} />
      )}
      {owned.map((company) => (
        <OwnedCompanyCard
          key={company.id}
          company={company}
          {...textField(form, company.id)}
          value={form.values[company.id] ?? ''}
        />
      ))}
      {owned.length === 0 && (
        <RowGroup>
          <TickRow label="I want to delete my account" value={understood} onChange={setUnderstood} />
        </RowGroup>
      )}
    </Sheet>
  );
}
