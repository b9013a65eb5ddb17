#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { SetupError } from './errors';
import { serve } from './serve';
import { readSettings } from './settings';

const webRoot = fileURLToPath(new URL('web', import.meta.url));

const program = new Command('insights').description('The Business Insights server');

program
  .command('serve')
  .description('serve the API and the web app')
  .option('--print-codes', 'with neither mail nor texts set up, print messages on this terminal', false)
  .action(async ({ printCodes }: { printCodes: boolean }) => {
    await serve(readSettings(process.env), { printCodes, webRoot });
  });

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
});
