import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const MAIN = fileURLToPath(new URL('../../src/main.ts', import.meta.url));

/** Runs the connector as a program of its own. Its input stays open after `typed`, as a keyboard's does. */
export async function runConnector(args: string[], { typed = '', now = '2026-05-10T06:30:00Z' } = {}) {
  const clock = `data:text/javascript,Date.now = () => ${Date.parse(now)};`;
  const env = { ...process.env, TZ: 'Asia/Kolkata' };
  const child = spawn(process.execPath, ['--import', 'tsx', '--import', clock, MAIN, ...args], { env });
  if (typed) child.stdin.write(typed);
  const [out, errors, [code]] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'close')]);
  return { code, out, errors };
}
