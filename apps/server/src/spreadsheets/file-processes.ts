import { fork, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { MINUTE_MS } from '../time';
import type { FileJob, FileJobOutcome } from './files.worker';
import { tooLarge } from './limits';

const MEMORY_LIMITS = ['--max-old-space-size=256', '--max-semi-space-size=4'];
const LONGEST_JOB_MS = MINUTE_MS;
/** Long enough to read a preview. */
const SPARE_KEPT_MS = 5 * MINUTE_MS;

const THIS_FILE = fileURLToPath(import.meta.url);
const WORKER_FILE = path.join(path.dirname(THIS_FILE), `files.worker${path.extname(THIS_FILE)}`);
const LOADER = WORKER_FILE.endsWith('.ts') ? ['--import', 'tsx'] : [];

interface Worker {
  child: ChildProcess;
  outcome: Promise<FileJobOutcome>;
}

function failureAtExit(code: number | null): Error {
  if (code === 1) return new Error(`${WORKER_FILE} could not run.`);
  return tooLarge('The file needs more time or memory than the server gives one file.');
}

function startWorker(): Worker {
  const child = fork(WORKER_FILE, {
    cwd: path.dirname(WORKER_FILE),
    // It reads anyone's files, so it is not told the server's secrets.
    env: {},
    execArgv: [...LOADER, ...MEMORY_LIMITS],
    serialization: 'advanced',
    stdio: 'ignore',
  });
  const outcome = new Promise<FileJobOutcome>((resolve) => {
    child.once('message', resolve);
    child.on('error', (fault) => resolve({ fault }));
    child.once('exit', (code) => resolve({ fault: failureAtExit(code) }));
  });
  return { child, outcome };
}

/**
 * Gives each job in turn a process of its own, since a thread that runs out of memory can take the server down with it.
 * One file brings several jobs, from its preview to its import, so the next process is started ahead.
 */
export class FileProcesses {
  private spare: Worker | undefined;
  private spareTimer: NodeJS.Timeout | undefined;
  private closed = false;

  async run(job: FileJob): Promise<FileJobOutcome> {
    const { child, outcome } = this.takeSpare() ?? startWorker();
    const deadline = setTimeout(() => child.kill(), LONGEST_JOB_MS);
    child.send(job);
    await outcome;
    clearTimeout(deadline);
    child.kill();
    if (!this.closed) this.startSpare();
    return outcome;
  }

  close(): void {
    this.closed = true;
    this.takeSpare()?.child.kill();
  }

  private startSpare(): void {
    this.spare = startWorker();
    this.spareTimer = setTimeout(() => this.takeSpare()?.child.kill(), SPARE_KEPT_MS);
  }

  private takeSpare(): Worker | undefined {
    const { spare } = this;
    this.spare = undefined;
    clearTimeout(this.spareTimer);
    return spare?.child.connected ? spare : undefined;
  }
}
