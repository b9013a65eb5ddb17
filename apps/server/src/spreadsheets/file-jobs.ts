import { fork } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { ApiError, tooOften } from '../errors';
import { MINUTE_MS } from '../time';
import type { FileJob, FileJobOutcome, FileJobs } from './files.worker';
import { tooLarge } from './limits';

const MOST_IN_LINE = 12;
const HEAP_FLAGS = ['--max-old-space-size=256', '--max-semi-space-size=4', '--expose-gc'];

const THIS_FILE = fileURLToPath(import.meta.url);
const WORKER_FILE = path.join(path.dirname(THIS_FILE), `files.worker${path.extname(THIS_FILE)}`);
const LOADER = WORKER_FILE.endsWith('.ts') ? ['--import', 'tsx'] : [];

export type RunFileJob = <Name extends keyof FileJobs>(
  name: Name,
  ...args: Parameters<FileJobs[Name]>
) => Promise<Awaited<ReturnType<FileJobs[Name]>>>;

/** A process and not a thread, since a thread that runs out of memory can take the server down with it. */
function runInOwnProcess(job: FileJob): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const worker = fork(WORKER_FILE, {
      cwd: path.dirname(WORKER_FILE),
      execArgv: [...LOADER, ...HEAP_FLAGS],
      serialization: 'advanced',
      stdio: 'ignore',
      timeout: MINUTE_MS,
    });
    worker.once('message', (outcome: FileJobOutcome) => {
      worker.kill();
      if ('result' in outcome) resolve(outcome.result);
      else if ('fault' in outcome) reject(outcome.fault);
      else {
        const { status, code, message, details } = outcome.refusal;
        reject(new ApiError(status, code, message, details));
      }
    });
    worker.on('error', reject);
    worker.once('exit', (code) =>
      reject(
        code === 1
          ? new Error(`${WORKER_FILE} could not run.`)
          : tooLarge('The file needs more time or memory than the server gives one file.'),
      ),
    );
    worker.send(job);
  });
}

/**
 * Reads and writes files away from the server's own thread, one at a time. Other requests are answered meanwhile,
 * and the server itself never loads the libraries.
 */
export function fileJobRunner(): RunFileJob {
  let line: Promise<unknown> = Promise.resolve();
  let inLine = 0;
  return (name, ...args) => {
    if (inLine >= MOST_IN_LINE) throw tooOften('The server is busy with other files.', MINUTE_MS);
    inLine++;
    const turn = line.then(() => runInOwnProcess({ name, args }));
    line = turn.catch(() => undefined).finally(() => inLine--);
    return turn as never;
  };
}
