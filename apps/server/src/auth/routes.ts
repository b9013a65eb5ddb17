import { serverInfoSchema, sessionSchema } from '@insights/domain/schemas/account';
import { codeCheckSchema, codeRequestSchema, codeSentSchema } from '@insights/domain/schemas/contact';
import { findOrCreateUser, toUser } from '../account/users';
import { inTransaction } from '../database/write';
import { NO_CONTENT, type Api } from '../http/api';
import { acceptInvites } from '../invites/accept';
import type { Services } from '../services';
import { redeemCode, sendCode, wrongCode } from './codes';
import { endSession, startSession } from './sessions';

export function authRoutes(app: Api, services: Services): void {
  app.get(
    '/server-info',
    {
      config: { access: 'anyone' },
      schema: { summary: 'How this server sends messages', response: { 200: serverInfoSchema } },
    },
    () => ({ printsCodes: services.senders.printed, pushes: services.senders.push !== undefined }),
  );

  app.post(
    '/auth/code',
    {
      config: { access: 'anyone', sendsCode: true },
      schema: { summary: 'Send a sign-in code', body: codeRequestSchema, response: { 200: codeSentSchema } },
    },
    ({ body }) => sendCode(services, body),
  );

  app.post(
    '/auth/verify',
    {
      config: { access: 'anyone' },
      schema: { summary: 'Trade a code for a session token', body: codeCheckSchema, response: { 200: sessionSchema } },
    },
    async ({ body: { contact, code } }) => {
      const session = await inTransaction(services, async (write) => {
        if (!(await redeemCode(write, { contact }, code))) return undefined;
        const user = await findOrCreateUser(write, contact);
        return { token: await startSession(write, user.id), user };
      });
      if (!session) throw wrongCode(401);
      await acceptInvites(services, session.user);
      return { token: session.token, user: toUser(session.user) };
    },
  );

  app.post(
    '/auth/sign-out',
    { config: { access: 'signedIn' }, schema: { summary: 'Revoke this token', response: NO_CONTENT } },
    async ({ credentialHash }, reply) => {
      await endSession(services, credentialHash);
      reply.status(204);
    },
  );
}
