import { pageQuerySchema } from '@insights/domain/schemas/common';
import {
  markReadSchema,
  notificationPageSchema,
  notificationPrefsSchema,
  pushTokenSchema,
} from '@insights/domain/schemas/notifications';
import { readUser, updateUser } from '../account/users';
import { inTransaction } from '../database/write';
import { NO_CONTENT, type Api } from '../http/api';
import type { Services } from '../services';
import { enabledTypesOf, toMutedTypes } from './prefs';
import { bindPushToken, listNotifications, markRead } from './queries';

export function notificationRoutes(app: Api, services: Services): void {
  const { db } = services;
  const config = { access: 'signedIn' } as const;
  const prefs = { 200: notificationPrefsSchema };

  app.get(
    '/notifications',
    {
      config,
      schema: { summary: 'Newest first', querystring: pageQuerySchema, response: { 200: notificationPageSchema } },
    },
    ({ userId, query }) => listNotifications(db, userId, query.cursor),
  );

  app.post(
    '/notifications/read',
    { config, schema: { summary: 'Mark notifications read', body: markReadSchema.nullish(), response: NO_CONTENT } },
    async ({ userId, body }, reply) => {
      await markRead(db, userId, body?.ids);
      reply.status(204);
    },
  );

  app.get(
    '/notification-prefs',
    { config, schema: { summary: 'The types that are switched on', response: prefs } },
    async ({ userId }) => ({ enabledTypes: enabledTypesOf(await readUser(db, userId)) }),
  );

  app.put(
    '/notification-prefs',
    { config, schema: { summary: 'Switch types on and off', body: notificationPrefsSchema, response: prefs } },
    async ({ userId, body }) => ({
      enabledTypes: enabledTypesOf(await updateUser(db, userId, { mutedTypes: toMutedTypes(body.enabledTypes) })),
    }),
  );

  app.put(
    '/push-token',
    { config, schema: { summary: "Bind this session's device", body: pushTokenSchema, response: NO_CONTENT } },
    async ({ userId, credentialHash, body }, reply) => {
      await inTransaction(services, (write) => bindPushToken(write, { userId, sessionHash: credentialHash }, body));
      reply.status(204);
    },
  );
}
