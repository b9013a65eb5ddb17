import { useState, type ReactNode } from 'react';
import { NameForm } from '@/components/sign-in/NameForm';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/hooks/useUser';
import { rename } from '@/store/account';

export function ProfileCard(): ReactNode {
  const { displayName, email, phone } = useUser();
  const [renaming, setRenaming] = useState(false);
  const close = (): void => setRenaming(false);
  return (
    <Card className="flex-row items-center gap-3">
      <Avatar large name={displayName} />
      <View className="flex-1">
        <Text variant="strong">{displayName}</Text>
        {email !== null && <Text variant="secondary">{email}</Text>}
        {phone !== null && <Text variant="secondary">{phone}</Text>}
      </View>
      <IconButton icon="edit" label="Edit your name" onPress={() => setRenaming(true)} />
      {renaming && (
        <Dialog title="Edit your name" onClose={close}>
          <NameForm initialName={displayName} submitLabel="Save name" onSubmit={(name) => rename(name).then(close)} />
        </Dialog>
      )}
    </Card>
  );
}
