import { connectorSecretSchema, newSnapshotSchema, snapshotSchema } from '@insights/domain/schemas/snapshots';
import { lockCompanies, writeToCompany } from '../access/company-write';
import { wrongSecret } from '../access/gate';
import { inTransaction } from '../database/write';
import { COMPANY_PATH, companyParams as params, type Api } from '../http/api';
import { hashOf, newSecret } from '../identifiers';
import type { Services } from '../services';
import { readLatestSnapshot, receiveSnapshot } from './snapshots';

export function snapshotRoutes(app: Api, services: Services): void {
  const response = { 200: snapshotSchema };

  app.post(
    `${COMPANY_PATH}/connector-secret`,
    {
      config: { access: 'manageCompany' },
      schema: {
        summary: 'Make a secret, shown once, in place of the last',
        params,
        response: { 200: connectorSecretSchema },
      },
    },
    ({ admission }) =>
      writeToCompany(services, admission, async ({ trx, company }) => {
        const secret = newSecret();
        await trx
          .updateTable('companies')
          .set({ connectorSecretHash: hashOf(secret) })
          .where('id', '=', company.id)
          .execute();
        return { secret };
      }),
  );

  app.post(
    `${COMPANY_PATH}/snapshots`,
    {
      config: { access: 'connector' },
      schema: { summary: 'Post a balance sheet', params, body: newSnapshotSchema, response },
    },
    (request) =>
      inTransaction(services, async (write) => {
        const [company] = await lockCompanies(write.trx, [request.params.companyId]);
        if (company?.connectorSecretHash !== request.credentialHash) throw wrongSecret();
        return receiveSnapshot(write, company, request.body);
      }),
  );

  app.get(
    `${COMPANY_PATH}/snapshots/latest`,
    { config: { access: 'readReports' }, schema: { summary: 'The latest balance sheet', params, response } },
    ({ admission }) => readLatestSnapshot(services.db, admission.company.id),
  );
}
