import { countDays, type Day } from '@insights/domain/calendar';
import { dayLabel } from '@insights/domain/date-labels';
import type { DecimalMark } from '@insights/domain/money-parse';
import type { ImportQuery } from '@insights/domain/schemas/spreadsheets';
import { markEvidence, type MarkEvidence } from './amounts';
import { quoted, type Cell } from './cells';
import type { DateOrder } from './dates';
import { cellOf, type Entry, type Layout } from './entries';
import type { Findings } from './findings';

/** Day or month first, for the whole file; undefined while the owner has yet to say. */
export function settleDateOrder(
  entries: Entry[],
  layout: Layout,
  answer: DateOrder | undefined,
  findings: Findings,
): DateOrder | undefined {
  const dayFirst = entries.filter(({ date }) => date.dmy && !date.mdy).length;
  const monthFirst = entries.filter(({ date }) => date.mdy && !date.dmy).length;
  const unclear = entries.find(({ date }) => date.dmy && date.mdy && date.dmy !== date.mdy);
  // In a file with both orders, the rows of the rarer one become problems.
  if (!unclear || dayFirst + monthFirst > 0) return answer ?? (monthFirst > dayFirst ? 'mdy' : 'dmy');

  const readings = Object.values(unclear.date).map((day) => dayLabel(day ?? ''));
  findings.ask('dateOrder', unclear.number, `Is ${quoted(cellOf(unclear, layout.date))} ${readings.join(' or ')}?`);
  return answer;
}

function spreadOf(days: Day[]): number {
  const sorted = days.toSorted();
  return countDays({ from: sorted[0] ?? '', to: sorted.at(-1) ?? '' });
}

/**
 * Excel set to the other order turns a typed 11/04 into 4 November, and leaves 13/04 as text. The signs are that no
 * date cell is past the 12th, and that all the dates lie closer together once those cells are swapped back.
 */
export function checkForSwappedDates(entries: Entry[], layout: Layout, order: DateOrder, findings: Findings): void {
  if (entries.every(({ date }) => date.dmy && date.mdy)) return;
  const typed = entries.flatMap(({ date }) => (date.dmy && date.mdy ? [] : (date[order] ?? [])));
  const cells = entries.filter((entry) => /^\d{4}-\d\d-\d\d$/.test(String(cellOf(entry, layout.date))));
  const days = cells.flatMap(({ date }) => date[order] ?? []);
  if (typed.length === 0 || days.some((day) => day.slice(8) > '12')) return;

  const swapped = days.map((day) => `${day.slice(0, 4)}-${day.slice(8)}-${day.slice(5, 7)}`);
  if (spreadOf([...typed, ...swapped]) >= spreadOf([...typed, ...days])) return;
  const first = days.findIndex((day, place) => day !== swapped[place]);
  findings.problem(
    cells[first]?.number ?? 1,
    `This date is ${dayLabel(days[first] ?? '')}, while other dates are plain text. Excel seems to have swapped day and month in some. Correct the date column.`,
  );
}

type MarkSurvey = Partial<Record<MarkEvidence, { count: number; row: number; cell: Cell }>>;

function surveyMarks(entries: Entry[], layout: Layout): MarkSurvey {
  const survey: MarkSurvey = {};
  for (const entry of entries)
    for (const column of layout.amounts) {
      const cell = cellOf(entry, column);
      const evidence = markEvidence(cell);
      if (evidence) (survey[evidence] ??= { count: 0, row: entry.number, cell }).count++;
    }
  return survey;
}

/** "1,500" and "1.500" are settled only by other cells that all agree, or by the rupee's own way of writing. */
function markShownBy(survey: MarkSurvey, currency: string): DecimalMark | undefined {
  const { point, comma, unclearPoint, unclearComma } = survey;
  if (!unclearPoint && !unclearComma) return (comma?.count ?? 0) > (point?.count ?? 0) ? ',' : '.';
  if (point) return comma ? undefined : '.';
  // One mistyped "12,5" must not turn every "1,500" into one and a half.
  if (comma) return unclearComma ? undefined : ',';
  return currency === 'INR' && !unclearPoint ? '.' : undefined;
}

/** The decimal mark of the whole file; undefined while the owner has yet to say. */
export function settleDecimalMark(
  entries: Entry[],
  layout: Layout,
  { decimalMark, round, currency }: ImportQuery & { currency: string },
  findings: Findings,
): DecimalMark | undefined {
  const survey = surveyMarks(entries, layout);
  const shown = markShownBy(survey, currency);
  const example = survey.unclearPoint ?? survey.unclearComma;
  if (shown || !example) return decimalMark ?? shown;
  // Whoever agrees to round "1.005" has said that it has decimals.
  if (round && !decimalMark && survey.unclearPoint && !survey.comma) return '.';

  findings.ask(
    'decimalMark',
    example.row,
    `${quoted(example.cell)} can be read two ways. Which mark starts the decimals?`,
  );
  return decimalMark;
}
