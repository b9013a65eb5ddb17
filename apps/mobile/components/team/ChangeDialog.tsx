import { useMutation } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { problemOf } from '@/lib/api-error';
import { ChangeProblem } from './ChangeProblem';

interface ChangeDialogProps extends Omit<ComponentProps<typeof ConfirmDialog>, 'busy' | 'onConfirm'> {
  change: () => Promise<void>;
}

/** Asks before a change to the team. It closes once the server has agreed, and otherwise stays to say why not. */
export function ChangeDialog({ change, onClose, children, ...dialog }: ChangeDialogProps): ReactNode {
  const { mutate, isPending, error } = useMutation({ mutationFn: change });
  return (
    <ConfirmDialog
      {...dialog}
      busy={isPending}
      onConfirm={() => mutate(undefined, { onSuccess: onClose })}
      // A change that is on its way cannot be called back, so its outcome must be seen.
      onClose={() => !isPending && onClose()}
    >
      {children}
      <ChangeProblem problem={error ? problemOf(error) : undefined} />
    </ConfirmDialog>
  );
}
