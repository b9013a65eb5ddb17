import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { classes } from './classes';
import { IconButton } from './IconButton';
import { View } from './primitives';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** An arrow on a pushed screen, a cross on a sheet, and neither on a tab. */
  leave?: 'back' | 'close';
  /** In place of going back. */
  onLeave?: () => void;
  /** At most one round button. */
  action?: ReactNode;
}

const LEAVE_BUTTONS = {
  back: { icon: 'arrow-back', label: 'Back', tone: 'brand' },
  close: { icon: 'close', label: 'Close', tone: 'neutral' },
} as const;

export function Header({ title, subtitle, leave, onLeave, action }: HeaderProps): ReactNode {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View className="border-b border-line bg-card" style={{ paddingTop: top }}>
      <View className={classes('min-h-16 flex-row items-center gap-1 py-2 pr-4', leave ? 'pl-1.5' : 'pl-5')}>
        {leave && <IconButton bare {...LEAVE_BUTTONS[leave]} onPress={onLeave ?? (() => navigation.goBack())} />}
        <View className="flex-1">
          <Text variant="title" role="heading" numberOfLines={2}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="secondary" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {action}
      </View>
    </View>
  );
}
