import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import { toast } from '@/lib/toast';

// Someone may have to type these on the PC, where l, I and 1 must not look alike.
const FIXED_WIDTH = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) };

export function CopyRow({ label, value }: { label: string; value: string }): ReactNode {
  async function copy(): Promise<void> {
    if (await setStringAsync(value).catch(() => false)) toast.done(`${label} copied`);
    else toast.problem('Could not copy. Select the text instead.');
  }
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="caption">{label}</Text>
        <Text selectable testID={`value ${label}`} className="text-sm" style={FIXED_WIDTH}>
          {value}
        </Text>
      </View>
      <IconButton icon="content-copy" label={`Copy ${label}`} onPress={() => void copy()} />
    </View>
  );
}
