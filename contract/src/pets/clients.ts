import { z } from 'zod';

import {
  blankAsNull,
  emailSchema,
  endpoint,
  idParams,
  idSchema,
  listOf,
  optionalText,
  phoneSchema,
} from '../api';
import { personNameSchema } from '../auth';
import { petSchema } from './pet';
import { searchQuery } from './petRoutes';

/** An owner as one practice knows them, with or without an account. */
export const clientSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  userId: z.string().nullable(),
  practiceId: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  address: z.string().nullable(),
  pets: z.array(petSchema),
});
export type Client = z.infer<typeof clientSchema>;

export const clientFieldsSchema = z.object({
  name: personNameSchema,
  phone: blankAsNull(phoneSchema).optional(),
  email: blankAsNull(emailSchema).optional(),
  address: optionalText(300),
});

export const listClients = endpoint({
  method: 'GET',
  path: '/clients',
  summary: 'Search the clients, each with those of their pets that match',
  access: 'staff',
  query: searchQuery,
  response: listOf(clientSchema),
  subjects: ['client', 'pet'],
});

export const getClient = endpoint({
  method: 'GET',
  path: '/clients/:id',
  summary: 'Read a client with all their pets, deleted ones too',
  access: 'staff',
  params: idParams,
  response: clientSchema,
  subjects: ['client', 'pet'],
});

export const createClient = endpoint({
  method: 'POST',
  path: '/clients',
  summary: 'Add a client who has no account',
  access: 'staff',
  body: clientFieldsSchema.extend({ practiceId: idSchema.optional() }),
  response: clientSchema,
  creates: true,
  subjects: ['client'],
});

export const updateClient = endpoint({
  method: 'PATCH',
  path: '/clients/:id',
  summary: "Change a client's contact details",
  access: 'staff',
  params: idParams,
  body: clientFieldsSchema.partial(),
  response: clientSchema,
  subjects: ['client'],
});
