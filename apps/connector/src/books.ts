import { addDays, type Day, type DayRange } from '@insights/domain/calendar';
import { dayLabel } from '@insights/domain/date-labels';
import { listed } from '@insights/domain/wording';
import { Problem, quoted } from './problem';
import type { Source } from './settings';
import { nameKey } from './tally/names';
import type { TallyCompany } from './tally/replies';

/** Which books to read, for which days, and what the user should know about that choice. */
export interface Books {
  name: string;
  period: DayRange;
  notes: string[];
}

type Wanted = Pick<Source, 'tallyCompany' | 'tallyGuid'>;

const SET_UP_AGAIN = 'run "insights-tally setup" to choose it';

function notOpen(open: TallyCompany[], { tallyCompany, tallyGuid }: Wanted): Problem {
  const cause = `${quoted(tallyCompany)} is not open in Tally`;
  const successor = open.find(({ guid }) => guid !== undefined && guid === tallyGuid);
  if (successor)
    return new Problem(
      `${cause}, but ${quoted(successor.name)} is the same company, renamed or split at a year's end.`,
      `If that is the one in use, ${SET_UP_AGAIN}.`,
    );
  const others = open.length > 0 ? listed(open.map(({ name }) => quoted(name))) : 'none';
  return new Problem(`${cause} (open: ${others}).`, 'Open it in Tally, and sync again.');
}

/** Never a near match or the first in the list: Tally would readily give another company's figures. */
export function findCompany(open: TallyCompany[], wanted: Wanted): TallyCompany {
  const [company, twin] = open.filter(({ name }) => nameKey(name) === nameKey(wanted.tallyCompany));
  if (!company) throw notOpen(open, wanted);
  const name = quoted(company.name);
  if (twin) throw new Problem(`Two open companies are called ${name}.`, 'Close or rename one of them in Tally.');
  if (wanted.tallyGuid !== undefined && company.guid !== wanted.tallyGuid)
    throw new Problem(`The open ${name} is not the company that was set up.`, `If it is right, ${SET_UP_AGAIN}.`);
  return company;
}

/** A year-end split leaves a company with the same GUID whose books begin later. This is the next to have begun. */
function nextBooks(open: TallyCompany[], guid: string | undefined, { from, to }: DayRange): [Day, string] | undefined {
  return open
    .flatMap(({ guid: other, booksFrom, name }): [Day, string][] =>
      guid && other === guid && booksFrom && booksFrom > from && booksFrom <= to ? [[booksFrom, name]] : [],
    )
    .sort()[0];
}

/** Given any other day, Tally in educational mode may silently report the end of its period. */
function lastEducationalDay(day: Day): Day {
  return /-(02|31)$/.test(day) ? day : lastEducationalDay(addDays(day, -1));
}

export function chooseBooks(open: TallyCompany[], wanted: Wanted, today: Day): Books {
  const { name, guid, booksFrom, educational } = findCompany(open, wanted);
  if (!booksFrom)
    throw new Problem(`Tally gave no date on which the books of ${quoted(name)} begin.`, 'Set it in Tally.');
  const period = { from: booksFrom, to: today };
  const notes: string[] = [];

  const [splitDay, newerName] = nextBooks(open, guid, period) ?? [];
  if (splitDay && newerName) {
    period.to = addDays(splitDay, -1);
    notes.push(`Since ${dayLabel(splitDay)} the books go on in ${quoted(newerName)}: ${SET_UP_AGAIN}.`);
  }
  if (educational) {
    period.to = lastEducationalDay(period.to);
    notes.push('Tally is in educational mode, so the figures are those of the latest 2nd or 31st.');
  }
  if (period.to < period.from)
    throw new Problem(
      `The books of ${quoted(name)} begin on ${dayLabel(booksFrom)}, so there is no sheet for ${dayLabel(period.to)}.`,
      "Check this PC's date and the company chosen.",
    );
  return { name, period, notes };
}
