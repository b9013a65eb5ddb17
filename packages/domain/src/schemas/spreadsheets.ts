import * as z from 'zod';
import { AMOUNT_FIELDS, AMOUNT_LABELS, isAmountField, type AmountField } from '../figures';
import { daySchema, dayRangeSchema, monthSchema, totalSchema } from './common';
import { categoryNameSchema } from './companies';

export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const FILE_TOO_LARGE = 'The file is larger than 10 MB. Split it, and import each part.';

export const FILE_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
} as const;

const SALES = 'sales:';

export type SalesMeaning = `${typeof SALES}${string}`;

/** A figure of a day that amounts can be added to. */
export type Figure = AmountField | SalesMeaning;

export function salesMeaning(category: string): SalesMeaning {
  return `${SALES}${category}`;
}

export function isSalesMeaning(meaning: string): meaning is SalesMeaning {
  return meaning.startsWith(SALES);
}

export function categoryOf(meaning: SalesMeaning): string {
  return meaning.slice(SALES.length);
}

export function isFigure(meaning: string): meaning is Figure {
  return isSalesMeaning(meaning) || isAmountField(meaning);
}

export function figureLabel(figure: Figure): string {
  return isSalesMeaning(figure) ? categoryOf(figure) : AMOUNT_LABELS[figure];
}

/** The meanings that one column at most can have. With `category` and `amount`, a file has a row a sale. */
export const SINGLE_MEANINGS = ['date', 'category', 'amount', 'note', 'status'] as const;

const salesMeaningSchema = z
  .templateLiteral([SALES, z.string()])
  .refine((meaning) => categoryNameSchema.safeParse(categoryOf(meaning)).data === categoryOf(meaning), {
    error: 'This cannot be the name of a category.',
  })
  .describe('Sales in the category named after the colon. A name that the company lacks is a new category.');

const labelMeaningSchema = z.union([z.enum(['ignore', ...AMOUNT_FIELDS]), salesMeaningSchema]);
const columnMeaningSchema = z.union([z.enum(['ignore', ...SINGLE_MEANINGS, ...AMOUNT_FIELDS]), salesMeaningSchema]);
const columnChoiceSchema = z.object({ index: z.int().min(0), meaning: columnMeaningSchema });
const labelChoiceSchema = z.object({ label: z.string(), meaning: labelMeaningSchema });

/** A value that travels in a query as JSON. */
function jsonCodec<Value extends z.ZodType>(value: Value): z.ZodCodec<z.ZodString, Value> {
  return z.codec(z.string(), value, {
    encode: (decoded) => JSON.stringify(decoded),
    decode: (text, context) => {
      try {
        return JSON.parse(text);
      } catch {
        context.issues.push({ code: 'custom', input: text, message: 'This must be JSON.' });
        return z.NEVER;
      }
    },
  });
}

const formatSchema = z.enum(['csv', 'xlsx']);

export const importQuerySchema = z.object({
  commit: z.stringbool().optional().describe('Without it the reply is a preview, and nothing is stored'),
  as: z.enum(['draft', 'closed']).optional().describe('By default, draft. A row marked draft stays one.'),
  dateOrder: z.enum(['dmy', 'mdy']).optional(),
  decimalMark: z.enum(['.', ',']).optional(),
  round: z.stringbool().optional().describe('Round each cell half up to two decimals'),
  addUp: z.stringbool().optional().describe('Add together rows that have one date'),
  dateAbove: z.stringbool().optional().describe('A sale without a date has that of the row above'),
  leaveOut: z.stringbool().optional().describe('Leave out the columns of amounts that have no meaning'),
  sheet: z.string().max(100).optional().describe("By default, a workbook's first sheet with dates"),
  columns: jsonCodec(z.array(columnChoiceSchema)).optional().describe('JSON: [{ index, meaning }]'),
  labels: jsonCodec(z.array(labelChoiceSchema)).optional().describe('JSON: [{ label, meaning }]'),
});

const questionSchema = z.enum(['dateOrder', 'decimalMark', 'round', 'addUp', 'dateAbove', 'leaveOut']);

const problemSchema = z.object({
  row: z.int().describe('As a spreadsheet program numbers it'),
  message: z.string(),
  question: questionSchema.optional().describe('The query parameter that settles it'),
});

export const importReportSchema = z.object({
  created: z.int().describe('Days stored; in a preview, days that would be'),
  drafts: z.int().describe('Of those, the days that the file marks as drafts'),
  skipped: z.int().describe('Days that already have a record'),
  skippedRanges: z.array(dayRangeSchema),
  problems: z.array(problemSchema).describe('The first hundred'),
  problemCount: z.int(),
  questions: z.array(problemSchema.required()).describe('What the file leaves open, whether answered or not'),
  sheets: z.array(z.string()),
  sheet: z.string().nullable(),
  columns: z.array(columnChoiceSchema.extend({ heading: z.string(), samples: z.array(z.string()) })),
  labels: z
    .array(
      z.object({ label: z.string(), rows: z.int(), meaning: labelMeaningSchema.nullable(), notSales: z.boolean() }),
    )
    .describe('In a file with a row a sale: the names in the category column, and marks such as "Cancelled"'),
  newCategories: z.array(z.string()),
  leftOutRows: z.array(z.int()).describe('The first hundred totals, subheadings and dates without figures'),
  leftOutCount: z.int(),
  span: dayRangeSchema.nullable().describe('Of the days created'),
  totals: z.object({ grossSales: totalSchema, profitBeforeTax: totalSchema }).describe('Of the days created'),
  months: z.array(
    z.object({ month: monthSchema, days: z.int(), grossSales: totalSchema, profitBeforeTax: totalSchema }),
  ),
});

export const templateQuerySchema = z.object({ format: formatSchema.default('csv') });

export const exportQuerySchema = templateQuerySchema
  .extend({ from: daySchema.optional(), to: daySchema.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, { error: 'The range ends before it starts.', path: ['to'] });

export type FileFormat = z.output<typeof formatSchema>;
export type ColumnMeaning = z.output<typeof columnMeaningSchema>;
export type LabelMeaning = z.output<typeof labelMeaningSchema>;
export type ImportQuery = z.output<typeof importQuerySchema>;
export type ImportQuestion = z.output<typeof questionSchema>;
export type ImportProblem = z.output<typeof problemSchema>;
export type ImportReport = z.output<typeof importReportSchema>;
