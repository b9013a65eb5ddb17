import path from 'node:path';
import envPaths from 'env-paths';
import * as z from 'zod';
import { SetupError } from './errors';

function wholeNumber(most: number): z.ZodType<number, string> {
  const problem = `must be a whole number from 0 to ${most}`;
  return z.string().regex(/^\d+$/, problem).transform(Number).pipe(z.number(problem).max(most, problem));
}

const gatewayUrl = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// address', abort: true })
  .refine((url) => !new URL(url).username && !new URL(url).password, 'must hold no login; use GATEWAY_TOKEN');

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or ranges');

const environmentSchema = z.object({
  PORT: wholeNumber(65_535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(() => envPaths('business-insights', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address')
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }).optional(),
  MAIL_FROM: z.string().includes('@', 'must be an email address').default('Business Insights <insights@localhost>'),
  SMS_GATEWAY_URL: gatewayUrl.optional(),
  PUSH_GATEWAY_URL: gatewayUrl.optional(),
  GATEWAY_TOKEN: z
    .string()
    .regex(/^[\x21-\x7e]+$/, 'must be printable ASCII without spaces')
    .optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' }).optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(proxyAddress))
    .default([]),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1_000_000).default(600),
});

export type Settings = z.output<typeof environmentSchema>;

/** An empty variable counts as unset. No message repeats a value, since addresses hold passwords. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  throw new SetupError(parsed.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}.`).join(' '));
}

export function databaseFileIn(dataDir: string): string {
  return path.resolve(dataDir, 'insights.db');
}
