import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, onTestFinished, vi } from 'vitest';
import { ROOT } from '../../../../scripts/lib/commands.mjs';
import { buildServer } from '../../../../scripts/lib/programs';
import type { DatabaseLocation } from '../../src/database/open';
import { clientFor } from './client';

export type Environment = Record<string, string>;
export type Program = ReturnType<typeof launch>;
export type RunningServer = Awaited<ReturnType<typeof serveProgram>>;

const PRELOAD = new URL('program-preload.mjs', import.meta.url).href;

// Under node_modules, where the bundle finds SQLite. Each test file builds its own, so it never runs a stale one.
const BUILDS_DIR = path.join(ROOT, 'node_modules', '.cache', 'insights');
mkdirSync(BUILDS_DIR, { recursive: true });
const buildDir = mkdtempSync(path.join(BUILDS_DIR, 'test-build-'));
beforeAll(() => buildServer(buildDir));
afterAll(() => rmSync(buildDir, { recursive: true }));

export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'insights-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

export const settingsFor = (database: DatabaseLocation): Environment =>
  'url' in database ? { DATABASE_URL: database.url } : { DATA_DIR: path.dirname(database.file) };

/** Waits for `probe` to give something, for as long as a slow machine may need. */
export const eventually = <Found>(probe: () => Found | Promise<Found>) =>
  vi.waitUntil(probe, { timeout: 45_000, interval: 2 });

const INSIGHTS = [path.join(buildDir, 'insights.js')];
export const DEMO = ['--import', 'tsx', path.join(ROOT, 'apps/server/demo/main.ts')];

/** The built `insights`, with these settings and no others. `launcher` is a command that goes on to run it. */
export function launch(args: string[], settings: Environment, launcher: string[] = [], entry = INSIGHTS) {
  const [command, ...rest] = [...launcher, process.execPath, '--import', PRELOAD, ...entry];
  const child = spawn(command, [...rest, ...args], { env: { PORT: '0', RATE_LIMIT_PER_MINUTE: '0', ...settings } });
  const ended = once(child, 'close');
  const program = {
    output: '',
    running: true,
    /** Resolves with the exit code, or the name of the signal that ended it. */
    exited: ended.then(([code, signal]): number | string => {
      program.running = false;
      return code ?? signal;
    }),
    kill(signal: NodeJS.Signals = 'SIGKILL'): Promise<number | string> {
      child.kill(signal);
      return program.exited;
    },
  };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (program.output += chunk));
  onTestFinished(async () => void (await program.kill()));
  return program;
}

export async function runToEnd(args: string[], settings: Environment, launcher?: string[]) {
  const program = launch(args, settings, launcher);
  return { code: await program.exited, output: program.output };
}

/** `inbox` gives all the messages so far, as text. */
export async function codeSentBy(ask: () => Promise<unknown>, inbox: () => string) {
  const seen = inbox().length;
  await ask();
  return eventually(() => /(\d{6}) is your/.exec(inbox().slice(seen))?.[1]);
}

/** `insights serve` on a free port. Unless mail or texts are set, codes are read from its terminal. */
export async function serveProgram(
  settings: Environment,
  { args = ['--print-codes'], launcher = [] as string[], entry = INSIGHTS } = {},
) {
  const program = launch(['serve', ...args], settings, launcher, entry);
  const url = await eventually(async () => {
    const address = /running at (\S+)\n/.exec(program.output)?.[1];
    if (!address && !program.running) throw new Error(`Ended by ${await program.exited} at start: ${program.output}`);
    return address;
  });
  const client = (token?: string) => clientFor(url, token);

  async function signIn(contact: string, inbox = () => program.output) {
    const code = await codeSentBy(() => client().ok('POST', '/auth/code', { contact }), inbox);
    const { token, user } = await client().ok('POST', '/auth/verify', { contact, code });
    return { ...client(token), token: token as string, user };
  }

  return Object.assign(program, { url, client, signIn });
}
