import { z } from 'zod';

import { endpoint, idParams } from '../api';

export const ERASE_AFTER_DAYS = 30;

export const deleteAccount = endpoint({
  method: 'DELETE',
  path: '/me',
  summary: `Sign out everywhere, and erase the account unless it signs in within ${ERASE_AFTER_DAYS} days`,
  access: 'user',
});

export const getClientAccount = endpoint({
  method: 'GET',
  path: '/clients/:id/account',
  summary: 'Read which account, if any, a client signs in with',
  access: 'staff',
  params: idParams,
  response: z.object({
    name: z.string(),
    /** The account's address or, without one, the address on the client's record. */
    email: z.string().nullable(),
    attached: z.boolean(),
  }),
  subjects: ['client'],
});

export const detachAccount = endpoint({
  method: 'DELETE',
  path: '/clients/:id/account',
  summary: 'Take a client and their pets away from an account that was invited by mistake',
  access: 'staff',
  params: idParams,
  subjects: ['client', 'pet', 'invitation'],
});
