import * as z from 'zod';
import { REPORT_KINDS } from '../monthly-report';
import { TREND_SPANS } from '../trend-series';
import { dayRangeSchema, daySchema, monthSchema, totalSchema } from './common';

const kpiSchema = z.object({
  value: totalSchema,
  range: dayRangeSchema,
  closedDays: z.int(),
  previous: totalSchema.nullable(),
  previousRange: dayRangeSchema.nullable(),
  previousClosedDays: z.int(),
});

export const dashboardSchema = z.object({
  today: daySchema,
  financialYear: z.string().describe('Such as "FY 2026-27"'),
  daysNotClosed: z.int().describe('Days of this month, up to today, that are outside the figures'),
  netRevenue: kpiSchema,
  ebitda: kpiSchema,
  profitBeforeTax: kpiSchema,
  mtdSales: kpiSchema,
  ytdSales: kpiSchema,
});

const valuesWithGapsSchema = z.array(totalSchema.nullable());

export const trendQuerySchema = z.object({
  days: z.coerce
    .number({ error: 'Choose 7, 30 or 90 days.' })
    .pipe(z.literal(TREND_SPANS, 'Choose 7, 30 or 90 days.'))
    .default(30),
  to: daySchema.optional(),
});

export const trendSchema = z.object({
  dates: z.array(z.string()),
  total: valuesWithGapsSchema,
  series: z.array(
    z.object({ category: z.string(), removed: z.boolean(), slot: z.int(), values: valuesWithGapsSchema }),
  ),
  draftDates: z.array(z.string()),
});

export const monthlyQuerySchema = z.object({
  report: z.enum(REPORT_KINDS, 'Choose operating, cost or consumption.'),
  year: z.coerce
    .number()
    .int()
    .min(1970)
    .max(9998)
    .optional()
    .describe('The year that it starts in; by default, the current one'),
});

export const monthlySchema = z.object({
  months: z.array(monthSchema),
  current: valuesWithGapsSchema,
  previous: valuesWithGapsSchema,
});

export type Dashboard = z.output<typeof dashboardSchema>;
