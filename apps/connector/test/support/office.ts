import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { startStandIn } from '../../../server/test/support/stand-in';
import { runCommand } from '../../src/commands';
import { startStandInTally, type TallyState } from './stand-in-tally';

export function fakeTerminal(answers: string[] = []) {
  const said: string[] = [];
  const warned: string[] = [];
  const ask = async (question: string) => answers.shift() ?? Promise.reject(new Error(`No answer for ${question}`));
  return { said, warned, ask, say: (line) => void said.push(line), warn: (line) => void warned.push(line) };
}

/** The real server with one company in Asia/Kolkata, a stand-in Tally, and a PC with no settings yet. */
export async function openOffice({
  now = '2026-05-10T06:30:00Z',
  pcZone = 'Asia/Kolkata',
  ...books
}: Partial<TallyState> & { now?: string; pcZone?: string } = {}) {
  const server = await startStandIn({ now });
  const tally = await startStandInTally(books);
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'insights-tally-'));
  const settings = path.join(folder, 'config', 'settings.json');
  const owner = await server.signIn('owner@example.com');
  onTestFinished(async () => {
    vi.useRealTimers();
    vi.unstubAllEnvs();
    await Promise.all([server.close(), tally.close()]);
    fs.rmSync(folder, { recursive: true });
  });

  async function addCompany(name: string) {
    const { id } = await owner.ok('POST', '/companies', { name, categories: ['Retail'] });
    const newSecret = async () => (await owner.ok('POST', `/companies/${id}/connector-secret`)).secret as string;
    async function shown() {
      const reply = await owner.send('GET', `/companies/${id}/snapshots/latest`);
      return reply.status === 404 ? null : reply.body;
    }
    return { id, secret: await newSecret(), newSecret, shown };
  }

  async function run(args: string[], answers?: string[]) {
    const terminal = fakeTerminal(answers);
    const code = await runCommand([...args, '--settings', settings], terminal);
    return { code, out: terminal.said.join('\n'), warned: terminal.warned };
  }

  const company = await addCompany('Sample Traders');
  vi.useFakeTimers({ toFake: ['Date'], now: Date.parse(now) });
  vi.stubEnv('TZ', pcZone).stubEnv('INSIGHTS_SECRET', company.secret);

  const flags = ['--server', server.url, '--company', company.id, '--tally', tally.url];
  /** A later flag replaces an earlier one. */
  const sync = (...more: string[]) => run(['sync', ...flags, '--tally-company', 'Sample Traders', ...more]);
  const setUp = ({ id, secret } = company, choice = '2') => run(['setup'], [server.url, id, secret, tally.url, choice]);

  function editSettings(change: (saved: any) => void) {
    const saved = JSON.parse(fs.readFileSync(settings, 'utf8'));
    change(saved);
    fs.writeFileSync(settings, JSON.stringify(saved));
  }

  return { server, tally, settings, company, addCompany, run, sync, setUp, editSettings };
}
