import { z } from 'zod';

import { invoiceStateSchema } from './states';

export const CURRENCY = 'EUR';

export const ONLINE_METHODS = ['paypal', 'apple_pay', 'google_pay', 'klarna'] as const;
export const onlineMethodSchema = z.enum(ONLINE_METHODS);
export type OnlineMethod = z.infer<typeof onlineMethodSchema>;

export const DESK_METHODS = ['cash', 'card', 'transfer'] as const;
export const deskMethodSchema = z.enum(DESK_METHODS);
export type DeskMethod = z.infer<typeof deskMethodSchema>;

export const paymentMethodSchema = z.enum([...ONLINE_METHODS, ...DESK_METHODS]);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

const partySchema = z.object({ name: z.string(), address: z.string().nullable() });
export type Party = z.infer<typeof partySchema>;

const issuerSchema = partySchema.extend({ taxNumber: z.string().nullable() });
export type Issuer = z.infer<typeof issuerSchema>;

export const invoiceSchema = z.object({
  id: z.string(),
  practiceId: z.string(),
  ownerId: z.string(),
  clientId: z.string(),
  petId: z.string().nullable(),
  petName: z.string().nullable(),
  /** Null, as `issuedOn` is, until the bill is sent. */
  number: z.string().nullable(),
  lines: z.array(
    z.object({ text: z.string(), qty: z.string(), unitCents: z.number(), vatPct: z.string() }),
  ),
  totalCents: z.number(),
  currency: z.literal(CURRENCY),
  state: invoiceStateSchema,
  issuer: issuerSchema,
  recipient: partySchema,
  issuedOn: z.string().nullable(),
  serviceOn: z.string(),
  dueAt: z.string(),
  paidOn: z.string().nullable(),
  paidWith: paymentMethodSchema.nullable(),
  paymentRef: z.string().nullable(),
  /** Joins a cancelled bill and its cancellation, from either side. */
  counterpart: z.object({ id: z.string(), number: z.string() }).nullable(),
});
export type Invoice = z.infer<typeof invoiceSchema>;

/** One try at paying. While it is `capturing`, money is on its way and nothing may close it. */
export const attemptSchema = z.object({
  id: z.string(),
  method: paymentMethodSchema,
  state: z.enum(['open', 'capturing', 'received', 'failed']),
  receivedCents: z.number().nullable(),
  receivedCurrency: z.string().nullable(),
  paymentRef: z.string().nullable(),
  /** Why money that was received did not settle the bill. */
  problem: z.enum(['paid_twice', 'bill_cancelled', 'wrong_amount']).nullable(),
  createdAt: z.string(),
});
export type Attempt = z.infer<typeof attemptSchema>;

export const invoiceDetailSchema = invoiceSchema.extend({
  /** What the practice has set up. */
  methods: z.array(onlineMethodSchema),
  bankDetails: z.string().nullable(),
  /** Money is on its way, so the bill can be neither paid again nor cancelled. */
  capturing: z.boolean(),
  /** For staff only, newest first. */
  attempts: z.array(attemptSchema),
  needsReview: z.boolean(),
});
export type InvoiceDetail = z.infer<typeof invoiceDetailSchema>;
