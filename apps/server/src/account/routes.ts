import { accountDeletionSchema, profileSchema, userSchema } from '@insights/domain/schemas/account';
import { codeCheckSchema, codeRequestSchema, codeSentSchema } from '@insights/domain/schemas/contact';
import { sendCode } from '../auth/codes';
import { inTransaction } from '../database/write';
import { NO_CONTENT, type Api } from '../http/api';
import type { Services } from '../services';
import { addContact } from './add-contact';
import { deleteAccount } from './delete-account';
import { readUser, toUser, updateUser } from './users';

export function accountRoutes(app: Api, services: Services): void {
  const config = { access: 'signedIn' } as const;
  const response = { 200: userSchema };

  app.get('/me', { config, schema: { summary: 'The signed-in user', response } }, async ({ userId }) =>
    toUser(await readUser(services.db, userId)),
  );

  app.patch(
    '/me',
    { config, schema: { summary: 'Set the name', body: profileSchema, response } },
    async ({ userId, body }) => toUser(await updateUser(services.db, userId, { ...body, needsName: 0 })),
  );

  app.delete(
    '/me',
    {
      config,
      schema: {
        summary: 'Delete the account and the companies that it owns',
        body: accountDeletionSchema.nullish(),
        response: NO_CONTENT,
      },
    },
    async ({ userId, body }, reply) => {
      await inTransaction(services, (write) => deleteAccount(write, userId, body?.companyNames ?? []));
      reply.status(204);
    },
  );

  app.post(
    '/me/contact/code',
    {
      config: { ...config, sendsCode: true },
      schema: {
        summary: 'Send a code to a further contact',
        body: codeRequestSchema,
        response: { 200: codeSentSchema },
      },
    },
    ({ userId, body }) => sendCode(services, { contact: body.contact, addingTo: userId }),
  );

  app.post(
    '/me/contact',
    { config, schema: { summary: 'Prove a contact and add it to the account', body: codeCheckSchema, response } },
    async ({ userId, body }) => toUser(await addContact(services, userId, body.contact, body.code)),
  );
}
