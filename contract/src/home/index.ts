import { z } from 'zod';

import { endpoint } from '../api';
import { invoiceSchema } from '../billing';
import { appointmentSchema } from '../booking';
import { petSchema } from '../pets';
import { planItemSchema } from '../plans';
import { certificateSchema } from '../vaccinations';

const homeSchema = z.object({
  pets: z.array(petSchema),
  /** Upcoming and in progress. */
  appointments: z.array(appointmentSchema),
  certificates: z.array(certificateSchema),
  /** Open, and due within 7 days. */
  tasks: z.array(planItemSchema),
  /** Unpaid. */
  invoices: z.array(invoiceSchema),
});
export type Home = z.infer<typeof homeSchema>;

export const getHome = endpoint({
  method: 'GET',
  path: '/home',
  summary: "Read everything on an owner's Home at once",
  access: 'user',
  response: homeSchema,
  subjects: [
    'account',
    'practice',
    'pet',
    'appointment',
    'document',
    'vaccination',
    'plan',
    'invoice',
  ],
});
