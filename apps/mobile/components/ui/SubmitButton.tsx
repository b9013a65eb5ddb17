import type { ComponentProps, ReactNode } from 'react';
import { Button } from './Button';
import { Notice } from './Notice';

interface SubmitButtonProps extends ComponentProps<typeof Button> {
  form: { status?: string; isSubmitting: boolean; submitForm: () => Promise<unknown> };
}

/** A form's main button, under any failure that belongs to no one field. */
export function SubmitButton({ form, ...button }: SubmitButtonProps): ReactNode {
  return (
    <>
      {form.status !== undefined && <Notice tone="bad" message={form.status} />}
      <Button size="large" busy={form.isSubmitting} onPress={() => void form.submitForm()} {...button} />
    </>
  );
}
