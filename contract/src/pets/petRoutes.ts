import { z } from 'zod';

import { endpoint, idParams, idSchema, listOf, pageQuery, plainText } from '../api';
import { petSchema } from './pet';
import { petFieldsSchema } from './petInput';

export const searchQuery = pageQuery.extend({
  practiceId: idSchema.optional(),
  /** Words or digits from the owner's name, phone or e-mail, or the pet's name or microchip. */
  q: plainText(100).optional(),
});

export const listPets = endpoint({
  method: 'GET',
  path: '/pets',
  summary: "List an owner's pets or, for staff, search the practice's",
  access: 'user',
  query: searchQuery.extend({
    /** Gives a member of staff their own pets. */
    mine: z.literal('true').optional(),
  }),
  response: listOf(petSchema),
  subjects: ['pet', 'client'],
});

export const getPet = endpoint({
  method: 'GET',
  path: '/pets/:id',
  summary: 'Read a pet',
  access: 'user',
  params: idParams,
  response: petSchema.extend({
    /** The caller can't change its species, birth date or microchip. */
    identityLocked: z.boolean(),
  }),
  subjects: ['pet', 'client', 'vaccination'],
});

export const createPet = endpoint({
  method: 'POST',
  path: '/pets',
  summary: "Add one's own pet or, as staff, a client's",
  access: 'user',
  body: petFieldsSchema.extend({
    practiceId: idSchema.optional(),
    /** Staff name the owner by either id. */
    ownerId: idSchema.optional(),
    clientId: idSchema.optional(),
  }),
  response: petSchema,
  creates: true,
  subjects: ['pet'],
});

export const updatePet = endpoint({
  method: 'PATCH',
  path: '/pets/:id',
  summary: 'Change a pet',
  access: 'user',
  params: idParams,
  body: petFieldsSchema.partial(),
  response: petSchema,
  subjects: ['pet'],
});

export const deletePet = endpoint({
  method: 'DELETE',
  path: '/pets/:id',
  summary: 'Delete a pet that has no future appointment; the practice keeps its records',
  access: 'user',
  params: idParams,
  subjects: ['pet', 'plan', 'vaccination'],
});
