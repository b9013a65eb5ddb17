import type { Invite } from '@insights/domain/schemas/team';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { StateMessage } from '@/components/ui/StateMessage';
import { Text } from '@/components/ui/Text';
import { shareText } from '@/lib/device/share-text';
import { addressOf } from '@/lib/team/team-rows';
import { toast } from '@/lib/toast';

export function InviteSent({ invite }: { invite: Invite }): ReactNode {
  const navigation = useNavigation();
  const footer = (
    <>
      <Button
        look="tinted"
        icon="share"
        label="Share invitation"
        onPress={() => void shareText(invite.message).catch(toast.failure)}
      />
      <Button size="large" label="Done" onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <Sheet title="Invite someone" footer={footer}>
      <StateMessage
        icon="how-to-reg"
        title="The invite is ready"
        message={`You will be notified when ${addressOf(invite)} joins.`}
      />
      <Card className="-mt-6">
        <Text selectable>{invite.message}</Text>
      </Card>
      <Text variant="caption">
        Share this too, in case no message reaches them. It holds no secret: only someone who signs in with that address
        gets in.
      </Text>
    </Sheet>
  );
}
