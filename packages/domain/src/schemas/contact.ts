import * as z from 'zod';
import { contactKind, normaliseContact, type ContactKind } from '../contact';

function normalisedSchema(problem: string, kind?: ContactKind): z.ZodString {
  return z
    .string()
    .overwrite((typed) => normaliseContact(typed) ?? typed)
    .refine((contact) => normaliseContact(contact) !== null && (!kind || contactKind(contact) === kind), problem);
}

export const contactSchema = normalisedSchema('Enter an email address or a mobile number.');
export const emailSchema = normalisedSchema('Enter an email address such as name@example.com.', 'email');
export const phoneSchema = normalisedSchema(
  'Enter a mobile number, with + and its country code outside India.',
  'phone',
);

export const CODE_LENGTH = 6;

export const codeRequestSchema = z.object({ contact: contactSchema });

export const codeSentSchema = z.object({
  sentBy: z.enum(['mail', 'text', 'terminal']),
});

export const codeCheckSchema = codeRequestSchema.extend({
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, 'The code has six digits.'),
});

export type CodeSent = z.output<typeof codeSentSchema>;
