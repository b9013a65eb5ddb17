import type { Day } from '@insights/domain/calendar';
import { AMOUNT_FIELDS, grossSalesOf, mapAmounts, type AmountField, type Figures } from '@insights/domain/figures';
import type { Money } from '@insights/domain/money';
import type { DailyRecord } from '@insights/domain/schemas/records';
import { FORMER_MEMBER } from '@insights/domain/wording';
import { categoryFinder, type Category } from '../companies/categories';
import type { RecordRow } from '../database/tables';
import { invalid, overtaken } from '../errors';
import { toInstant, toInstantOrNull } from '../time';

export type StoredFigures = Pick<RecordRow, AmountField | 'sales' | 'grossSales' | 'note'>;

/** A name is null once its account is deleted. */
export interface NamedRecordRow extends RecordRow {
  updatedByName: string | null;
  closedByName: string | null;
}

/** Refuses a name that is no category's, and two names for one category. */
export function toStoredFigures(figures: Figures, categories: Category[]): StoredFigures {
  const find = categoryFinder(categories);
  const sales: Record<number, Money> = {};
  for (const [name, amount] of Object.entries(figures.salesByCategory)) {
    const category = find(name);
    const field = `salesByCategory.${name}`;
    if (!category) throw invalid(`This company has no category "${name}".`, field);
    if (category.slot in sales) throw invalid(`Sales for "${category.name}" are given twice.`, field);
    sales[category.slot] = amount;
  }
  return {
    sales: JSON.stringify(sales),
    grossSales: grossSalesOf(figures),
    ...mapAmounts((field) => figures[field]),
    note: figures.note,
  };
}

/** Sales come back under today's names, in the company's order. */
export function toFigures(stored: StoredFigures, categories: Category[]): Figures {
  const bySlot = JSON.parse(stored.sales) as Record<number, Money>;
  const named = categories.filter(({ slot }) => slot in bySlot).map(({ name, slot }) => [name, bySlot[slot]]);
  // A category was added and used since `categories` was read; leaving it out would understate the day.
  if (named.length < Object.keys(bySlot).length) throw overtaken();
  return {
    salesByCategory: Object.fromEntries(named) as Record<string, Money>,
    ...mapAmounts((field) => stored[field]),
    note: stored.note,
  };
}

/** The figures of a history entry. */
export function packFigures(stored: StoredFigures): string {
  return JSON.stringify(stored, ['sales', 'grossSales', ...AMOUNT_FIELDS, 'note']);
}

export function unpackFigures(packed: string): StoredFigures {
  return JSON.parse(packed) as StoredFigures;
}

interface NewDraft {
  companyId: string;
  date: Day;
  /** One more than the date's last version in history, since a date never reuses one. */
  version: number;
  authorId: string;
  updatedAt: number;
}

export function newDraftRow({ authorId, ...draft }: NewDraft, figures: StoredFigures): RecordRow {
  return {
    status: 'draft',
    figuresVersion: draft.version,
    everClosed: 0,
    createdBy: authorId,
    updatedBy: authorId,
    submittedAt: null,
    submittedBy: null,
    sentBackNote: null,
    closedAt: null,
    closedBy: null,
    reopenReason: null,
    // Last, since an object that starts with a spread is many times slower to add to.
    ...draft,
    ...figures,
  };
}

export function toRecord(row: NamedRecordRow, categories: Category[]): DailyRecord {
  return {
    id: `${row.companyId}_${row.date}`,
    companyId: row.companyId,
    date: row.date,
    ...toFigures(row, categories),
    status: row.status,
    version: row.version,
    figuresVersion: row.figuresVersion,
    everClosed: row.everClosed === 1,
    createdBy: row.createdBy,
    updatedAt: toInstant(row.updatedAt),
    updatedByName: row.updatedByName ?? FORMER_MEMBER,
    submittedAt: toInstantOrNull(row.submittedAt),
    sentBackNote: row.sentBackNote,
    closedBy: row.closedBy,
    closedByName: row.closedBy === null ? null : (row.closedByName ?? FORMER_MEMBER),
    closedAt: toInstantOrNull(row.closedAt),
    reopenReason: row.reopenReason,
  };
}
