import type { ChildProcess } from 'node:child_process';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { fileJobRunner } from '../../src/spreadsheets/file-jobs';
import { FileProcesses } from '../../src/spreadsheets/file-processes';
import { COMPANY } from './support';

function watchedProcesses() {
  const started: ChildProcess[] = [];
  const note = (message: any) => void started.push(message.process);
  const processes = new FileProcesses();
  const run = fileJobRunner(processes);
  subscribe('child_process', note);
  onTestFinished(() => {
    unsubscribe('child_process', note);
    processes.close();
  });
  const read = () => run('readFile', Buffer.from('Date,Retail\n2026-04-01,5'), COMPANY, {});
  return { started, processes, read };
}

test('the process that was started ahead takes the next file, and none outlives the server', async () => {
  const { started, processes, read } = watchedProcesses();
  await read();
  expect((await read()).days).toHaveLength(1);
  processes.close();
  expect(started.map(({ killed }) => killed)).toEqual([true, true, true]);
});

test('a process that died while it waited is replaced', async () => {
  const { started, read } = watchedProcesses();
  await read();
  started[1].kill('SIGKILL');
  await once(started[1], 'close');
  expect((await read()).days).toHaveLength(1);
});

test('a file whose process is killed is refused as too large, and the next is read', async () => {
  const { started, read } = watchedProcesses();
  const [first, second] = [read(), read()];
  await expect.poll(() => started.length, { interval: 1 }).toBe(1);
  started[0].kill('SIGKILL');
  await expect(first).rejects.toMatchObject({ status: 413 });
  expect((await second).days).toHaveLength(1);
});
