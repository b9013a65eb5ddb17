import type { ReactNode } from 'react';
import { classes } from './classes';
import { Icon, type IconName } from './Icon';
import { View } from './primitives';
import { Text } from './Text';
import { TINTS, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const tint = TINTS[tone];
  return (
    <View className={classes('flex-row items-center gap-1 rounded-full px-2.5 py-1', tint.ground)}>
      {icon && <Icon name={icon} size={13} colour={tint.icon} />}
      <Text variant="caption" className={classes('shrink font-semibold', tint.text)}>
        {label}
      </Text>
    </View>
  );
}
