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
