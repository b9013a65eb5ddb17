import * as z from 'zod';
import { categoryKey, MAX_ACTIVE_CATEGORIES, MAX_CATEGORY_NAME } from '../categories';
import { ROLES } from '../roles';
import { isTimeZone } from '../time-zone';
import { daySchema, idSchema, instantSchema, lineSchema, listSchema } from './common';

export const categoryNameSchema = lineSchema('A category name', MAX_CATEGORY_NAME).refine(
  // Names are JSON keys, and JSON parsers drop or refuse this one.
  (name) => name !== '__proto__',
  'Choose another name for this category.',
);

const categoriesSchema = z
  .array(categoryNameSchema)
  .min(1, 'Add at least one category.')
  .max(MAX_ACTIVE_CATEGORIES, { error: `A company has at most ${MAX_ACTIVE_CATEGORIES} categories.`, abort: true })
  .superRefine((names, context) => {
    const keys = names.map(categoryKey);
    keys.forEach((key, index) => {
      if (key && keys.indexOf(key) < index)
        context.addIssue({ code: 'custom', path: [index], message: `"${names[index]}" is listed twice.` });
    });
  });

const companyFields = {
  name: lineSchema('A company name', 80),
  fyStartMonth: z.int().min(1).max(12),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Give a three-letter currency code, such as INR.'),
  categories: categoriesSchema,
  timeZone: z.string().max(64, { abort: true }).refine(isTimeZone, 'Give a time zone such as Asia/Kolkata.'),
};

export const COMPANY_DEFAULTS = { fyStartMonth: 4, currency: 'INR', timeZone: 'Asia/Kolkata' };

export const newCompanySchema = z.object({
  ...companyFields,
  fyStartMonth: companyFields.fyStartMonth.default(COMPANY_DEFAULTS.fyStartMonth),
  currency: companyFields.currency.default(COMPANY_DEFAULTS.currency),
  timeZone: companyFields.timeZone.default(COMPANY_DEFAULTS.timeZone),
});

export const companyChangeSchema = z
  .object({
    ...companyFields,
    renameCategories: z.record(z.string(), categoryNameSchema).describe('Old name to new, applied before `categories`'),
  })
  .partial();

export const companySchema = z.object({
  id: idSchema,
  name: z.string(),
  ownerId: idSchema,
  ownerName: z.string(),
  fyStartMonth: z.int(),
  currency: z.string(),
  currencyFixed: z.boolean().describe('It has a record or a snapshot'),
  timeZone: z.string(),
  categories: z.array(z.string()),
  removedCategories: z.array(z.string()),
  formerCategoryNames: z.array(z.object({ former: z.string(), current: z.string() })),
  firstRecordDate: daySchema.nullable(),
  lastClosedDate: daySchema.nullable(),
  hasConnectorSecret: z.boolean(),
  lastSyncAt: instantSchema.nullable(),
  createdAt: instantSchema,
  role: z.enum(ROLES),
  joinedAt: instantSchema,
  reviewCount: z.int().describe('Days that are ready to close; 0 for anyone but the owner'),
});

export const companyListSchema = listSchema(companySchema).extend({
  wasInvited: z.boolean().describe("The user has had an invite to, or a place in, someone else's company"),
});

export type Company = z.output<typeof companySchema>;
export type CompanyList = z.output<typeof companyListSchema>;
export type NewCompany = z.output<typeof newCompanySchema>;
export type CompanyChange = z.output<typeof companyChangeSchema>;
