import type { ReactNode } from 'react';
import { classes } from './classes';
import { Icon, type IconName } from './Icon';
import { View } from './primitives';
import { Text } from './Text';
import { TINTS, type Tone } from './tones';
import { Touchable } from './Touchable';

const ICONS: Record<Tone, IconName> = {
  neutral: 'info-outline',
  brand: 'info-outline',
  good: 'check-circle-outline',
  warning: 'warning-amber',
  bad: 'error-outline',
};

export interface Action {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Notice({ message, title, tone = 'brand', icon = ICONS[tone], action }: NoticeProps): ReactNode {
  const tint = TINTS[tone];
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      className={classes('min-h-11 flex-row items-center gap-2.5 rounded-xl px-3', tint.ground)}
    >
      <Icon name={icon} colour={tint.icon} />
      <View className="flex-1 py-2.5">
        {title !== undefined && (
          <Text variant="label" className={classes('font-semibold', tint.text)}>
            {title}
          </Text>
        )}
        <Text variant="secondary" className={tint.text}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable {...action} className="min-h-11 min-w-11 max-w-28 justify-center">
          <Text variant="label" className={classes('text-right font-bold', tint.text)}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
