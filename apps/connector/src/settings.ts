import fs from 'node:fs';
import path from 'node:path';
import { idSchema } from '@insights/domain/schemas/common';
import envPaths from 'env-paths';
import * as z from 'zod';
import { DESTINATIONS } from './mapping';
import { messageOf, Problem } from './problem';

export const DEFAULT_SETTINGS_FILE = path.join(envPaths('insights-tally', { suffix: '' }).config, 'settings.json');
export const DEFAULT_TALLY = 'http://127.0.0.1:9000';

/** Where a balance sheet is read. */
export const sourceSchema = z.object({
  tally: z.url({ protocol: /^http$/, error: `Give Tally's address, such as ${DEFAULT_TALLY}.` }),
  tallyCompany: z.string({ error: "Give the company's name in Tally." }),
  tallyGuid: z.string().optional(),
  overrides: z.record(z.string(), z.enum(DESTINATIONS, `Use one of ${DESTINATIONS.join(', ')}.`)).default({}),
});

/** Where it is posted. */
export const targetSchema = z.object({
  server: z.url({ protocol: /^https?$/, error: "Give the server's address, such as https://insights.example.com." }),
  company: z.string({ error: "Give the company ID from the app's company screen." }).pipe(idSchema),
  secret: z
    .string({ error: "Give the connector secret from the app's company screen." })
    .trim()
    .regex(/^[!-~]+$/, 'Give the connector secret exactly as the app showed it.'),
});

// Strict, so that a misspelt "overrides" is not passed over.
export const linkSchema = z.strictObject({ ...targetSchema.shape, ...sourceSchema.shape });

const settingsSchema = z.strictObject({ version: z.literal(1), companies: z.array(linkSchema) });

export type Source = z.output<typeof sourceSchema>;
export type Target = z.output<typeof targetSchema>;
export type Link = Source & Target;

function readJson(file: string): unknown {
  // TextDecoder drops the byte-order mark that Notepad may add.
  const text = new TextDecoder().decode(fs.readFileSync(file));
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own message quotes the file, and so might quote a secret.
    throw new Problem(`${file} is not valid JSON.`, 'Check its commas and quotes, or delete it and run setup again.');
  }
}

export function readLinks(file: string): Link[] {
  if (!fs.existsSync(file)) return [];
  const settings = settingsSchema.safeParse(readJson(file));
  if (settings.success) return settings.data.companies;
  const [issue] = settings.error.issues;
  throw new Problem(`${file} has a mistake at "${issue?.path.join('.')}".`, issue?.message ?? '');
}

/** The file holds secrets. Windows ignores the modes, but keeps the user's AppData folder private itself. */
export function saveLinks(file: string, companies: Link[]): void {
  const draft = `${file}.${process.pid}.tmp`;
  try {
    fs.mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
    fs.writeFileSync(draft, `${JSON.stringify({ version: 1, companies }, null, 2)}\n`, { mode: 0o600, flush: true });
    fs.renameSync(draft, file);
  } catch (error) {
    throw new Problem(`The settings could not be saved (${messageOf(error)}).`, 'Name another file with --settings.');
  }
}
