import { Command } from 'commander';
import { chooseLinks, chooseSources, type LinkFlags } from './choose-links';
import { messageOf } from './problem';
import { DEFAULT_SETTINGS_FILE, DEFAULT_TALLY } from './settings';
import { setUp } from './setup';
import { previewAll, syncAll } from './sync';
import type { Terminal } from './terminal';
import { watch } from './watch';

function withSettings(command: Command): Command {
  return command.option('--settings <file>', 'the settings file', DEFAULT_SETTINGS_FILE);
}

function withLinkFlags(command: Command): Command {
  return withSettings(command)
    .option('--company <id>', 'the company ID; on its own, picks one of the companies that were set up')
    .option('--server <url>', "the server's address; the secret is then taken from INSIGHTS_SECRET")
    .option('--tally <url>', `Tally's address (default: ${DEFAULT_TALLY})`)
    .option('--tally-company <name>', "the company's name in Tally");
}

/** Runs one command line, and gives its exit code. */
export async function runCommand(args: string[], terminal: Terminal): Promise<number> {
  const program = new Command('insights-tally').description('Posts balance sheets from Tally to Business Insights.');
  let allWell = true;

  withSettings(program.command('setup'))
    .description('link a company in the app to one that is open in Tally')
    .action(({ settings }: LinkFlags) => setUp(settings, terminal));

  withLinkFlags(program.command('sync'))
    .description("post today's balance sheet of each company")
    .option('--dry-run', 'show each Tally row and where it goes, and post nothing')
    .action(async (flags: LinkFlags & { dryRun?: boolean }) => {
      allWell = await (flags.dryRun
        ? previewAll(chooseSources(flags), terminal)
        : syncAll(chooseLinks(flags), terminal));
    });

  withLinkFlags(program.command('watch'))
    .description('sync now and then every hour')
    .action((flags: LinkFlags) => watch(flags, terminal));

  try {
    await program.parseAsync(args, { from: 'user' });
    return allWell ? 0 : 1;
  } catch (error) {
    terminal.warn(messageOf(error));
    return 1;
  }
}
