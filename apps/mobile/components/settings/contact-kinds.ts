import type { ContactKind } from '@insights/domain/contact';
import type { User } from '@insights/domain/schemas/account';
import { emailSchema, phoneSchema } from '@insights/domain/schemas/contact';

export const CONTACT_KINDS = {
  email: {
    title: 'Add an email',
    schema: emailSchema,
    field: {
      label: 'Email',
      icon: 'mail-outline',
      placeholder: 'you@example.com',
      inputMode: 'email',
      autoComplete: 'email',
    },
  },
  phone: {
    title: 'Add a mobile number',
    schema: phoneSchema,
    field: {
      label: 'Mobile number',
      icon: 'smartphone',
      placeholder: '98765 43210',
      inputMode: 'tel',
      autoComplete: 'tel',
    },
  },
} as const;

/** An account starts with one kind of contact, and may gain the other. */
export function missingContact({ email, phone }: User): ContactKind | null {
  if (email === null) return 'email';
  return phone === null ? 'phone' : null;
}
