import { MEMBER_ROLES, ROLE_LABELS } from '@insights/domain/roles';
import type { Company } from '@insights/domain/schemas/companies';
import type { Member } from '@insights/domain/schemas/team';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { View } from '@/components/ui/primitives';
import { RowGroup } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useForm } from '@/hooks/useForm';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTeamWrites } from '@/hooks/team/useTeam';
import { changesTo, leavesNoAccess, type PickedRoles } from '@/lib/team/access-form';
import { roleIn } from '@/lib/team/team-rows';
import { withIds } from '@/lib/team/team-wording';
import { toast } from '@/lib/toast';
import { AccessPicker } from './AccessPicker';
import { ChangeProblem } from './ChangeProblem';
import { EntryEndsNotice } from './EntryEndsNotice';
import { MemberHeading } from './MemberHeading';
import { RemoveMemberDialog } from './RemoveMemberDialog';
import { OWNER_ONLY_NOTE, RoleAbilities } from './RoleAbilities';

export const MEMBER_SHEET_TITLE = 'Change access';

function RoleGuide(): ReactNode {
  return (
    <>
      <RowGroup title="What the roles mean">
        {MEMBER_ROLES.map((role) => (
          <View key={role} className="gap-2 p-4">
            <Text variant="strong">{ROLE_LABELS[role]}</Text>
            <RoleAbilities role={role} />
          </View>
        ))}
      </RowGroup>
      <Text variant="caption">{OWNER_ONLY_NOTE}</Text>
    </>
  );
}

export function MemberForm({ member, companies }: { member: Member; companies: Company[] }): ReactNode {
  const navigation = useNavigation();
  const online = useIsOnline();
  const { setAccess } = useTeamWrites();
  const [removing, setRemoving] = useState(false);
  const form = useForm<PickedRoles>({
    initialValues: {},
    submit: async (picked) => {
      if (leavesNoAccess(member, picked)) return setRemoving(true);
      await setAccess(member.user.id, { access: changesTo(member, picked) });
      toast.done('Access changed');
      navigation.goBack();
    },
  });
  const changedIds = changesTo(member, form.values).map(({ companyId }) => companyId);

  const footer = (
    <>
      <ChangeProblem problem={form.status} />
      {online && <EntryEndsNotice member={member} losing={withIds(companies, changedIds)} />}
      <Button
        size="large"
        label="Save changes"
        busy={form.isSubmitting}
        disabled={!online || changedIds.length === 0}
        onPress={() => void form.submitForm()}
      />
    </>
  );
  return (
    <Sheet title={MEMBER_SHEET_TITLE} footer={footer}>
      <MemberHeading member={member} />
      <RowGroup>
        {companies.map(({ id, name }) => (
          <AccessPicker
            key={id}
            companyName={name}
            saved={roleIn(member, id)}
            picked={form.values[id]}
            onPick={(role) => void form.setFieldValue(id, role)}
          />
        ))}
      </RowGroup>
      <Button
        look="plainDanger"
        icon="person-remove"
        label="Remove from all companies"
        onPress={() => setRemoving(true)}
      />
      <RoleGuide />
      <DiscardGuard form={{ dirty: changedIds.length > 0, isSubmitting: form.isSubmitting || removing }} />
      {removing && (
        <RemoveMemberDialog
          member={member}
          companies={companies}
          onRemoved={() => navigation.goBack()}
          onClose={() => setRemoving(false)}
        />
      )}
    </Sheet>
  );
}
