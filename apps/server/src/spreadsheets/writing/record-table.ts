import type { Day } from '@insights/domain/calendar';
import { categoryLabel, type CategoryNames } from '@insights/domain/categories';
import { momentLabel } from '@insights/domain/date-labels';
import { AMOUNT_FIELDS, AMOUNT_LABELS, TOTAL_LABELS, totalsOf, type Totals } from '@insights/domain/figures';
import type { Money } from '@insights/domain/money';
import type { DailyRecord } from '@insights/domain/schemas/records';
import { HEADINGS, SALES_HEADING_START } from '../export-headings';

/** A column of a file. A blank cell is null. */
export type FileColumn = { heading: string } & (
  | { kind: 'day'; of: (record: DailyRecord) => Day }
  | { kind: 'money'; of: (record: DailyRecord) => Money | null }
  | { kind: 'text'; of: (record: DailyRecord) => string | null }
);

const DATE: FileColumn = { heading: HEADINGS.date, kind: 'day', of: ({ date }) => date };
const NOTE: FileColumn = { heading: HEADINGS.note, kind: 'text', of: ({ note }) => note || null };

const AMOUNTS = AMOUNT_FIELDS.map((field): FileColumn => ({
  heading: AMOUNT_LABELS[field],
  kind: 'money',
  of: (record) => record[field],
}));

const TOTALS = Object.entries(TOTAL_LABELS).map(([total, heading]): FileColumn => ({
  heading,
  kind: 'money',
  of: (record) => totalsOf(record)[total as keyof Totals],
}));

function salesColumn(name: string, removed: boolean): FileColumn {
  return {
    heading: `${SALES_HEADING_START} ${categoryLabel(name, removed)}`,
    kind: 'money',
    of: ({ salesByCategory }) => (Object.hasOwn(salesByCategory, name) ? (salesByCategory[name] ?? null) : null),
  };
}

export function templateColumns({ categories }: CategoryNames): FileColumn[] {
  return [DATE, ...categories.map((name) => salesColumn(name, false)), ...AMOUNTS, NOTE];
}

/** A removed category has a column only where the records have sales in it. */
export function exportColumns(names: CategoryNames, timeZone: string, records: DailyRecord[]): FileColumn[] {
  const removed = names.removedCategories.map((name) => salesColumn(name, true));
  return [
    DATE,
    { heading: HEADINGS.status, kind: 'text', of: ({ status }) => (status === 'closed' ? 'Closed' : 'Draft') },
    ...names.categories.map((name) => salesColumn(name, false)),
    ...removed.filter((column) => records.some((record) => column.of(record) !== null)),
    ...AMOUNTS,
    ...TOTALS,
    NOTE,
    { heading: HEADINGS.savedBy, kind: 'text', of: ({ updatedByName }) => updatedByName },
    { heading: HEADINGS.closedBy, kind: 'text', of: ({ closedByName }) => closedByName },
    { heading: HEADINGS.closedAt, kind: 'text', of: ({ closedAt }) => closedAt && momentLabel(closedAt, timeZone) },
    { heading: HEADINGS.reopenReason, kind: 'text', of: ({ reopenReason }) => reopenReason },
  ];
}
