import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from './Dialog';

/** Asks before a form is left with unsaved changes, whichever way it is left. */
export function DiscardGuard({ form }: { form: { dirty: boolean; isSubmitting: boolean } }): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(form.dirty && !form.isSubmitting, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <ConfirmDialog
      danger
      title="Discard changes?"
      message="What you typed here is not saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
