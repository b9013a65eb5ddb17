import * as z from 'zod';
import { isDay, isMonth } from '../calendar';
import { fromDecimal, hasTwoDecimalsAtMost, MAX_AMOUNT, MAX_TOTAL, toDecimal } from '../money';
import { AMOUNT_PROBLEMS } from '../money-parse';

/** Decimals on the wire and hundredths inside: decoding and encoding a schema is the only conversion. */
function moneyCodec(wire: z.ZodNumber): z.ZodCodec<z.ZodNumber, z.ZodNumber> {
  const twoDecimals = wire.refine(hasTwoDecimalsAtMost, { error: AMOUNT_PROBLEMS.tooPrecise, abort: true });
  return z.codec(twoDecimals, z.number(), { decode: fromDecimal, encode: toDecimal });
}

const amountNumber = z.number({ error: 'An amount must be a number.' });
const tooLarge = { error: 'The amount is too large.', abort: true };

/** One field of a record. */
export const amountSchema = moneyCodec(
  amountNumber
    .min(0, { error: AMOUNT_PROBLEMS.negative, abort: true })
    .max(toDecimal(MAX_AMOUNT), { error: AMOUNT_PROBLEMS.tooLarge, abort: true }),
);

/** A sum or a balance, of either sign. */
export const totalSchema = moneyCodec(
  amountNumber.min(toDecimal(-MAX_TOTAL), tooLarge).max(toDecimal(MAX_TOTAL), tooLarge),
);

export const daySchema = z
  .string()
  .refine(isDay, 'Give a real date as YYYY-MM-DD, from 1970 on.')
  .meta({ format: 'date' });
export const monthSchema = z.string().refine(isMonth, 'Give a month as YYYY-MM.');
export const dayRangeSchema = z.object({ from: daySchema, to: daySchema });
export const instantSchema = z.iso.datetime({ offset: true, error: 'Give a time in ISO 8601 form.' });
export const idSchema = z.string().regex(/^[\w-]{1,64}$/, 'This is not an id.');

/** One line of a user's text, trimmed. `what` starts the messages: "A name". */
export function lineSchema(what: string, longest: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, `${what} is needed.`)
    .max(longest, `${what} can have at most ${longest} characters.`)
    .regex(/^[^\p{Cc}\p{Cs}]*$/u, `${what} must be one line of ordinary text.`);
}

/** A user's text that may run over several lines. PostgreSQL and spreadsheets hold no other control character. */
export function paragraphSchema(what: string, longest: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(longest, `${what} can have at most ${longest} characters.`)
    .regex(/^(?:[^\p{Cc}\p{Cs}]|[\t\n\r])*$/u, `${what} must be ordinary text.`);
}

export function listSchema<Item extends z.ZodType>(item: Item): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(item) });
}

export function pageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const pageQuerySchema = z.object({ cursor: z.string().max(100).optional() });

export const errorSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    field: z.string().optional().describe('The input that the message belongs beside, as a dotted path'),
  }),
});
