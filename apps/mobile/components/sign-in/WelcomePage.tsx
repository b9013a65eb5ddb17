import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '@/components/ui/Logo';
import { View } from '@/components/ui/primitives';
import { FormBody } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

interface WelcomePageProps {
  title: string;
  message: string;
  children: ReactNode;
}

export function WelcomePage({ title, message, children }: WelcomePageProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-card" style={{ paddingTop: top, paddingBottom: bottom }}>
      <FormBody>
        <View className="grow justify-center gap-4 pb-10">
          <View className="mb-4 items-center gap-2">
            <View className="mb-3 h-20 w-20 items-center justify-center rounded-3xl bg-brand shadow-lg">
              <Logo size={52} />
            </View>
            <Text role="heading" className="text-center text-3xl font-bold tracking-tight">
              {title}
            </Text>
            <Text variant="secondary" className="text-center">
              {message}
            </Text>
          </View>
          {children}
        </View>
      </FormBody>
    </View>
  );
}
