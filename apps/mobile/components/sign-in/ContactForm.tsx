import { contactSchema } from '@insights/domain/schemas/contact';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { Field, type FieldProps } from '@/components/ui/Field';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useForm } from '@/hooks/useForm';
import { textField, validateWith } from '@/lib/forms';

const EITHER_KIND: FieldProps = {
  label: 'Email or mobile number',
  icon: 'person-outline',
  placeholder: 'you@example.com or 98765 43210',
  inputMode: 'email',
  autoComplete: 'username',
};

interface ContactFormProps {
  /** With `field`, narrows the form to one kind of contact. */
  schema?: z.ZodType<string>;
  field?: FieldProps;
  initialContact?: string;
  /** Gets the contact in its normal form. */
  onSubmit: (contact: string) => Promise<void>;
}

export function ContactForm(props: ContactFormProps): ReactNode {
  const { schema = contactSchema, field = EITHER_KIND, initialContact = '', onSubmit } = props;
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
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label="Send code" />
    </>
  );
}
