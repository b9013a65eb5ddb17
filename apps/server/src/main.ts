#!/usr/bin/env node
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { backUp } from './backup/back-up';
import { embeddedDatabaseOf } from './backup/copy';
import { restore } from './backup/restore';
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

program
  .command('backup')
  .description('copy the embedded database, also while the server runs')
  .argument('<file>', 'the backup to make')
  .action(async (file: string) => {
    const databaseFile = embeddedDatabaseOf(readSettings(process.env));
    await backUp(databaseFile, path.resolve(file));
    console.log(`Backed up ${databaseFile} to ${file}`);
  });

program
  .command('restore')
  .description('replace the embedded database with a backup, while the server is stopped')
  .argument('<file>', 'the backup to restore')
  .action(async (file: string) => {
    const databaseFile = embeddedDatabaseOf(readSettings(process.env));
    const kept = await restore(path.resolve(file), databaseFile);
    console.log(`Restored ${file} to ${databaseFile}`);
    if (kept) console.log(`The database that it replaced is kept as ${kept}`);
  });

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
});
