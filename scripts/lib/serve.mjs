import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { DIST_DIR } from './commands.mjs';

/**
 * Starts the built server in this very process, so that signals reach it directly.
 * @param {string[]} args
 */
export async function serve(args) {
  const program = path.join(DIST_DIR, 'insights.js');
  const canSend = process.env.SMTP_URL || process.env.SMS_GATEWAY_URL;
  process.argv = [process.execPath, program, 'serve', ...(canSend ? [] : ['--print-codes']), ...args];
  await import(pathToFileURL(program).href);
}
