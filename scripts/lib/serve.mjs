import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { DIST_DIR, ROOT } from './commands.mjs';

/** The demo is no part of the built server, so it runs from its source. */
async function serveDemo() {
  (await import('tsx/esm/api')).register();
  await import(pathToFileURL(path.join(ROOT, 'apps/server/demo/main.ts')).href);
}

/**
 * Starts the server in this very process, so that signals reach it directly.
 * @param {string[]} args
 */
export async function serve(args) {
  if (args.includes('--demo')) return serveDemo();
  const program = path.join(DIST_DIR, 'insights.js');
  const canSend = process.env.SMTP_URL || process.env.SMS_GATEWAY_URL;
  process.argv = [process.execPath, program, 'serve', ...(canSend ? [] : ['--print-codes']), ...args];
  await import(pathToFileURL(program).href);
}
