import { codeRequestSchema } from '@insights/domain/schemas/contact';
import type { ReactNode } from 'react';
import { Field } from '@/components/ui/Field';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useForm } from '@/hooks/useForm';
import { textField, validateWith } from '@/lib/forms';

interface ContactFormProps {
  initialContact?: string;
  /** Gets the contact in its normal form. */
  onSubmit: (contact: string) => Promise<void>;
}

export function ContactForm({ initialContact = '', onSubmit }: ContactFormProps): ReactNode {
  const form = useForm({
    initialValues: { contact: initialContact },
    validate: validateWith(codeRequestSchema),
    submit: (values) => onSubmit(codeRequestSchema.parse(values).contact),
  });
  return (
    <>
      <Field
        {...textField(form, 'contact')}
        label="Email or mobile number"
        icon="person-outline"
        placeholder="you@example.com or 98765 43210"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label="Send code" />
    </>
  );
}
