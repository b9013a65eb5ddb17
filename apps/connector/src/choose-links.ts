import type * as z from 'zod';
import { Problem, quoted } from './problem';
import { DEFAULT_TALLY, linkSchema, readLinks, sourceSchema, type Link, type Source } from './settings';

export interface LinkFlags {
  settings: string;
  server?: string;
  company?: string;
  tally?: string;
  tallyCompany?: string;
}

const INPUT_NAMES: Record<PropertyKey, string> = {
  server: '--server',
  company: '--company',
  tally: '--tally',
  tallyCompany: '--tally-company',
  secret: 'INSIGHTS_SECRET',
};

function savedLinks({ settings, company }: LinkFlags): Link[] {
  const links = readLinks(settings).filter((link) => company === undefined || link.company === company);
  if (links.length > 0) return links;
  const cause = company === undefined ? 'No company is set up.' : `The company ${quoted(company)} is not set up.`;
  throw new Problem(cause, 'Run "insights-tally setup".');
}

/** Only the overrides come from the settings: a saved secret is never sent to an address given by a flag. */
function fromFlags<T>(schema: z.ZodType<T>, flags: LinkFlags): T {
  const { server, company, tally = DEFAULT_TALLY, tallyCompany } = flags;
  const overrides = readLinks(flags.settings).find((link) => link.company === company)?.overrides;
  const link = schema.safeParse({
    server,
    company,
    tally,
    tallyCompany,
    overrides,
    secret: process.env.INSIGHTS_SECRET,
  });
  if (link.success) return link.data;
  const [issue] = link.error.issues;
  throw new Problem(`${INPUT_NAMES[issue?.path[0] ?? '']} is missing or wrong.`, issue?.message ?? '');
}

function namesItsOwnLink({ server, tally, tallyCompany }: LinkFlags): boolean {
  return (server ?? tally ?? tallyCompany) !== undefined;
}

/** The one company that the flags spell out, or else those that were set up. */
export function chooseLinks(flags: LinkFlags): Link[] {
  return namesItsOwnLink(flags) ? [fromFlags(linkSchema, flags)] : savedLinks(flags);
}

/** The same for a dry run, which needs no server and no secret. */
export function chooseSources(flags: LinkFlags): Source[] {
  return namesItsOwnLink(flags) ? [fromFlags(sourceSchema, flags)] : savedLinks(flags);
}
