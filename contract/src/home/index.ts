import { z } from 'zod';

import { endpoint } from '../api';
import { petSchema } from '../pets';

const homeSchema = z.object({
  pets: z.array(petSchema),
});
export type Home = z.infer<typeof homeSchema>;

export const getHome = endpoint({
  method: 'GET',
  path: '/home',
  summary: "Read everything on an owner's Home at once",
  access: 'user',
  response: homeSchema,
  subjects: ['account', 'pet', 'appointment', 'document', 'vaccination', 'plan', 'invoice'],
});
