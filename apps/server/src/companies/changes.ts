import { randomUUID } from 'node:crypto';
import { EARLIEST_DAY } from '@insights/domain/calendar';
import type { Company, CompanyChange, NewCompany } from '@insights/domain/schemas/companies';
import type { CompanyWrite } from '../access/company-write';
import type { Write } from '../database/write';
import { invalid } from '../errors';
import { categoriesOf, renameCategories, setActiveCategories } from './categories';
import { readCompany } from './queries';

const MOST_COMPANIES_OWNED = 200;

export async function createCompany({ trx, now }: Write, ownerId: string, fields: NewCompany): Promise<Company> {
  const owned = await trx.selectFrom('companies').select('id').where('ownerId', '=', ownerId).execute();
  if (owned.length >= MOST_COMPANIES_OWNED) throw invalid(`An account owns at most ${MOST_COMPANIES_OWNED} companies.`);

  const id = randomUUID();
  const categories = JSON.stringify(setActiveCategories([], fields.categories));
  await trx
    .insertInto('companies')
    .values({ ...fields, id, ownerId, categories, dataVersion: 0, remindedOn: EARLIEST_DAY, createdAt: now })
    .execute();
  await trx.insertInto('memberships').values({ companyId: id, userId: ownerId, role: 'owner', addedAt: now }).execute();
  return readCompany(trx, ownerId, id);
}

export async function changeCompany({ trx, company, actor }: CompanyWrite, change: CompanyChange): Promise<Company> {
  const { categories: activeNames, renameCategories: renames, ...fields } = change;
  const changesCurrency = fields.currency !== undefined && fields.currency !== company.currency;
  if (changesCurrency && (await readCompany(trx, actor.id, company.id)).currencyFixed)
    throw invalid('The currency cannot change once the company has a record or a balance sheet.', 'currency');

  let categories = categoriesOf(company);
  if (renames) categories = renameCategories(categories, renames);
  if (activeNames) categories = setActiveCategories(categories, activeNames);
  await trx
    .updateTable('companies')
    .set({ ...fields, categories: JSON.stringify(categories) })
    .where('id', '=', company.id)
    .execute();
  return readCompany(trx, actor.id, company.id);
}
