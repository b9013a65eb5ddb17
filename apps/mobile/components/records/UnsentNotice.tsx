import type { ReactNode } from 'react';

export function UnsentNotice(): ReactNode {
  return null;
}
