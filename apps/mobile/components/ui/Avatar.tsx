import type { ReactNode } from 'react';
import { classes } from './classes';
import { View } from './primitives';
import { Text } from './Text';
import { FILLS } from './tones';

const GROUNDS = [FILLS.brand, FILLS.good, FILLS.warning, FILLS.neutral];

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return letters.slice(0, 2).join('').toUpperCase();
}

export function Avatar({ name, large = false }: { name: string; large?: boolean }): ReactNode {
  const ground = GROUNDS[[...name].reduce((total, letter) => total + letter.charCodeAt(0), 0) % GROUNDS.length];
  return (
    <View
      aria-hidden
      className={classes('items-center justify-center rounded-full', large ? 'h-14 w-14' : 'h-11 w-11', ground)}
    >
      <Text variant={large ? 'section' : 'label'} allowFontScaling={false} className="font-bold text-on-fill">
        {initialsOf(name)}
      </Text>
    </View>
  );
}
