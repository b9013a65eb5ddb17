import type { Company } from '@insights/domain/schemas/companies';
import type { Invite } from '@insights/domain/schemas/team';
import { memo, type ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import { useServerClock } from '@/hooks/useServerClock';
import { shareText } from '@/lib/device/share-text';
import { addressOf } from '@/lib/team/team-rows';
import { namedBriefly, timeLeftLabel, withIds } from '@/lib/team/team-wording';
import { toast } from '@/lib/toast';
import { RoleLine } from './RoleLine';
import type { TeamQuestion } from './TeamDialog';

interface InviteCardProps {
  invite: Invite;
  companies: Company[];
  onAsk: (question: TeamQuestion) => void;
}

export const InviteCard = memo(function InviteCard({ invite, companies, onAsk }: InviteCardProps): ReactNode {
  const address = addressOf(invite);
  const timeLeft = useServerClock((now) => timeLeftLabel(invite.expiresAt, now));
  const pending = invite.status === 'pending' && timeLeft !== false;
  const action = (label: string) => ({
    label,
    'aria-label': `${label}, ${address}`,
    size: 'small' as const,
    className: 'grow px-2',
  });
  return (
    <Card testID={`invite ${address}`} className="gap-3 pb-1">
      <View className="flex-row items-center gap-3">
        <View className="h-11 w-11 items-center justify-center rounded-full border border-dashed border-muted">
          <Icon name={invite.email ? 'mail-outline' : 'smartphone'} />
        </View>
        <View className="flex-1 items-start gap-1">
          <Text variant="strong" className="max-w-full">
            {address}
          </Text>
          {pending ? <Badge tone="warning" icon="schedule" label={timeLeft} /> : <Badge tone="bad" label="Expired" />}
        </View>
      </View>
      <RoleLine role={invite.role} companies={namedBriefly(withIds(companies, invite.companyIds))} />
      <View className="-mx-4 flex-row flex-wrap border-t border-line px-1 pt-1">
        {pending && (
          <Button
            {...action('Share')}
            look="plain"
            onPress={() => void shareText(invite.message).catch(toast.failure)}
          />
        )}
        <Button {...action('Send again')} look="plain" onPress={() => onAsk({ kind: 'resend', invite })} />
        <Button {...action('Cancel invite')} look="plainDanger" onPress={() => onAsk({ kind: 'cancel', invite })} />
      </View>
    </Card>
  );
});
