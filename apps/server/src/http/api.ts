import { daySchema, idSchema } from '@insights/domain/schemas/common';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';

/** Fastify, with each route's input and reply typed by its zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const COMPANY_PATH = '/companies/:companyId';
export const companyParams = z.object({ companyId: idSchema });

export const RECORD_PATH = `${COMPANY_PATH}/records/:date`;
export const recordParams = companyParams.extend({ date: daySchema });

/** The `response` of a route that answers 204. */
export const NO_CONTENT = { 204: z.undefined().describe('Done') };
