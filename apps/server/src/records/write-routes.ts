import type { Day } from '@insights/domain/calendar';
import {
  appliedRecordSchema,
  closeSchema,
  deleteQuerySchema,
  queuedActionSchema,
  recordConflictSchema,
  recordSchema,
  reopenSchema,
  saveSchema,
  sendBackSchema,
  type AppliedRecord,
} from '@insights/domain/schemas/records';
import { writeToCompany } from '../access/company-write';
import type { Admission } from '../access/gate';
import { NO_CONTENT, RECORD_PATH, recordParams as params, type Api } from '../http/api';
import type { Services } from '../services';
import { applyOnce, openDay, type DayWrite } from './day';
import { deleteDraft, saveDraft, submitDraft } from './drafts';
import { closeDay, reopenDay, sendBack } from './review';

interface DayRequest {
  admission: Admission;
  params: { date: Day };
}

export function recordWriteRoutes(app: Api, services: Services): void {
  const editor = { access: 'editDrafts' } as const;
  const reviewer = { access: 'reviewDays' } as const;
  const applied = { 200: appliedRecordSchema, 409: recordConflictSchema };
  const reviewed = { 200: recordSchema, 409: recordConflictSchema };

  function writeDay<Result>(
    request: DayRequest,
    saveId: string | undefined,
    work: (day: DayWrite) => Promise<Result>,
  ): Promise<Result> {
    return writeToCompany(services, request.admission, async (write) =>
      work(await openDay(write, request.params.date, saveId)),
    );
  }

  function writeDayOnce(
    request: DayRequest & { body?: { saveId?: string } | null },
    work: (day: DayWrite) => Promise<AppliedRecord>,
  ): Promise<AppliedRecord> {
    return writeDay(request, request.body?.saveId, (day) => applyOnce(day, () => work(day)));
  }

  app.put(
    RECORD_PATH,
    { config: editor, schema: { summary: 'Save a draft', params, body: saveSchema, response: applied } },
    (request) => writeDayOnce(request, (day) => saveDraft(day, request.body)),
  );

  app.post(
    `${RECORD_PATH}/submit`,
    {
      config: editor,
      schema: { summary: 'Mark a draft ready to close', params, body: queuedActionSchema.nullish(), response: applied },
    },
    (request) => writeDayOnce(request, (day) => submitDraft(day, request.body?.baseVersion)),
  );

  app.delete(
    RECORD_PATH,
    {
      config: editor,
      schema: {
        summary: 'Delete a draft',
        params,
        querystring: deleteQuerySchema,
        response: { ...NO_CONTENT, 409: recordConflictSchema },
      },
    },
    async (request, reply) => {
      await writeDay(request, request.query.saveId, (day) => deleteDraft(day, request.query.baseVersion));
      reply.status(204);
    },
  );

  app.post(
    `${RECORD_PATH}/send-back`,
    { config: reviewer, schema: { summary: 'Send a draft back', params, body: sendBackSchema, response: reviewed } },
    (request) => writeDayOnce(request, (day) => sendBack(day, request.body.baseVersion, request.body.note)),
  );

  app.post(
    `${RECORD_PATH}/close`,
    { config: reviewer, schema: { summary: 'Close a day', params, body: closeSchema, response: reviewed } },
    (request) => writeDay(request, undefined, (day) => closeDay(day, request.body.version)),
  );

  app.post(
    `${RECORD_PATH}/reopen`,
    { config: reviewer, schema: { summary: 'Reopen a closed day', params, body: reopenSchema, response: reviewed } },
    (request) => writeDayOnce(request, (day) => reopenDay(day, request.body.baseVersion, request.body.reason)),
  );
}
