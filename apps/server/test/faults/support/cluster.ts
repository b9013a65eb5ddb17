import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { scratchFolder } from '../../support/program';

const exec = promisify(execFile);
const DEBIAN_RELEASES = '/usr/lib/postgresql';

function findPrograms() {
  const releases = existsSync(DEBIAN_RELEASES) ? readdirSync(DEBIAN_RELEASES) : [];
  const folders = [
    ...releases.map((release) => path.join(DEBIAN_RELEASES, release, 'bin')),
    ...(process.env.PATH ?? '').split(path.delimiter),
  ];
  return folders.find((folder) => existsSync(path.join(folder, 'initdb')));
}

/** The folder of PostgreSQL's server programs, where they are installed. */
export const POSTGRES_PROGRAMS = findPrograms();

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
async function accountFor(folder: string) {
  if (process.getuid?.() !== 0) return {};
  await exec('chown', ['nobody', folder]);
  const idOf = async (flag: string) => Number((await exec('id', [flag, 'nobody'])).stdout);
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}

/** A PostgreSQL server of the test's own, which it may crash. */
export async function startCluster() {
  const folder = scratchFolder();
  const options = { cwd: folder, ...(await accountFor(folder)) };
  const run = (program: string, ...args: string[]) =>
    exec(path.join(POSTGRES_PROGRAMS!, program), ['-D', 'data', ...args], options);
  const port = await freePort();
  const start = () => run('pg_ctl', 'start', '-w', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ''`);
  /** No shutdown checkpoint, so the next start recovers as after a power cut. */
  const crash = () => run('pg_ctl', 'stop', '-w', '-m', 'immediate');

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  onTestFinished(async () => {
    if (existsSync(path.join(folder, 'data', 'postmaster.pid'))) await crash();
  });
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, start, crash };
}
