import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactNode } from 'react';
import { classes } from '@/components/ui/classes';
import { Icon, type IconName } from '@/components/ui/Icon';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useUnreadCount } from '@/hooks/notifications/useNotifications';
import { useUnsentCount } from '@/hooks/records/useUnsent';

interface Tab {
  label: string;
  icon: IconName;
  count?: number;
  /** What a screen reader says after the count. */
  counts?: string;
  unsent?: boolean;
}

interface TabButtonProps extends Tab {
  name: string;
  chosen: boolean;
  navigate: (name: string) => void;
}

const TabButton = memo(function TabButton(props: TabButtonProps): ReactNode {
  const { name, label, icon, count = 0, counts, unsent, chosen, navigate } = props;
  const spoken = [label, count > 0 && `${count} ${counts}`, unsent && 'unsent drafts'];
  return (
    <Touchable
      label={spoken.filter(Boolean).join(', ')}
      role="tab"
      aria-selected={chosen}
      onPress={() => navigate(name)}
      className="min-h-14 grow items-center justify-center gap-0.5 py-1.5"
    >
      <View className="relative w-14 items-center">
        <Icon name={icon} size={24} colour={chosen ? 'brandInk' : 'muted'} />
        {unsent && <View className="absolute -top-0.5 left-2.5 h-3 w-3 rounded-full border-2 border-card bg-unsent" />}
        {count > 0 && (
          <View className="absolute -top-1 left-8 min-w-[18px] items-center rounded-full bg-bad px-1">
            <Text allowFontScaling={false} className="text-[11px] font-bold leading-[18px] text-on-fill">
              {count > 99 ? '99+' : count}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="caption"
        maxFontSizeMultiplier={1.2}
        className={classes('text-[11px] font-medium leading-4', chosen && 'text-brand-ink')}
      >
        {label}
      </Text>
    </Touchable>
  );
});

/** Each tab takes the room that its label needs, so none is clipped on a narrow phone. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const tabs: Record<string, Tab> = {
    Dashboard: { label: 'Dashboard', icon: 'dashboard' },
    Daily: {
      label: 'Daily',
      icon: 'receipt-long',
      count: useActiveCompany().reviewCount,
      counts: 'to review',
      unsent: useUnsentCount() > 0,
    },
    Reports: { label: 'Reports', icon: 'bar-chart' },
    BalanceSheet: { label: 'Balance sheet', icon: 'account-balance' },
    More: { label: 'More', icon: 'menu', count: useUnreadCount(), counts: 'unread' },
  };
  return (
    <View role="tablist" className="flex-row border-t border-line bg-card" style={{ paddingBottom: insets.bottom }}>
      {state.routes.map(({ key, name }, index) => {
        const tab = tabs[name];
        return (
          tab && (
            <TabButton key={key} {...tab} name={name} chosen={index === state.index} navigate={navigation.navigate} />
          )
        );
      })}
    </View>
  );
}
