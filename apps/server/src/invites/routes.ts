import { idSchema } from '@insights/domain/schemas/common';
import { inviteSchema, newInviteSchema } from '@insights/domain/schemas/team';
import * as z from 'zod';
import { inTransaction } from '../database/write';
import { NO_CONTENT, type Api } from '../http/api';
import type { Services } from '../services';
import { resendInvite, sendInvite } from './send';
import { cancelInvite } from './withdraw';

export function inviteRoutes(app: Api, services: Services): void {
  const config = { access: 'signedIn' } as const;
  const params = z.object({ inviteId: idSchema });
  const response = { 200: inviteSchema };

  app.post(
    '/invites',
    {
      config,
      schema: { summary: 'Invite someone to companies that the caller owns', body: newInviteSchema, response },
    },
    ({ userId, body: { email, phone = '', role, companyIds } }) =>
      sendInvite(services, { ownerId: userId, contact: email ?? phone, role, companyIds }),
  );

  app.post(
    '/invites/:inviteId/resend',
    { config, schema: { summary: 'Replace a pending or expired invite with a fresh one', params, response } },
    (request) => resendInvite(services, request.userId, request.params.inviteId),
  );

  app.delete(
    '/invites/:inviteId',
    { config, schema: { summary: 'Cancel an invite', params, response: NO_CONTENT } },
    async (request, reply) => {
      await inTransaction(services, (write) => cancelInvite(write, request.userId, request.params.inviteId));
      reply.status(204);
    },
  );
}
