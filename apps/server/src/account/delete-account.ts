import { listed } from '@insights/domain/wording';
import { lockCompanies } from '../access/company-write';
import type { Write } from '../database/write';
import { invalid } from '../errors';
import { logAccess } from '../team/access-log';

const comparable = (name: string): string => name.trim().normalize();

/** Owned companies go whole, by cascade. What the user wrote in other people's companies stays. */
export async function deleteAccount(write: Write, userId: string, companyNames: string[]): Promise<void> {
  const { trx } = write;
  const memberships = await trx.selectFrom('memberships').select('companyId').where('userId', '=', userId).execute();
  const companies = await lockCompanies(
    trx,
    memberships.map(({ companyId }) => companyId),
  );

  const typed = new Set(companyNames.map(comparable));
  const unconfirmed = companies.filter(({ ownerId, name }) => ownerId === userId && !typed.has(comparable(name)));
  if (unconfirmed.length > 0) {
    const names = listed(unconfirmed.map(({ name }) => `"${name}"`));
    throw invalid(`Type ${names} to confirm.`, 'companyNames');
  }

  for (const company of companies.filter(({ ownerId }) => ownerId !== userId))
    await logAccess(write, company, { action: 'left', actorId: userId, subjectId: userId });
  await trx.deleteFrom('users').where('id', '=', userId).execute();
}
