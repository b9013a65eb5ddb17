#!/usr/bin/env node
import { runCommand } from './commands';
import { openTerminal } from './terminal';

const terminal = openTerminal();

void runCommand(process.argv.slice(2), terminal).then((exitCode) => {
  process.exitCode = exitCode;
  terminal.close();
});
