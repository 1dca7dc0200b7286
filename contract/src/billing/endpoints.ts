import { z } from 'zod';

import { endpoint, idParams, idSchema, listOf, optionalText, pageQuery, plainText } from '../api';
import { dateSchema } from '../time';
import {
  deskMethodSchema,
  invoiceDetailSchema,
  invoiceSchema,
  onlineMethodSchema,
} from './invoice';
import { linesInputSchema } from './lines';
import { invoiceGroupSchema } from './states';

export const invoiceDraftSchema = z.object({
  /** The owner's user id or client id. */
  ownerId: idSchema,
  petId: idSchema.nullable().optional(),
  lines: linesInputSchema,
  /** Today, unless given. */
  serviceOn: dateSchema.optional(),
  dueAt: dateSchema,
});

const staffAction = {
  method: 'POST',
  access: 'staff',
  params: idParams,
  response: invoiceDetailSchema,
  subjects: ['invoice'],
} as const;

export const listInvoices = endpoint({
  method: 'GET',
  path: '/invoices',
  summary: "List one's own bills or, as staff, the practice's; newest first",
  access: 'user',
  query: pageQuery.extend({
    /** For someone who is both owner and staff. Staff get the practice's unless they say. */
    of: z.enum(['mine', 'practice']).optional(),
    practiceId: idSchema.optional(),
    group: invoiceGroupSchema.optional(),
    /** An invoice number, or whatever finds the client. */
    q: plainText(100).optional(),
  }),
  response: listOf(invoiceSchema),
  subjects: ['invoice'],
});

export const getInvoice = endpoint({
  method: 'GET',
  path: '/invoices/:id',
  summary: 'Read a bill and the ways to pay it',
  access: 'user',
  params: idParams,
  response: invoiceDetailSchema,
  subjects: ['invoice', 'practice', 'client'],
});

export const createInvoice = endpoint({
  method: 'POST',
  path: '/invoices',
  summary: 'Draft a bill',
  access: 'staff',
  body: invoiceDraftSchema.extend({ practiceId: idSchema.optional() }),
  response: invoiceDetailSchema,
  creates: true,
  subjects: ['invoice'],
});

export const updateInvoice = endpoint({
  ...staffAction,
  method: 'PUT',
  path: '/invoices/:id',
  summary: 'Rewrite a draft',
  body: invoiceDraftSchema,
});

export const deleteInvoice = endpoint({
  method: 'DELETE',
  path: '/invoices/:id',
  summary: 'Discard a draft',
  access: 'staff',
  params: idParams,
  subjects: ['invoice'],
});

export const sendInvoice = endpoint({
  ...staffAction,
  path: '/invoices/:id/send',
  summary: 'Number a draft, freeze it and tell the owner',
});

export const cancelInvoice = endpoint({
  ...staffAction,
  path: '/invoices/:id/cancel',
  summary: 'Undo an unpaid bill with a cancellation invoice',
});

export const recordDeskPayment = endpoint({
  ...staffAction,
  path: '/invoices/:id/desk-payment',
  summary: 'Record that the practice took the whole amount itself',
  body: z.object({ method: deskMethodSchema, reference: optionalText(100) }),
});

export const markInvoiceReviewed = endpoint({
  ...staffAction,
  path: '/invoices/:id/reviewed',
  summary: 'Note that money which did not settle the bill has been dealt with',
});

export const payInvoice = endpoint({
  method: 'POST',
  path: '/invoices/:id/pay',
  summary: 'Start a payment, closing the one before',
  access: 'user',
  params: idParams,
  body: z.object({
    method: onlineMethodSchema,
    /** Where the browser leads afterwards. */
    returnTo: z.enum(['app', 'web']).default('app'),
  }),
  response: z.object({ url: z.string() }),
  subjects: ['invoice'],
});
