import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { classes } from '@/components/ui/classes';
import type { IconName } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import type { Action } from '@/components/ui/Notice';
import { ScrollView, View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { APP_NAME } from '@/constants/config';
import { LockIcon } from './LockIcon';

interface LockPageProps {
  icon?: IconName;
  title: string;
  message: string;
  /** Shown in place of the message. */
  problem?: string;
  /** A quiet way out, at the foot of the page. */
  escape?: Action;
  children: ReactNode;
}

/** The always-dark page on which a PIN is set, changed or asked for. */
export function LockPage({
  icon = 'lock-outline',
  title,
  message,
  problem,
  escape,
  children,
}: LockPageProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-lock-page" style={{ paddingTop: top, paddingBottom: bottom }}>
      <StatusBar style="light" />
      <ScrollView contentContainerClassName="grow px-5 py-4">
        <View className="flex-row items-center gap-2">
          <Logo size={24} />
          <Text variant="strong" className="text-lock-ink">
            {APP_NAME}
          </Text>
        </View>
        <View className="grow items-center justify-center gap-2 py-2">
          <View className="mb-3 h-20 w-20 items-center justify-center rounded-full border border-brand bg-lock-key [@media(max-height:660px)]:hidden">
            <LockIcon name={icon} size={36} colour="lockAccent" />
          </View>
          <Text variant="figure" role="heading" className="text-center text-lock-ink">
            {title}
          </Text>
          <Text
            variant="secondary"
            aria-live="polite"
            className={classes('mb-2 text-center', problem ? 'text-lock-bad' : 'text-lock-muted')}
          >
            {problem ?? message}
          </Text>
          {children}
        </View>
        <View className="min-h-11 items-center">
          {escape && (
            <Touchable {...escape} className="min-h-11 justify-center px-4">
              <Text variant="label" className="text-lock-muted">
                {escape.label}
              </Text>
            </Touchable>
          )}
        </View>
      </ScrollView>
    </View>
  );
}
