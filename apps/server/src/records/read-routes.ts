import { monthOf, monthRange } from '@insights/domain/calendar';
import { historySchema, recordListQuerySchema, recordListSchema, recordSchema } from '@insights/domain/schemas/records';
import type { DailyRecord } from '@insights/domain/schemas/records';
import { todayIn } from '@insights/domain/time-zone';
import type { CompanyFacts } from '../access/gate';
import { categoriesOf } from '../companies/categories';
import { COMPANY_PATH, companyParams, RECORD_PATH, recordParams, type Api } from '../http/api';
import type { Services } from '../services';
import { noRecord } from './day';
import { readHistory } from './history';
import { findRecord, listRecords, listSubmitted } from './queries';
import { toRecord, type NamedRecordRow } from './rows';

function toList(rows: NamedRecordRow[], company: CompanyFacts): { items: DailyRecord[] } {
  const categories = categoriesOf(company);
  return { items: rows.map((row) => toRecord(row, categories)) };
}

export function recordReadRoutes(app: Api, { db, now }: Services): void {
  const config = { access: 'readFigures' } as const;

  app.get(
    `${COMPANY_PATH}/records`,
    {
      config,
      schema: {
        summary: "A month's records",
        params: companyParams,
        querystring: recordListQuerySchema,
        response: { 200: recordListSchema },
      },
    },
    async ({ admission: { company }, query }) => {
      const month = query.month ?? monthOf(todayIn(company.timeZone, now()));
      return toList(await listRecords(db, company.id, monthRange(month)), company);
    },
  );

  app.get(
    `${COMPANY_PATH}/review`,
    {
      config: { access: 'reviewDays' },
      schema: { summary: 'Drafts that are ready to close', params: companyParams, response: { 200: recordListSchema } },
    },
    async ({ admission: { company } }) => toList(await listSubmitted(db, company.id), company),
  );

  app.get(
    RECORD_PATH,
    { config, schema: { summary: "A day's record", params: recordParams, response: { 200: recordSchema } } },
    async ({ admission: { company }, params }) => {
      const row = await findRecord(db, company.id, params.date);
      if (!row) throw noRecord();
      return toRecord(row, categoriesOf(company));
    },
  );

  app.get(
    `${RECORD_PATH}/history`,
    { config, schema: { summary: "A day's history", params: recordParams, response: { 200: historySchema } } },
    async ({ admission, params }) => ({ items: await readHistory(db, params, categoriesOf(admission.company)) }),
  );
}
