import { setImmediate as letOthersIn } from 'node:timers/promises';
import type { Day } from '@insights/domain/calendar';
import { MAX_ACTIVE_CATEGORIES } from '@insights/domain/categories';
import type { ImportQuery, ImportReport } from '@insights/domain/schemas/spreadsheets';
import type { CompanyWrite } from '../access/company-write';
import {
  categoriesOf,
  categoryFinder,
  categoryNamesOf,
  setActiveCategories,
  type Category,
} from '../companies/categories';
import { inBatches } from '../database/batches';
import type { Db, HistoryRow, RecordRow } from '../database/tables';
import { overtaken } from '../errors';
import { newDraftRow, packFigures, toStoredFigures } from '../records/rows';
import { reportOn, spanOf } from './import-report';
import type { ImportedDay } from './reading/days';
import type { FileReading } from './reading/read-file';

async function takenDates(db: Db, companyId: string, days: ImportedDay[]): Promise<Set<Day>> {
  const span = spanOf(days);
  if (!span) return new Set();
  const rows = await db
    .selectFrom('records')
    .select('date')
    .where('companyId', '=', companyId)
    .where('date', '>=', span.from)
    .where('date', '<=', span.to)
    .execute();
  return new Set(rows.map(({ date }) => date));
}

/** A date whose draft was deleted carries on from its history, since it never reuses a version. */
async function versionsOfDeletedDays({ trx, company }: CompanyWrite): Promise<Map<Day, number>> {
  const rows = await trx
    .selectFrom('recordHistory')
    .select((eb) => ['date', eb.fn.max('version').as('version')])
    .where('companyId', '=', company.id)
    .where('action', '=', 'deleted')
    .groupBy('date')
    .execute();
  return new Map(rows.map(({ date, version }) => [date, version]));
}

async function addCategories({ trx, company }: CompanyWrite, names: string[]): Promise<Category[]> {
  const before = categoriesOf(company);
  const find = categoryFinder(before);
  const active = [...categoryNamesOf(before).categories, ...names.filter((name) => !find(name))];
  // There was room when the file was read, so the company has gained categories since.
  if (active.length > MAX_ACTIVE_CATEGORIES) throw overtaken();
  const categories = setActiveCategories(before, active);
  await trx
    .updateTable('companies')
    .set({ categories: JSON.stringify(categories) })
    .where('id', '=', company.id)
    .execute();
  return categories;
}

function historyOf(row: RecordRow): HistoryRow {
  const { companyId, date, version, updatedAt: at, createdBy: actorId } = row;
  const figures = packFigures(row);
  return { companyId, date, version, action: 'imported', at, actorId, reason: null, figures, saveId: null };
}

async function insertDays(
  write: CompanyWrite,
  days: ImportedDay[],
  categories: Category[],
  status: ImportQuery['as'],
): Promise<void> {
  const { trx, company, actor, now } = write;
  const lastVersions = await versionsOfDeletedDays(write);
  const closed = { status: 'closed', everClosed: 1, closedAt: now, closedBy: actor.id } as const;

  function rowOf({ date, figures, markedDraft }: ImportedDay): RecordRow {
    const version = (lastVersions.get(date) ?? 0) + 1;
    const draft = { companyId: company.id, date, version, authorId: actor.id, updatedAt: now };
    const row = newDraftRow(draft, toStoredFigures(figures, categories));
    return status === 'closed' && !markedDraft ? Object.assign(row, closed) : row;
  }

  for (const batch of inBatches(days)) {
    const rows = batch.map(rowOf);
    await trx.insertInto('records').values(rows).execute();
    await trx.insertInto('recordHistory').values(rows.map(historyOf)).execute();
    // SQLite answers at once, so without this the loop would hold the thread to its end.
    await letOthersIn();
  }
}

export async function previewImport(db: Db, companyId: string, reading: FileReading): Promise<ImportReport> {
  return reportOn(reading, await takenDates(db, companyId, reading.days));
}

/** Stores the days that have no record yet, and the categories that come with them. Nobody is notified. */
export async function storeImport(
  write: CompanyWrite,
  reading: FileReading,
  status: ImportQuery['as'],
): Promise<ImportReport> {
  const taken = await takenDates(write.trx, write.company.id, reading.days);
  const fresh = reading.days.filter(({ date }) => !taken.has(date));
  if (fresh.length === 0) return reportOn({ ...reading, newCategories: [] }, taken);
  await insertDays(write, fresh, await addCategories(write, reading.newCategories), status);
  return reportOn(reading, taken);
}
