import { z } from 'zod';

import { endpoint, idParams } from '../api';
import { petSchema } from '../pets';
import { dateSchema } from '../time';

export const markDeceased = endpoint({
  method: 'POST',
  path: '/pets/:id/deceased',
  summary: 'Mark a pet deceased, today unless a day is given, and cancel its future appointments',
  access: 'staff',
  params: idParams,
  body: z.object({ deceasedOn: dateSchema.optional() }),
  response: petSchema,
  subjects: ['pet', 'appointment', 'slot', 'plan'],
});

export const unmarkDeceased = endpoint({
  method: 'DELETE',
  path: '/pets/:id/deceased',
  summary: 'Take back a mistaken mark. Cancelled appointments stay cancelled',
  access: 'staff',
  params: idParams,
  response: petSchema,
  subjects: ['pet', 'plan'],
});
