import { idSchema, pageQuerySchema } from '@insights/domain/schemas/common';
import { accessChangeSchema, accessLogSchema, roleChangeSchema, teamSchema } from '@insights/domain/schemas/team';
import * as z from 'zod';
import { writeToCompany } from '../access/company-write';
import { inTransaction } from '../database/write';
import { COMPANY_PATH, companyParams, NO_CONTENT, type Api } from '../http/api';
import { listInvites, toInvite } from '../invites/queries';
import type { Services } from '../services';
import { readAccessLog } from './access-log';
import { changeAccess, changeMember } from './members';
import { listMembers } from './queries';

const MEMBER_PATH = `${COMPANY_PATH}/members/:userId`;
const memberParams = companyParams.extend({ userId: idSchema });

export function teamRoutes(app: Api, services: Services): void {
  const { db } = services;
  const config = { access: 'signedIn' } as const;

  app.get(
    '/team',
    {
      config,
      schema: { summary: "Members and open invites of the caller's companies", response: { 200: teamSchema } },
    },
    async ({ userId }) => ({
      members: await listMembers(db, userId),
      invites: (await listInvites(db, userId, { status: 'pending' })).map((invite) => toInvite(invite, services)),
    }),
  );

  app.get(
    '/team/log',
    {
      config,
      schema: {
        summary: 'Changes of access, newest first',
        querystring: pageQuerySchema,
        response: { 200: accessLogSchema },
      },
    },
    ({ userId, query }) => readAccessLog(db, userId, query.cursor),
  );

  app.put(
    '/team/members/:userId',
    {
      config,
      schema: {
        summary: "Set a member's role in several companies, all or nothing",
        params: z.object({ userId: idSchema }),
        body: accessChangeSchema,
        response: NO_CONTENT,
      },
    },
    async ({ userId, params, body }, reply) => {
      await inTransaction(services, (write) => changeAccess(write, userId, params.userId, body));
      reply.status(204);
    },
  );

  app.patch(
    MEMBER_PATH,
    {
      config: { access: 'manageCompany' },
      schema: { summary: "Change a member's role", params: memberParams, body: roleChangeSchema, response: NO_CONTENT },
    },
    async ({ admission, params, body }, reply) => {
      await writeToCompany(services, admission, (write) => changeMember(write, params.userId, body.role));
      reply.status(204);
    },
  );

  app.delete(
    MEMBER_PATH,
    {
      // Every role passes the gate, because every member may leave.
      config: { access: 'readFigures' },
      schema: { summary: 'Remove a member, or leave', params: memberParams, response: NO_CONTENT },
    },
    async ({ admission, params }, reply) => {
      await writeToCompany(services, admission, (write) => changeMember(write, params.userId, null));
      reply.status(204);
    },
  );
}
