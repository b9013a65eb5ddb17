import * as z from 'zod';
import { NOTIFICATION_TYPES } from '../notification-types';
import { daySchema, idSchema, instantSchema, pageSchema } from './common';

const typeSchema = z.enum(NOTIFICATION_TYPES);

export const notificationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  companyId: idSchema,
  type: typeSchema,
  title: z.string(),
  body: z.string(),
  date: daySchema.nullable().describe('The day that it is about'),
  read: z.boolean(),
  createdAt: instantSchema,
});

export const notificationPageSchema = pageSchema(notificationSchema).extend({ unreadCount: z.int() });

export const markReadSchema = z.object({ ids: z.array(idSchema).max(200).optional().describe('By default, all') });

export const notificationPrefsSchema = z.object({ enabledTypes: z.array(typeSchema).max(100) });

export const pushTokenSchema = z.object({
  token: z.string().regex(/^[\x21-\x7e]{1,2000}$/, 'This is not a push token.'),
  platform: z.enum(['ios', 'android']),
});

export type Notification = z.output<typeof notificationSchema>;
export type NotificationPage = z.output<typeof notificationPageSchema>;
export type NotificationPrefs = z.output<typeof notificationPrefsSchema>;
export type PushToken = z.output<typeof pushTokenSchema>;
