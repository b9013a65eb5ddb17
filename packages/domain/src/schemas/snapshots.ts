import * as z from 'zod';
import { daySchema, idSchema, instantSchema, totalSchema } from './common';

export const newSnapshotSchema = z.object({
  currentAssets: totalSchema,
  fixedAssets: totalSchema,
  currentLiabilities: totalSchema,
  loans: totalSchema,
  otherLiabilities: totalSchema,
  asOf: daySchema.optional().describe("By default, the company's today"),
});

export const snapshotSchema = newSnapshotSchema.extend({
  id: z.string(),
  companyId: idSchema,
  asOf: daySchema,
  receivedAt: instantSchema,
  workingCapital: totalSchema,
  totalAssets: totalSchema,
  totalLiabilities: totalSchema,
  netWorth: totalSchema,
});

export const connectorSecretSchema = z.object({ secret: z.string() });

export type NewSnapshot = z.output<typeof newSnapshotSchema>;
export type Snapshot = z.output<typeof snapshotSchema>;
