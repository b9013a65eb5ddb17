import * as z from 'zod';
import { findCompany } from './books';
import { Problem, quoted } from './problem';
import { listOpenCompanies } from './reading';
import { checkSecret } from './server';
import { DEFAULT_TALLY, linkSchema, readLinks, saveLinks } from './settings';
import type { TallyCompany } from './tally/replies';
import type { Terminal } from './terminal';

/** Asks until the answer is valid. An empty answer takes `usual`. */
async function askFor<T>(terminal: Terminal, what: string, schema: z.ZodType<T>, usual?: string): Promise<T> {
  for (;;) {
    const answer = schema.safeParse((await terminal.ask(usual ? `${what} [${usual}]:` : `${what}:`)) || usual);
    if (answer.success) return answer.data;
    terminal.warn(answer.error.issues[0]?.message ?? '');
  }
}

async function askForCompany(terminal: Terminal, tally: string): Promise<TallyCompany> {
  const open = await listOpenCompanies(tally);
  if (open.length === 0) throw new Problem('No company is open in Tally.', 'Open yours, and run setup again.');
  terminal.say('Companies open in Tally:');
  open.forEach(({ name }, index) => terminal.say(`  ${index + 1}. ${name}`));
  const choiceSchema = z
    .string()
    .optional()
    .transform((number) => open[Number(number) - 1]?.name)
    .pipe(z.string({ error: `Type a number from 1 to ${open.length}.` }));
  return findCompany(open, { tallyCompany: await askFor(terminal, 'Number of the company to read', choiceSchema) });
}

/** Adds a company to the settings, or replaces its entry and keeps its overrides. */
export async function setUp(file: string, terminal: Terminal): Promise<void> {
  const links = readLinks(file);
  const fields = linkSchema.shape;
  terminal.say("The app's company screen shows the first three answers, under Tally connector.");

  const server = await askFor(terminal, 'Server address', fields.server, links.at(-1)?.server);
  const company = await askFor(terminal, 'Company ID', fields.company);
  const secret = await askFor(terminal, 'Connector secret', fields.secret);
  await checkSecret({ server, company, secret });

  const earlier = links.find((link) => link.company === company);
  const tally = await askFor(
    terminal,
    'Tally address',
    fields.tally,
    (earlier ?? links.at(-1))?.tally ?? DEFAULT_TALLY,
  );
  const { name, guid } = await askForCompany(terminal, tally);

  saveLinks(file, [
    ...links.filter((link) => link !== earlier),
    { server, company, secret, tally, tallyCompany: name, tallyGuid: guid, overrides: earlier?.overrides ?? {} },
  ]);
  terminal.say(`${quoted(name)} is set up. The settings are in ${file}`);
  terminal.say('Next: "sync --dry-run" shows the figures, "sync" posts them, and "watch" posts them every hour.');
}
