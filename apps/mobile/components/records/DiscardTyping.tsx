import type { ReactNode } from 'react';
import { ConfirmDialog } from '@/components/ui/Dialog';

/** Asked before anything that would take the place of typed, unsaved figures. */
export function DiscardTyping(answers: { onConfirm: () => void; onClose: () => void }): ReactNode {
  return (
    <ConfirmDialog
      danger
      title="Discard what you typed?"
      message="It was never saved, so it cannot be brought back."
      confirmLabel="Discard typing"
      cancelLabel="Keep it"
      {...answers}
    />
  );
}
