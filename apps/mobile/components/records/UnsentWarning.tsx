import { counted } from '@insights/domain/wording';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';

/** Before a step that leaves unsent drafts behind. `fate` says what becomes of them. */
export function UnsentWarning({ count, fate }: { count: number; fate: string }): ReactNode {
  return count > 0 && <Notice tone="warning" title={counted(count, 'unsent draft')} message={fate} />;
}
