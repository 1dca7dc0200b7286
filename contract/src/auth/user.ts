import { z } from 'zod';

import {
  blankAsNull,
  endpoint,
  languageSchema,
  optionalText,
  phoneSchema,
  requiredText,
} from '../api';
import { practiceSchema } from '../practice';

export const roleSchema = z.enum(['owner', 'staff', 'vet']);
export type Role = z.infer<typeof roleSchema>;

export const personNameSchema = requiredText(100);

export const practiceLinkSchema = z.object({
  userId: z.string(),
  practiceId: z.string(),
  role: roleSchema,
  manager: z.boolean(),
  /** The user's own client record there. Staff have one only if they keep pets there too. */
  clientId: z.string().nullable(),
  createdAt: z.string(),
  practice: practiceSchema,
});
export type PracticeLink = z.infer<typeof practiceLinkSchema>;

export const userSchema = z.object({
  id: z.string(),
  authSubject: z.string(),
  email: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  address: z.string().nullable(),
  language: languageSchema,
  /** The widest role among `links`. */
  role: roleSchema,
  practiceIds: z.array(z.string()),
  links: z.array(practiceLinkSchema),
  pushToken: z.string().nullable(),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const getMe = endpoint({
  method: 'GET',
  path: '/me',
  summary: 'Read the signed-in user and their practices',
  access: 'user',
  response: userSchema,
  subjects: ['account', 'practice'],
});

export const updateMe = endpoint({
  method: 'PATCH',
  path: '/me',
  summary: 'Change the profile',
  access: 'user',
  body: z.object({
    name: personNameSchema.optional(),
    phone: blankAsNull(phoneSchema).optional(),
    address: optionalText(300),
    language: languageSchema.optional(),
    pushToken: optionalText(300),
  }),
  response: userSchema,
  subjects: ['account'],
});
