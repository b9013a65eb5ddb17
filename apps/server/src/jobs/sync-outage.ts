import { inTransaction, type Write } from '../database/write';
import { notices } from '../notifications/notices';
import { notify } from '../notifications/notify';
import type { Services } from '../services';
import type { Chore } from './timed-jobs';

async function reportOutage(write: Write, companyId: string): Promise<void> {
  const company = await write.trx
    .updateTable('companies')
    .set({ syncDueAt: null })
    .where('id', '=', companyId)
    .where('syncDueAt', '<=', write.now)
    .returning(['id', 'name', 'ownerId'])
    .executeTakeFirst();
  if (company) await notify(write, company, notices.syncFailed(), { only: company.ownerId });
}

export async function* dueOutageReports(services: Services): AsyncGenerator<Chore> {
  const due = await services.db.selectFrom('companies').select('id').where('syncDueAt', '<=', services.now()).execute();
  for (const { id } of due) yield () => inTransaction(services, (write) => reportOutage(write, id));
}
