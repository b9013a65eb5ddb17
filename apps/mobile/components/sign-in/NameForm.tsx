import { profileSchema } from '@insights/domain/schemas/account';
import type { ReactNode } from 'react';
import { Field } from '@/components/ui/Field';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useForm } from '@/hooks/useForm';
import { textField, validateWith } from '@/lib/forms';

interface NameFormProps {
  initialName?: string;
  submitLabel: string;
  onSubmit: (displayName: string) => Promise<void>;
}

export function NameForm({ initialName = '', submitLabel, onSubmit }: NameFormProps): ReactNode {
  const form = useForm({
    initialValues: { displayName: initialName },
    validate: validateWith(profileSchema),
    submit: ({ displayName }) => onSubmit(displayName),
  });
  return (
    <>
      <Field
        {...textField(form, 'displayName')}
        label="Your name"
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label={submitLabel} />
    </>
  );
}
