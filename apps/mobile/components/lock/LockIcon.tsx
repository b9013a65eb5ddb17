import type { ComponentProps, ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { useAfterFirstFrame } from '@/hooks/useAfterFirstFrame';

/** These are the first icons at a cold start, and the keypad should not wait for their library to load. */
export function LockIcon(props: ComponentProps<typeof Icon>): ReactNode {
  return useAfterFirstFrame() && <Icon {...props} />;
}
