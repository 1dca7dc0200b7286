import { z } from 'zod';

import {
  emailSchema,
  endpoint,
  idParams,
  idSchema,
  listOf,
  pageQuery,
  plainText,
  withoutSeparators,
} from '../api';
import { instantSchema } from '../time';
import { practiceLinkSchema, roleSchema } from './user';

/** No 0, 1, I, L or O: people mistake them for one another. */
export const INVITATION_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITATION_LENGTH = 8;

/** Any text passes: a code that is not known is refused with 422, whatever its shape. */
export const invitationCodeSchema = plainText(40).overwrite(withoutSeparators).toUpperCase();

export const invitationSchema = z.object({
  id: z.string(),
  code: z.string(),
  link: z.string(),
  practiceId: z.string(),
  email: z.string(),
  role: roleSchema,
  manager: z.boolean(),
  clientId: z.string().nullable(),
  expiresAt: z.string(),
  usedBy: z.string().nullable(),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const createInvitation = endpoint({
  method: 'POST',
  path: '/invitations',
  summary: 'Invite an owner or, as a manager, a member of staff',
  access: 'staff',
  body: z.object({
    practiceId: idSchema.optional(),
    email: emailSchema,
    expiresAt: instantSchema.optional(),
    clientId: idSchema.optional(),
    role: roleSchema.default('owner'),
    manager: z.boolean().default(false),
  }),
  response: invitationSchema,
  creates: true,
  subjects: ['invitation'],
});

export const redeemInvitation = endpoint({
  method: 'POST',
  path: '/me/links',
  summary: 'Join a further practice',
  access: 'user',
  body: z.object({ invitationCode: invitationCodeSchema.min(1) }),
  response: practiceLinkSchema,
  creates: true,
  subjects: ['account', 'pet', 'appointment', 'invoice', 'article'],
});

export const listInvitations = endpoint({
  method: 'GET',
  path: '/invitations',
  summary: 'List the invitations that can still be used, newest first',
  access: 'staff',
  query: pageQuery.extend({
    practiceId: idSchema.optional(),
    clientId: idSchema.optional(),
    /** Only a manager lists those for the team. */
    for: z.enum(['owners', 'team']).default('owners'),
  }),
  response: listOf(invitationSchema),
  subjects: ['invitation'],
});

export const revokeInvitation = endpoint({
  method: 'DELETE',
  path: '/invitations/:id',
  summary: 'Revoke an invitation that has not been used',
  access: 'staff',
  params: idParams,
  subjects: ['invitation'],
});
