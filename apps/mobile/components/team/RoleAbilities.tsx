import type { MemberRole } from '@insights/domain/roles';
import type { ReactNode } from 'react';
import { classes } from '@/components/ui/classes';
import { Icon } from '@/components/ui/Icon';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import { OWNER_ONLY_WORDS, roleWords } from '@/lib/team/team-wording';

function Ability({ allowed, words }: { allowed: boolean; words: string }): ReactNode {
  return (
    <View className="flex-row gap-2">
      <View className="pt-0.5">
        <Icon name={allowed ? 'check' : 'close'} size={16} colour={allowed ? 'goodInk' : 'muted'} />
      </View>
      <Text variant="secondary" className={classes('flex-1', allowed && 'text-ink')}>
        {`${allowed ? 'Can' : 'Cannot'} ${words}`}
      </Text>
    </View>
  );
}

export function RoleAbilities({ role }: { role: MemberRole }): ReactNode {
  const { can, cannot } = roleWords(role);
  return (
    <View className="gap-1">
      {[...can, ...cannot].map((words) => (
        <Ability key={words} allowed={can.includes(words)} words={words} />
      ))}
    </View>
  );
}

export const OWNER_ONLY_NOTE = `Only you can ${OWNER_ONLY_WORDS.join('; ')}.`;
