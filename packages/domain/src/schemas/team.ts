import * as z from 'zod';
import { MEMBER_ROLES, ROLES } from '../roles';
import { userSchema } from './account';
import { idSchema, instantSchema, pageSchema } from './common';
import { emailSchema, phoneSchema } from './contact';

const memberRoleSchema = z.enum(MEMBER_ROLES, 'Choose Data Entry or Data View.');

export const newInviteSchema = z
  .object({
    email: emailSchema.optional(),
    phone: phoneSchema.optional(),
    role: memberRoleSchema,
    companyIds: z.array(idSchema).min(1, 'Choose at least one company.').max(200),
  })
  .refine(({ email, phone }) => (email === undefined) !== (phone === undefined), {
    path: ['email'],
    error: 'Give an email address or a phone number, not both.',
  });

export const inviteSchema = z.object({
  id: idSchema,
  companyIds: z.array(idSchema),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  role: memberRoleSchema,
  status: z.enum(['pending', 'accepted', 'cancelled', 'expired']),
  createdBy: idSchema,
  expiresAt: instantSchema,
  message: z.string().describe("The invitation's text, for passing on. It holds no secret"),
});

export const memberSchema = z.object({
  user: userSchema.pick({ id: true, displayName: true, email: true, phone: true }),
  access: z.array(z.object({ companyId: idSchema, role: z.enum(ROLES) })),
});

export const teamSchema = z.object({
  members: z.array(memberSchema).describe('The owner among them'),
  invites: z.array(inviteSchema).describe('Pending and expired ones'),
});

export const roleChangeSchema = z.object({ role: memberRoleSchema });

export const accessChangeSchema = z.object({
  access: z
    .array(z.object({ companyId: idSchema, role: memberRoleSchema.nullable().describe('Null is no access') }))
    .max(1000),
});

export const ACCESS_ACTIONS = [
  'invited',
  'invite_cancelled',
  'joined',
  'granted',
  'changed',
  'left',
  'removed',
] as const;

export const accessEventSchema = z.object({
  id: z.string(),
  action: z.enum(ACCESS_ACTIONS),
  at: instantSchema,
  companyId: idSchema,
  actorName: z.string(),
  subjectName: z.string().describe("The member's name, or the address invited"),
  role: memberRoleSchema.nullable(),
});

export const accessLogSchema = pageSchema(accessEventSchema);

export type NewInvite = z.output<typeof newInviteSchema>;
export type Invite = z.output<typeof inviteSchema>;
export type Member = z.output<typeof memberSchema>;
export type Team = z.output<typeof teamSchema>;
export type AccessChange = z.output<typeof accessChangeSchema>;
export type AccessEvent = z.output<typeof accessEventSchema>;
