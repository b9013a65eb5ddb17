import { roleAllows, type Ability, type Role } from '@insights/domain/roles';
import { prepared, type Arg } from '../database/prepared';
import type { CompanyRow, Db } from '../database/tables';
import { inTransaction, type Write } from '../database/write';
import { noPermission, overtaken } from '../errors';
import type { Services } from '../services';

export interface Actor {
  id: string;
  name: string;
  role: Role;
}

export interface CompanyWrite extends Write {
  /** As it stands under the lock, which may be later than what the gate saw. */
  company: CompanyRow;
  actor: Actor;
}

const raiseDataVersion = prepared((db, arg: Arg<{ id: string }>) =>
  db
    .updateTable('companies')
    .set((eb) => ({ dataVersion: eb('dataVersion', '+', 1) }))
    .where('id', '=', arg('id'))
    .returningAll(),
);

const findActor = prepared((db, arg: Arg<{ companyId: string; userId: string }>) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['users.id', 'displayName as name', 'role'])
    .where('companyId', '=', arg('companyId'))
    .where('userId', '=', arg('userId')),
);

/**
 * Makes the transaction the only writer of these companies, and outdates their cached replies. Locks are
 * taken in order of id, so that two transactions never wait for each other. Missing companies are left out.
 */
export async function lockCompanies(trx: Db, ids: readonly string[]): Promise<CompanyRow[]> {
  const companies: CompanyRow[] = [];
  for (const id of [...new Set(ids)].sort()) companies.push(...(await raiseDataVersion(trx, { id })));
  return companies;
}

/** For routes that name several companies in their body, where the gate cannot see them. */
export async function lockOwnCompanies(trx: Db, ownerId: string, ids: readonly string[]): Promise<CompanyRow[]> {
  const owned = await trx.selectFrom('companies').select('id').where('ownerId', '=', ownerId).execute();
  const ownedIds = new Set(owned.map(({ id }) => id));
  if (!ids.every((id) => ownedIds.has(id))) throw noPermission();
  const companies = await lockCompanies(trx, ids);
  if (companies.length < new Set(ids).size) throw overtaken();
  return companies;
}

/** Runs `work` as the company's only writer. The role is checked again under the lock, so a revoke is never outrun. */
export function writeToCompany<Result>(
  services: Services,
  admission: { userId: string; ability: Ability; company: { id: string } },
  work: (write: CompanyWrite) => Promise<Result>,
): Promise<Result> {
  return inTransaction(services, async ({ trx, outbox }) => {
    const companyId = admission.company.id;
    const [company] = await raiseDataVersion(trx, { id: companyId });
    const [actor] = await findActor(trx, { companyId, userId: admission.userId });
    if (!company || !actor || !roleAllows(actor.role, admission.ability)) throw noPermission();
    // The clock is read again after the wait for the lock, so that a company's writes have times in their order.
    return work({ trx, outbox, now: services.now(), company, actor });
  });
}
