import { ApiError, tooOften } from '../errors';
import { MINUTE_MS } from '../time';
import type { FileProcesses } from './file-processes';
import type { FileJobOutcome, FileJobs } from './files.worker';

const MOST_IN_LINE = 12;

export type RunFileJob = <Name extends keyof FileJobs>(
  name: Name,
  ...args: Parameters<FileJobs[Name]>
) => Promise<Awaited<ReturnType<FileJobs[Name]>>>;

function resultOf(outcome: FileJobOutcome): unknown {
  if ('result' in outcome) return outcome.result;
  if ('fault' in outcome) throw outcome.fault;
  const { status, code, message, details } = outcome.refusal;
  throw new ApiError(status, code, message, details);
}

/**
 * Reads and writes files away from the server's own thread, one at a time. Other requests are answered meanwhile,
 * and the server itself never loads the libraries.
 */
export function fileJobRunner(processes: FileProcesses): RunFileJob {
  let line: Promise<unknown> = Promise.resolve();
  let inLine = 0;
  return (name, ...args) => {
    if (inLine >= MOST_IN_LINE) throw tooOften('The server is busy with other files.', MINUTE_MS);
    inLine++;
    const turn = line.then(() => processes.run({ name, args })).then(resultOf);
    line = turn.catch(() => undefined).finally(() => inLine--);
    return turn as never;
  };
}
