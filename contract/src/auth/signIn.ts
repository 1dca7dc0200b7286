import { z } from 'zod';

import {
  blankAsNull,
  emailSchema,
  endpoint,
  languageSchema,
  phoneSchema,
  requiredText,
  withoutSeparators,
} from '../api';
import { invitationCodeSchema } from './invitations';
import { personNameSchema, userSchema } from './user';

export const SIGN_IN_CODE_LENGTH = 6;

export const requestCode = endpoint({
  method: 'POST',
  path: '/auth/code',
  summary: 'Mail a one-time code',
  access: 'public',
  body: z.object({ email: emailSchema, language: languageSchema.optional() }),
});

export const verifyCode = endpoint({
  method: 'POST',
  path: '/auth/verify',
  summary: 'Sign in with the one-time code, and join a practice with an invitation',
  access: 'public',
  body: z.object({
    email: emailSchema,
    /** The 6 digits, or the long code from a sign-in link. */
    code: requiredText(100).overwrite(withoutSeparators),
    invitationCode: invitationCodeSchema.nullish(),
    name: blankAsNull(personNameSchema).optional(),
    phone: blankAsNull(phoneSchema).optional(),
    language: languageSchema.optional(),
  }),
  response: z.object({ token: z.string(), user: userSchema }),
});

export const signOut = endpoint({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'End this token',
  access: 'user',
});

export const revokeToken = endpoint({
  method: 'POST',
  path: '/auth/revoke',
  summary: 'End a token by its SHA-256, which is all that a device keeps after an offline sign-out',
  access: 'public',
  body: z.object({ tokenHash: z.hash('sha256').toLowerCase() }),
});
