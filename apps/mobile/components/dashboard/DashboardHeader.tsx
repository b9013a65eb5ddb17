import { dayLabel } from '@insights/domain/date-labels';
import { wallClock } from '@insights/domain/time-zone';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useServerClock } from '@/hooks/useServerClock';
import { useToday } from '@/hooks/useToday';
import { useUser } from '@/hooks/useUser';
import { deviceTimeZone } from '@/lib/device/locale';
import { toggleFiguresHidden } from '@/store/device';

function greetingAt(now: number, timeZone: string): string {
  const { hour } = wallClock(timeZone, now);
  if (hour < 12) return 'Good morning';
  return hour < 17 ? 'Good afternoon' : 'Good evening';
}

export function DashboardHeader({ figuresHidden }: { figuresHidden: boolean }): ReactNode {
  const navigation = useNavigation();
  const { displayName } = useUser();
  const [timeZone] = useState(deviceTimeZone);
  const greeting = useServerClock((now) => greetingAt(now, timeZone));
  const today = useToday(useActiveCompany().timeZone);
  return (
    <View className="flex-row items-center gap-2 pl-1">
      <View className="flex-1">
        <Text variant="title" role="heading" numberOfLines={2}>
          {greeting}, {displayName.split(' ')[0]}
        </Text>
        <Text variant="secondary">{dayLabel(today, 'long')}</Text>
      </View>
      <IconButton
        tone="neutral"
        icon={figuresHidden ? 'visibility-off' : 'visibility'}
        label={figuresHidden ? 'Show figures' : 'Hide figures'}
        onPress={toggleFiguresHidden}
      />
      <Touchable label="Profile and settings" onPress={() => navigation.navigate('Home', { screen: 'More' })}>
        <Avatar name={displayName} />
      </Touchable>
    </View>
  );
}
