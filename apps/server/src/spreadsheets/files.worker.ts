import { ApiError } from '../errors';
import { readFile } from './reading/read-file';
import { writeExport, writeTemplate } from './writing/write-file';

const JOBS = { readFile, writeExport, writeTemplate };

export type FileJobs = typeof JOBS;

export interface FileJob {
  name: keyof FileJobs;
  args: unknown[];
}

export type FileJobOutcome =
  { result: unknown } | { refusal: Pick<ApiError, 'status' | 'code' | 'message' | 'details'> } | { fault: unknown };

async function outcomeOf({ name, args }: FileJob): Promise<FileJobOutcome> {
  try {
    return { result: await Reflect.apply(JOBS[name], undefined, args) };
  } catch (error) {
    return error instanceof ApiError ? { refusal: { ...error, message: error.message } } : { fault: error };
  }
}

process.on('message', async (job: FileJob) => process.send?.(await outcomeOf(job)));
