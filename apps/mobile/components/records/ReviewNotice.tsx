import type { ReactNode } from 'react';

export function ReviewNotice(): ReactNode {
  return null;
}
