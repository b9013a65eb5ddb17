import type { Company } from '@insights/domain/schemas/companies';
import type { Db } from '../database/tables';
import { noPermission } from '../errors';
import { toInstant, toInstantOrNull } from '../time';
import { categoriesOf, categoryNamesOf } from './categories';

/** The companies that a user belongs to, as that user sees them; or just the one named. */
export async function listCompanies(db: Db, userId: string, onlyId?: string): Promise<Company[]> {
  let query = db
    .selectFrom('memberships')
    .innerJoin('companies', 'companies.id', 'memberships.companyId')
    .innerJoin('users as owners', 'owners.id', 'companies.ownerId')
    .selectAll('companies')
    .select(['role', 'addedAt', 'owners.displayName as ownerName'])
    .select((eb) => {
      const records = eb.selectFrom('records').whereRef('records.companyId', '=', 'companies.id');
      return [
        records.select('date').orderBy('date').limit(1).as('firstRecordDate'),
        records.select('date').where('status', '=', 'closed').orderBy('date', 'desc').limit(1).as('lastClosedDate'),
        records.select(eb.fn.countAll<number>().as('count')).where('submittedAt', 'is not', null).as('submitted'),
      ];
    })
    .where('memberships.userId', '=', userId)
    .orderBy('addedAt')
    .orderBy('companies.createdAt')
    .orderBy('companies.id');
  if (onlyId) query = query.where('memberships.companyId', '=', onlyId);

  return (await query.execute()).map((row) => ({
    id: row.id,
    name: row.name,
    ownerId: row.ownerId,
    ownerName: row.ownerName,
    fyStartMonth: row.fyStartMonth,
    currency: row.currency,
    currencyFixed: row.firstRecordDate !== null || row.lastSyncAt !== null,
    timeZone: row.timeZone,
    ...categoryNamesOf(categoriesOf(row)),
    firstRecordDate: row.firstRecordDate,
    lastClosedDate: row.lastClosedDate,
    hasConnectorSecret: row.connectorSecretHash !== null,
    lastSyncAt: toInstantOrNull(row.lastSyncAt),
    createdAt: toInstant(row.createdAt),
    role: row.role,
    joinedAt: toInstant(row.addedAt),
    reviewCount: row.role === 'owner' ? (row.submitted ?? 0) : 0,
  }));
}

export async function readCompany(db: Db, userId: string, companyId: string): Promise<Company> {
  const [company] = await listCompanies(db, userId, companyId);
  if (!company) throw noPermission();
  return company;
}
