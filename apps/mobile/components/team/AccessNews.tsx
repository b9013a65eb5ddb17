import type { ReactNode } from 'react';

export function AccessNews(): ReactNode {
  return null;
}
