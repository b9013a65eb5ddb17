import type { ReactNode } from 'react';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import type { Action } from './Notice';
import { View } from './primitives';
import { Text } from './Text';

interface StateMessageProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  children?: ReactNode;
}

/** An empty, failed or closed-off screen: what is the matter, and what to do next. */
export function StateMessage({ icon, title, message, action, children }: StateMessageProps): ReactNode {
  return (
    <View className="items-center gap-2 px-6 py-10">
      <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-brand-tint">
        <Icon name={icon} size={36} colour="brandInk" />
      </View>
      <Text variant="section" className="text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="secondary" className="text-center">
          {message}
        </Text>
      )}
      {action && <Button {...action} className="mt-3 px-6" />}
      {children}
    </View>
  );
}
