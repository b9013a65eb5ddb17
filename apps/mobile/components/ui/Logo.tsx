import type { ReactNode } from 'react';
import { Image } from 'react-native';
import mark from '@/assets/notification-icon.png';

/** The app's mark, in white. */
export function Logo({ size }: { size: number }): ReactNode {
  return <Image aria-hidden source={mark} style={{ width: size, height: size }} />;
}
