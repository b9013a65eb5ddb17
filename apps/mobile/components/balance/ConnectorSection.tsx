import type { ReactNode } from 'react';

export function ConnectorSection(): ReactNode {
  return null;
}
