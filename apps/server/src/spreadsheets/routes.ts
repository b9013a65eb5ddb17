import { EARLIEST_DAY } from '@insights/domain/calendar';
import {
  exportQuerySchema,
  FILE_TOO_LARGE,
  FILE_TYPES,
  importQuerySchema,
  importReportSchema,
  MAX_FILE_BYTES,
  templateQuerySchema,
  type FileFormat,
} from '@insights/domain/schemas/spreadsheets';
import { todayIn } from '@insights/domain/time-zone';
import type { FastifyError, FastifyReply } from 'fastify';
import { writeToCompany } from '../access/company-write';
import { categoriesOf, categoryNamesOf } from '../companies/categories';
import { ApiError, noPermission } from '../errors';
import { COMPANY_PATH, companyParams as params, type Api } from '../http/api';
import { listRecords } from '../records/queries';
import { toRecord } from '../records/rows';
import type { Services } from '../services';
import { fileJobRunner, type RunFileJob } from './file-jobs';
import { FileProcesses } from './file-processes';
import type { FileReading, ImportingCompany } from './reading/read-file';
import { previewImport, storeImport } from './store-import';

async function importingCompany({ db, now }: Services, id: string): Promise<ImportingCompany> {
  const company = await db
    .selectFrom('companies')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(noPermission);
  const { currency, timeZone } = company;
  return { ...categoryNamesOf(categoriesOf(company)), currency, timeZone, today: todayIn(timeZone, now()) };
}

function refuseOnProblems({ problems, problemCount }: FileReading): void {
  const [first] = problems;
  if (!first) return;
  const message = `Nothing was imported. Row ${first.row}: ${first.message}`;
  throw new ApiError(400, 'import_problems', message, { problems, problemCount });
}

function sendFile(reply: FastifyReply, name: string, format: FileFormat, file: Buffer): FastifyReply {
  const type = format === 'csv' ? `${FILE_TYPES.csv}; charset=utf-8` : FILE_TYPES.xlsx;
  return reply.type(type).header('content-disposition', `attachment; filename="${name}.${format}"`).send(file);
}

function importRoute(app: Api, services: Services, run: RunFileJob): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  app.setErrorHandler((error: FastifyError) => {
    throw error.statusCode === 413 ? new ApiError(413, 'too_large', FILE_TOO_LARGE) : error;
  });

  app.post(
    `${COMPANY_PATH}/import`,
    {
      config: { access: 'importRecords' },
      bodyLimit: MAX_FILE_BYTES,
      schema: {
        summary: 'Preview or import past days; the body is a CSV or xlsx file',
        consumes: Object.values(FILE_TYPES),
        params,
        querystring: importQuerySchema,
        response: { 200: importReportSchema },
      },
    },
    async ({ admission, query, body }) => {
      const file = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
      const reading = await run('readFile', file, await importingCompany(services, admission.company.id), query);
      if (!query.commit) return previewImport(services.db, admission.company.id, reading);
      refuseOnProblems(reading);
      return writeToCompany(services, admission, (write) => storeImport(write, reading, query.as));
    },
  );
}

export function spreadsheetRoutes(app: Api, services: Services): void {
  const processes = new FileProcesses();
  const run = fileJobRunner(processes);
  app.addHook('onClose', async () => processes.close());
  // A scope of its own, so that no other route takes a body of any type.
  void app.register(async (scope: Api) => importRoute(scope, services, run));

  app.get(
    `${COMPANY_PATH}/import-template`,
    {
      config: { access: 'importRecords' },
      schema: { summary: "An empty file with the company's columns", params, querystring: templateQuerySchema },
    },
    async ({ admission, query: { format } }, reply) => {
      const names = categoryNamesOf(categoriesOf(admission.company));
      return sendFile(reply, 'template', format, await run('writeTemplate', format, names));
    },
  );

  app.get(
    `${COMPANY_PATH}/export`,
    {
      config: { access: 'exportRecords' },
      schema: { summary: 'The records of a range, or all, as a file', params, querystring: exportQuerySchema },
    },
    async ({ admission: { company }, query }, reply) => {
      const { timeZone } = company;
      const { format, from = EARLIEST_DAY, to = todayIn(timeZone, services.now()) } = query;
      const categories = categoriesOf(company);
      const records = (await listRecords(services.db, company.id, { from, to })).map((row) =>
        toRecord(row, categories),
      );
      const file = await run('writeExport', format, { ...categoryNamesOf(categories), timeZone }, records);
      return sendFile(reply, `records-${from}-to-${to}`, format, file);
    },
  );
}
