import { eq } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { ownerAndStaff, publishChange, type Topic } from '../../platform/live/publish';
import { invoices, type InvoiceRow } from './tables';

export function publishInvoice(context: Context, invoice: InvoiceRow): Promise<void> {
  const to: Topic[] =
    invoice.state === 'draft' ? [`staff:${invoice.practiceId}`] : ownerAndStaff(invoice);
  return publishChange(context, to, 'invoice', invoice.id);
}

/** For a bill that `lockInvoice` holds. */
export async function changeInvoice(
  context: Context,
  invoice: InvoiceRow,
  changes: Partial<InvoiceRow>,
): Promise<void> {
  await context.db.update(invoices).set(changes).where(eq(invoices.id, invoice.id));
  await publishInvoice(context, { ...invoice, ...changes });
}
