import type { ReactNode } from 'react';
import { classes } from './classes';
import { View } from './primitives';
import { Text } from './Text';

interface ValueRowProps {
  label: string;
  caption?: string;
  /** A total, set apart from the rows that it sums. */
  strong?: boolean;
  /** Draws a rule above. */
  divided?: boolean;
  children: ReactNode;
}

/** The label gives way and wraps, so the value is never cut. */
export function ValueRow({ label, caption, strong = false, divided = false, children }: ValueRowProps): ReactNode {
  return (
    <View
      accessible
      testID={`row ${label}`}
      className={classes('min-h-11 flex-row items-center gap-3 py-2', divided && 'border-t border-line')}
    >
      <View className="flex-1">
        <Text variant={strong ? 'strong' : 'secondary'}>{label}</Text>
        {caption !== undefined && <Text variant="caption">{caption}</Text>}
      </View>
      {children}
    </View>
  );
}
