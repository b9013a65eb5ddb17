import * as z from 'zod';
import { idSchema, instantSchema, lineSchema } from './common';

export const userSchema = z.object({
  id: idSchema,
  authId: z.string().describe('The contact that the account was opened with'),
  displayName: z.string().describe('Taken from the contact until the user gives a name'),
  needsName: z.boolean(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  createdAt: instantSchema,
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema });

export const profileSchema = z.object({ displayName: lineSchema('A name', 60) });

export const accountDeletionSchema = z.object({ companyNames: z.array(z.string().max(200)).max(1000).default([]) });

export const serverInfoSchema = z.object({
  printsCodes: z.boolean().describe('Messages appear on the terminal that runs the server'),
  pushes: z.boolean().describe('A push gateway is set, so the app schedules no reminder of its own'),
});

export type User = z.output<typeof userSchema>;
export type Session = z.output<typeof sessionSchema>;
export type ServerInfo = z.output<typeof serverInfoSchema>;
