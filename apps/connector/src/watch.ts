import { setTimeout as sleep } from 'node:timers/promises';
import { chooseLinks, type LinkFlags } from './choose-links';
import { messageOf } from './problem';
import { syncAll } from './sync';
import type { Terminal } from './terminal';

const HOUR_MS = 3_600_000;

/** Runs until it is stopped. The settings are read every round, so a new secret or override needs no restart. */
export async function watch(flags: LinkFlags, terminal: Terminal, pause = () => sleep(HOUR_MS)): Promise<never> {
  // With nothing to sync at the start, waiting would only hide the mistake.
  chooseLinks(flags);
  terminal.say('Syncing every hour. Leave this window open, or press Ctrl+C to stop.');
  for (;;) {
    terminal.say(new Date().toLocaleString());
    try {
      await syncAll(chooseLinks(flags), terminal);
    } catch (error) {
      terminal.warn(messageOf(error));
    }
    await pause();
  }
}
