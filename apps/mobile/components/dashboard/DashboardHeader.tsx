import { dayLabel } from '@insights/domain/date-labels';
import { ROLE_LABELS } from '@insights/domain/roles';
import { wallClock } from '@insights/domain/time-zone';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useToday } from '@/hooks/useToday';
import { useUser } from '@/hooks/useUser';
import { deviceTimeZone } from '@/lib/locale';
import { serverNow, toggleFiguresHidden } from '@/store/device';

function greeting(): string {
  const { hour } = wallClock(deviceTimeZone(), serverNow());
  if (hour < 12) return 'Good morning';
  return hour < 17 ? 'Good afternoon' : 'Good evening';
}

export function DashboardHeader({ figuresHidden }: { figuresHidden: boolean }): ReactNode {
  const navigation = useNavigation();
  const { displayName } = useUser();
  const company = useActiveCompany();
  const today = useToday(company.timeZone);
  return (
    <>
      <View className="flex-row items-center gap-2 pl-1">
        <View className="flex-1">
          <Text variant="title" role="heading" numberOfLines={2}>
            {greeting()}, {displayName.split(' ')[0]}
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
      <TouchableCard
        label={`${company.name}, switch company`}
        onPress={() => navigation.navigate('Companies')}
        className="min-h-12 flex-row items-center gap-2 rounded-xl px-3 py-2"
      >
        <Icon name="storefront" colour="brandInk" />
        <Text variant="strong" numberOfLines={2} className="flex-1">
          {company.name}
        </Text>
        <Badge label={ROLE_LABELS[company.role]} />
        <Icon name="unfold-more" />
      </TouchableCard>
    </>
  );
}
