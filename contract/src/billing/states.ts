import { z } from 'zod';

import type { CalendarDate } from '../time';

/** `cancellation` is the invoice that undoes a `cancelled` one. */
export const invoiceStateSchema = z.enum([
  'draft',
  'open',
  'pending',
  'failed',
  'overdue',
  'paid',
  'cancelled',
  'cancellation',
]);
export type InvoiceState = z.infer<typeof invoiceStateSchema>;

/** Overdue is never stored: it follows from the date. */
export type StoredInvoiceState = Exclude<InvoiceState, 'overdue'>;

export const UNPAID_STATES = ['open', 'pending', 'failed'] as const;

/** The lists that bills are shown in. `review` holds those with money that staff must look into. */
export const invoiceGroupSchema = z.enum([
  'draft',
  'open',
  'overdue',
  'paid',
  'cancelled',
  'review',
]);
export type InvoiceGroup = z.infer<typeof invoiceGroupSchema>;

interface Dated {
  state: InvoiceState;
  dueAt: CalendarDate;
}

export function isUnpaid(state: InvoiceState): boolean {
  return state === 'overdue' || UNPAID_STATES.some((unpaid) => unpaid === state);
}

/** `today` is the practice's date. Also true of a late bill whose payment is pending or failed. */
function isPastDue({ state, dueAt }: Dated, today: CalendarDate): boolean {
  return isUnpaid(state) && dueAt < today;
}

export function invoiceStateOn(invoice: Dated, today: CalendarDate): InvoiceState {
  return invoice.state === 'open' && isPastDue(invoice, today) ? 'overdue' : invoice.state;
}
