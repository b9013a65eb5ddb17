import { addDays, type Day } from '@insights/domain/calendar';
import { todayIn } from '@insights/domain/time-zone';
import { figureLines, heading, noteLines, rowLines } from './printout';
import { messageOf, quoted } from './problem';
import { certainAmounts, readSheet } from './reading';
import { DayNotBegun, postSnapshot } from './server';
import type { Link, Source } from './settings';
import { TallyBusy } from './tally/transport';
import type { Terminal } from './terminal';

// Time zones lie up to 26 hours apart.
const MOST_DAYS_AHEAD = 2;

function todayOnThisPc(): Day {
  return todayIn(Intl.DateTimeFormat().resolvedOptions().timeZone, Date.now());
}

/** Only the server knows the company's day. If this PC's is ahead of it, the sheet of the day before is read. */
async function syncOne(link: Link, terminal: Terminal, daysBack = 0): Promise<void> {
  const reading = await readSheet(link, addDays(todayOnThisPc(), -daysBack));
  const amounts = certainAmounts(reading);
  const lines = [`Posted ${heading(reading)}.`, ...figureLines(amounts), ...noteLines(reading)];
  try {
    await postSnapshot(link, { ...amounts, asOf: reading.asOf });
  } catch (error) {
    if (error instanceof DayNotBegun && daysBack < MOST_DAYS_AHEAD) return syncOne(link, terminal, daysBack + 1);
    throw error;
  }
  lines.forEach(terminal.say);
}

async function previewOne(source: Source, terminal: Terminal): Promise<void> {
  const reading = await readSheet(source, todayOnThisPc());
  // The rows come first, since they are what explains an unknown one.
  [`Tally's rows for ${heading(reading)}:`, ...rowLines(reading)].forEach(terminal.say);
  ['A sync would post:', ...figureLines(certainAmounts(reading)), ...noteLines(reading)].forEach(terminal.say);
}

/** One at a time, as Tally needs. A company that fails does not hold up the rest. True if none failed. */
async function forEachCompany<T extends Source>(
  sources: T[],
  terminal: Terminal,
  work: (source: T, terminal: Terminal) => Promise<void>,
): Promise<boolean> {
  const busy = new Set<string>();
  let allWell = true;
  for (const source of sources) {
    try {
      if (busy.has(source.tally)) throw new TallyBusy(source.tally);
      await work(source, terminal);
    } catch (error) {
      if (error instanceof TallyBusy) busy.add(source.tally);
      terminal.warn(`Not synced: ${quoted(source.tallyCompany)}. ${messageOf(error)}`);
      allWell = false;
    }
  }
  return allWell;
}

export function syncAll(links: Link[], terminal: Terminal): Promise<boolean> {
  return forEachCompany(links, terminal, syncOne);
}

export function previewAll(sources: Source[], terminal: Terminal): Promise<boolean> {
  return forEachCompany(sources, terminal, previewOne);
}
