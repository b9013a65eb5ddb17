import { MEMBER_ROLES, ROLE_LABELS, type MemberRole } from '@insights/domain/roles';
import type { ReactNode } from 'react';
import { TouchableCard } from '@/components/ui/Card';
import { classes } from '@/components/ui/classes';
import { FieldFrame } from '@/components/ui/Field';
import { IconTile } from '@/components/ui/IconTile';
import { View } from '@/components/ui/primitives';
import { Tick } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { roleWords } from '@/lib/team/team-wording';
import { OWNER_ONLY_NOTE, RoleAbilities } from './RoleAbilities';
import { ROLE_ICONS } from './RoleLine';

interface RoleChoiceProps {
  value: MemberRole | null;
  error: string | undefined;
  onChange: (role: MemberRole) => void;
}

export function RoleChoice({ value, error, onChange }: RoleChoiceProps): ReactNode {
  return (
    <FieldFrame label="Role" error={error} hint={OWNER_ONLY_NOTE}>
      <View role="radiogroup" aria-label="Role" className="gap-3">
        {MEMBER_ROLES.map((role) => (
          <TouchableCard
            key={role}
            role="radio"
            label={`${ROLE_LABELS[role]}: can ${roleWords(role).can.join('; ')}`}
            aria-checked={role === value}
            onPress={() => onChange(role)}
            className={classes('gap-2.5', role === value && 'border-brand-ink', error && 'border-bad-ink')}
          >
            <View className="flex-row items-center gap-3">
              <IconTile icon={ROLE_ICONS[role]} />
              <Text variant="strong" className="flex-1">
                {ROLE_LABELS[role]}
              </Text>
              <Tick role="radio" value={role === value} />
            </View>
            <RoleAbilities role={role} />
          </TouchableCard>
        ))}
      </View>
    </FieldFrame>
  );
}
