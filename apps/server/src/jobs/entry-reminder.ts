import type { Day } from '@insights/domain/calendar';
import { REMINDER_HOUR } from '@insights/domain/notification-types';
import { wallClock } from '@insights/domain/time-zone';
import { inTransaction, type Write } from '../database/write';
import { notices } from '../notifications/notices';
import { notify } from '../notifications/notify';
import { findRecord } from '../records/queries';
import type { Services } from '../services';
import type { Chore } from './timed-jobs';

async function remind(write: Write, companyId: string, today: Day): Promise<void> {
  const company = await write.trx
    .updateTable('companies')
    .set({ remindedOn: today })
    .where('id', '=', companyId)
    .where('remindedOn', '<', today)
    .returning(['id', 'name'])
    .executeTakeFirst();
  if (!company || (await findRecord(write.trx, companyId, today))) return;
  await notify(write, company, notices.entryReminder(today), { able: 'editDrafts' });
}

export async function* dueReminders(services: Services): AsyncGenerator<Chore> {
  const companies = services.db.selectFrom('companies');
  for (const { timeZone } of await companies.select('timeZone').distinct().execute()) {
    const { day, hour } = wallClock(timeZone, services.now());
    if (hour < REMINDER_HOUR) continue;
    const due = await companies.select('id').where('timeZone', '=', timeZone).where('remindedOn', '<', day).execute();
    for (const { id } of due) yield () => inTransaction(services, (write) => remind(write, id, day));
  }
}
