import { isSalesMeaning } from '@insights/domain/schemas/spreadsheets';
import { isNumber } from './amounts';
import { namesOf, type Column } from './columns';
import type { Layout } from './entries';
import type { Findings } from './findings';

const NOT_MONEY = /^(?:year|month|week|day|hour|qty|quantity|id|#|(?:s[lr]?|bill|invoice)?[. ]*no\.?)$/i;

function holdsAmounts({ heading, match, values }: Column): boolean {
  const isComputed = match.exact === 'ignore';
  const amounts = values.filter(isNumber);
  // Dashes and "holiday" read as nil, and leaving out nothing but those loses nothing.
  const hasFigure = amounts.some((cell) => /\p{Nd}/u.test(String(cell)));
  return !isComputed && !NOT_MONEY.test(heading) && hasFigure && amounts.length > values.length / 2;
}

/** A day that came in without some of its amounts could be mended only by hand, so the owner is asked first. */
export function askAboutUnplacedColumns({ amounts, others }: Layout, headingRow: number, findings: Findings): void {
  const unplaced = others.filter(holdsAmounts);
  if (unplaced.length === 0) return;
  const message = `The amounts under ${namesOf(unplaced)} match no category or cost. Choose what they are, or leave them out.`;
  findings.ask('leaveOut', headingRow, message, { optional: amounts.some(({ meaning }) => isSalesMeaning(meaning)) });
}
