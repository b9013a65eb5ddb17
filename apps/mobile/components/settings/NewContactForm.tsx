import type { ContactKind } from '@insights/domain/contact';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Field } from '@/components/ui/Field';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useForm } from '@/hooks/useForm';
import { textField, validateWith } from '@/lib/forms';
import { CONTACT_KINDS } from './contact-kinds';

interface NewContactFormProps {
  kind: ContactKind;
  initialContact: string;
  /** Gets the contact in its normal form. */
  onSubmit: (contact: string) => Promise<void>;
}

/** Takes one kind alone, since the other would replace the contact that the account has. */
export function NewContactForm({ kind, initialContact, onSubmit }: NewContactFormProps): ReactNode {
  const { schema, field } = CONTACT_KINDS[kind];
  const form = useForm({
    initialValues: { contact: initialContact },
    validate: validateWith(z.object({ contact: schema })),
    submit: ({ contact }) => onSubmit(schema.parse(contact)),
  });
  return (
    <>
      <Field
        {...textField(form, 'contact')}
        {...field}
        hint="A code is sent there, to prove that it is yours."
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label="Send code" />
    </>
  );
}
