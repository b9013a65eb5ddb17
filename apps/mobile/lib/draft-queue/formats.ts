import { mapAmounts } from '@insights/domain/figures';
import * as z from 'zod';

// What a phone keeps of unsent work. Every later release must open it, so none of it leans on the API's schemas.

/** Amounts are whole hundredths. */
const figuresSchema = z.object({
  salesByCategory: z.record(z.string(), z.int()),
  ...mapAmounts(() => z.int()),
  note: z.string(),
});

const baseSchema = z.object({
  /** The server's version that was on show; 0 for a day with no record that the phone knew of. */
  version: z.int(),
  /** The id of this phone's own unsent action whose figures were on show instead. */
  after: z.string().nullable(),
});

const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  serverCopy: figuresSchema.nullable(),
});

export const queuedActionSchema = z.object({
  format: z.literal(1),
  /** Sent as the `saveId`, the same on every try. */
  id: z.string(),
  order: z.int(),
  kind: z.enum(['save', 'submit', 'delete']),
  /** Enough to show the figures after access to the company has gone. */
  company: z.object({ id: z.string(), name: z.string(), currency: z.string(), timeZone: z.string() }),
  date: z.string(),
  /** For a submit or a delete, those that its author saw. */
  figures: figuresSchema,
  base: baseSchema,
  editedAt: z.string(),
  refusal: refusalSchema.nullable(),
});

const dayFormSchema = z.object({
  sales: z.array(z.object({ category: z.string(), text: z.string() })),
  ...mapAmounts(() => z.string()),
  note: z.string(),
  /** The refused actions that this form enters again. */
  replaces: z.array(z.string()),
});

export const typedFormSchema = z.object({
  format: z.literal(1),
  /** The day's key. */
  id: z.string(),
  /** What was on show when typing began. */
  start: z.object({ base: baseSchema, figures: figuresSchema.nullable() }),
  values: dayFormSchema,
});

export type Base = z.output<typeof baseSchema>;
export type Refusal = z.output<typeof refusalSchema>;
export type QueuedAction = z.output<typeof queuedActionSchema>;
export type DayForm = z.output<typeof dayFormSchema>;
export type TypedForm = z.output<typeof typedFormSchema>;
export type DayCopy = TypedForm['start'];

export function dayKey(companyId: string, date: string): string {
  return `${companyId}/${date}`;
}

export function partsOfDayKey(key: string): { companyId: string; date: string } {
  const [companyId = '', date = ''] = key.split('/');
  return { companyId, date };
}

export function dayKeyOf({ company, date }: Pick<QueuedAction, 'company' | 'date'>): string {
  return dayKey(company.id, date);
}

export function isPending(action: QueuedAction): boolean {
  return action.refusal === null;
}
