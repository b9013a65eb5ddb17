import {
  companyChangeSchema,
  companyListSchema,
  companySchema,
  newCompanySchema,
} from '@insights/domain/schemas/companies';
import { writeToCompany } from '../access/company-write';
import { readUser } from '../account/users';
import { inTransaction } from '../database/write';
import { COMPANY_PATH, companyParams, type Api } from '../http/api';
import { acceptInvites } from '../invites/accept';
import { wasEverInvited } from '../invites/queries';
import type { Services } from '../services';
import { changeCompany, createCompany } from './changes';
import { listCompanies } from './queries';

export function companyRoutes(app: Api, services: Services): void {
  const { db } = services;

  app.get(
    '/companies',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: "The caller's companies, after accepting their invites",
        response: { 200: companyListSchema },
      },
    },
    async ({ userId }) => {
      const user = await readUser(db, userId);
      await acceptInvites(services, user);
      return { items: await listCompanies(db, userId), wasInvited: await wasEverInvited(db, user) };
    },
  );

  app.post(
    '/companies',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'Create a company', body: newCompanySchema, response: { 200: companySchema } },
    },
    ({ userId, body }) => inTransaction(services, (write) => createCompany(write, userId, body)),
  );

  app.patch(
    COMPANY_PATH,
    {
      config: { access: 'manageCompany' },
      schema: {
        summary: 'Edit a company and its categories',
        params: companyParams,
        body: companyChangeSchema,
        response: { 200: companySchema },
      },
    },
    ({ admission, body }) => writeToCompany(services, admission, (write) => changeCompany(write, body)),
  );
}
