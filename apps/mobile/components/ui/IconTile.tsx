import type { ReactNode } from 'react';
import { classes } from './classes';
import { Icon, type IconName } from './Icon';
import { View } from './primitives';
import { TINTS, type Tone } from './tones';

export function IconTile({ icon, tone = 'brand' }: { icon: IconName; tone?: Tone }): ReactNode {
  return (
    <View className={classes('h-9 w-9 items-center justify-center rounded-xl', TINTS[tone].ground)}>
      <Icon name={icon} colour={TINTS[tone].icon} />
    </View>
  );
}
