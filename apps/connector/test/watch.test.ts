import fs from 'node:fs';
import { expect, it, onTestFinished, vi } from 'vitest';
import { askTally, TallyBusy } from '../src/tally/transport';
import { watch } from '../src/watch';
import { fakeTerminal, openOffice } from './support/office';
import { listenOnLoopback } from './support/stand-in-tally';

it('watch outlasts a shut Tally, a dead network and broken settings, and picks up a new secret', async () => {
  const { setUp, server, tally, company, settings } = await openOffice();
  await setUp();
  const betweenRounds = [
    () => (tally.state.closed = true),
    () => ([tally.state.closed, server.switches.offline] = [false, true]),
    () => fs.writeFileSync(settings, '{'),
    async () => {
      server.switches.offline = false;
      tally.state.rows = [['Current Assets', '-42.00']];
      fs.rmSync(settings);
      await setUp({ ...company, secret: await company.newSecret() });
    },
    () => Promise.reject(new Error('Stopped')),
  ];
  const terminal = fakeTerminal();
  await expect(watch({ settings }, terminal, async () => void (await betweenRounds.shift()!()))).rejects.toThrow(
    'Stopped',
  );
  expect(terminal.warned).toEqual(
    ['Tally is not answering', 'cannot be reached', 'not valid JSON'].map((cause) => expect.stringContaining(cause)),
  );
  expect(await company.shown()).toMatchObject({ netWorth: 42 });
});

it('gives up on a Tally that is blocked by a dialog', async () => {
  const silent = await listenOnLoopback(() => undefined);
  onTestFinished(silent.close);
  await expect(askTally(silent.url, '<ENVELOPE/>', 20)).rejects.toThrow(TallyBusy);
});

it('leaves a busy Tally alone for the rest of the round', async () => {
  const { setUp, addCompany, run, tally } = await openOffice();
  await setUp();
  await setUp(await addCompany('Other Shop'), '1');
  const patience = new AbortController();
  const timeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(patience.signal);
  onTestFinished(() => timeout.mockRestore());
  tally.state.sheetReply = () => patience.abort();
  const { warned } = await run(['sync']);
  expect(warned).toEqual(Array(2).fill(expect.stringContaining("Close any dialog on Tally's screen")));
  expect(timeout.mock.calls).toEqual(Array(3).fill([120_000]));
});
