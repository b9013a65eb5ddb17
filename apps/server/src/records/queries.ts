import type { Day, DayRange } from '@insights/domain/calendar';
import { AMOUNT_FIELDS } from '@insights/domain/figures';
import type { SelectQueryBuilder } from 'kysely';
import { argsFor, prepared, type Arg } from '../database/prepared';
import type { Db, HistoryRow, RecordRow, Tables } from '../database/tables';
import type { NamedRecordRow } from './rows';

export interface DayKey {
  companyId: string;
  date: Day;
}

const CHANGING_COLUMNS = [
  ...AMOUNT_FIELDS,
  'sales',
  'grossSales',
  'note',
  'status',
  'version',
  'figuresVersion',
  'everClosed',
  'updatedAt',
  'updatedBy',
  'submittedAt',
  'submittedBy',
  'sentBackNote',
  'closedAt',
  'closedBy',
  'reopenReason',
] as const;

function namedRecords(db: Db): SelectQueryBuilder<Tables, 'records', NamedRecordRow> {
  return db
    .selectFrom('records')
    .selectAll()
    .select((eb) => {
      const names = eb.selectFrom('users').select('displayName');
      return [
        names.whereRef('users.id', '=', 'records.updatedBy').as('updatedByName'),
        names.whereRef('users.id', '=', 'records.closedBy').as('closedByName'),
      ];
    });
}

const selectRecord = prepared((db, arg: Arg<DayKey>) =>
  namedRecords(db).where('companyId', '=', arg('companyId')).where('date', '=', arg('date')),
);

export async function findRecord(db: Db, companyId: string, date: Day): Promise<NamedRecordRow | undefined> {
  return (await selectRecord(db, { companyId, date }))[0];
}

export function listRecords(db: Db, companyId: string, { from, to }: DayRange): Promise<NamedRecordRow[]> {
  return namedRecords(db)
    .where('companyId', '=', companyId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('date')
    .execute();
}

export function listSubmitted(db: Db, companyId: string): Promise<NamedRecordRow[]> {
  return namedRecords(db)
    .where('companyId', '=', companyId)
    .where('submittedAt', 'is not', null)
    .orderBy('date')
    .execute();
}

export const storeRecord = prepared((db, arg: Arg<RecordRow>) =>
  db
    .insertInto('records')
    .values(argsFor(arg, ['companyId', 'date', 'createdBy', ...CHANGING_COLUMNS]))
    .onConflict((conflict) =>
      conflict
        .columns(['companyId', 'date'])
        .doUpdateSet((eb) => Object.fromEntries(CHANGING_COLUMNS.map((name) => [name, eb.ref(`excluded.${name}`)]))),
    ),
);

export const appendHistory = prepared((db, arg: Arg<HistoryRow>) =>
  db
    .insertInto('recordHistory')
    .values(argsFor(arg, ['companyId', 'date', 'version', 'action', 'at', 'actorId', 'reason', 'figures', 'saveId'])),
);

function versionsOf(db: Db, arg: Arg<DayKey>): SelectQueryBuilder<Tables, 'recordHistory', { version: number }> {
  return db
    .selectFrom('recordHistory')
    .select('version')
    .where('companyId', '=', arg('companyId'))
    .where('date', '=', arg('date'));
}

const selectLastVersion = prepared((db, arg: Arg<DayKey>) => versionsOf(db, arg).orderBy('version', 'desc').limit(1));

const selectVersionOfSave = prepared((db, arg: Arg<DayKey & { saveId: string }>) =>
  versionsOf(db, arg).where('saveId', '=', arg('saveId')),
);

/** Zero for a date that never had a record. */
export async function lastVersionOf(db: Db, day: DayKey): Promise<number> {
  return (await selectLastVersion(db, day))[0]?.version ?? 0;
}

/** The version that an action with this id made, if it was applied before. */
export async function versionMadeBy(db: Db, day: DayKey, saveId: string): Promise<number | undefined> {
  return (await selectVersionOfSave(db, { saveId, ...day }))[0]?.version;
}
