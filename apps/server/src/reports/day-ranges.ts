import type { DayRange } from '@insights/domain/calendar';
import type { SelectQueryBuilder } from 'kysely';
import type { Arg } from '../database/prepared';
import type { Db, Tables } from '../database/tables';

export interface CompanyRange extends DayRange {
  companyId: string;
}

type Days = SelectQueryBuilder<Tables, 'records', object>;

export function daysIn(db: Db, arg: Arg<CompanyRange>): Days {
  return db
    .selectFrom('records')
    .where('companyId', '=', arg('companyId'))
    .where('date', '>=', arg('from'))
    .where('date', '<=', arg('to'));
}

export function closedDaysIn(db: Db, arg: Arg<CompanyRange>): Days {
  return daysIn(db, arg).where('status', '=', 'closed');
}
