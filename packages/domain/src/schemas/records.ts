import * as z from 'zod';
import { mapAmounts, MAX_NOTE } from '../figures';
import { MAX_REASON } from '../record-rules';
import {
  amountSchema,
  daySchema,
  errorSchema,
  idSchema,
  instantSchema,
  listSchema,
  monthSchema,
  paragraphSchema,
} from './common';

const salesSchema = z.record(z.string(), amountSchema);
const versionSchema = z
  .int()
  .min(0)
  .max(2 ** 31 - 1);

export const noteSchema = paragraphSchema('A note', MAX_NOTE);

export const figuresSchema = z.object({
  salesByCategory: salesSchema,
  ...mapAmounts(() => amountSchema),
  note: z.string(),
});

export const recordSchema = figuresSchema.extend({
  id: z.string(),
  companyId: idSchema,
  date: daySchema,
  status: z.enum(['draft', 'closed']),
  version: z.int(),
  figuresVersion: z.int().describe('The version at which the figures last changed, or the day was reopened'),
  everClosed: z.boolean(),
  createdBy: idSchema,
  updatedAt: instantSchema,
  updatedByName: z.string().describe('Who saved the figures that stand'),
  submittedAt: instantSchema.nullable(),
  sentBackNote: z.string().nullable().describe('Stands until the day is submitted or closed'),
  closedBy: idSchema.nullable(),
  closedByName: z.string().nullable(),
  closedAt: instantSchema.nullable(),
  reopenReason: z.string().nullable(),
});

export const appliedRecordSchema = recordSchema.extend({
  appliedVersion: z.int().describe('The version that this action made; after a retry, `version` may be later'),
});

export const recordConflictSchema = z.object({
  error: errorSchema.shape.error.extend({ record: recordSchema.optional().describe("The server's copy") }),
});

export const recordListSchema = listSchema(recordSchema);
export const recordListQuerySchema = z.object({ month: monthSchema.optional().describe('By default, this month') });

/** What a queued action carries: an id that is applied once, and the version that its author saw. */
export const queuedActionSchema = z.object({ baseVersion: versionSchema.optional(), saveId: z.guid().optional() });

export const saveSchema = queuedActionSchema.extend({
  salesByCategory: salesSchema,
  ...mapAmounts(() => amountSchema.default(0)),
  note: noteSchema.default(''),
  updatedAt: instantSchema.optional(),
});

export const deleteQuerySchema = queuedActionSchema.extend({
  baseVersion: z.coerce.number().pipe(versionSchema).optional(),
});
export const sendBackSchema = queuedActionSchema.extend({ note: noteSchema.min(1, 'Say what needs fixing.') });
export const closeSchema = z.object({ version: versionSchema });

export const reopenSchema = queuedActionSchema.extend({
  reason: paragraphSchema('A reason', MAX_REASON).min(1, 'Give a reason for reopening this day.'),
});

export const HISTORY_ACTIONS = [
  'saved',
  'submitted',
  'sent_back',
  'closed',
  'reopened',
  'deleted',
  'imported',
] as const;

export const historyEntrySchema = z.object({
  action: z.enum(HISTORY_ACTIONS),
  version: z.int(),
  at: instantSchema,
  by: idSchema,
  byName: z.string(),
  reason: z.string().nullable().describe('Why the day was sent back or reopened'),
  before: figuresSchema.nullable().describe('Null when the day had no record'),
  after: figuresSchema.nullable().describe('Null once the draft is deleted'),
});

export const historySchema = listSchema(historyEntrySchema);

export type DailyRecord = z.output<typeof recordSchema>;
export type AppliedRecord = z.output<typeof appliedRecordSchema>;
export type Save = z.output<typeof saveSchema>;
export type HistoryEntry = z.output<typeof historyEntrySchema>;
export type HistoryAction = HistoryEntry['action'];
