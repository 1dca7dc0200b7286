import { transact, type CallerContext } from '../../platform/context';
import { changeInvoice } from './changeInvoice';
import { findInvoiceAsStaff, lockInvoice } from './findInvoice';
import { mailInvoice } from './mailInvoice';
import { nextIssue } from './numbering';

/** Sending again changes nothing, so a retry is safe. */
export function sendDraft(outer: CallerContext, id: string): Promise<void> {
  return transact(outer, async (context) => {
    const invoice = await lockInvoice(context, id);
    const { issuer, recipient, petName } = await findInvoiceAsStaff(context, id);
    if (invoice.state !== 'draft') return;
    await changeInvoice(context, invoice, {
      ...(await nextIssue(context, invoice.practiceId)),
      state: 'open',
      heading: { issuer, recipient, petName },
    });
    await mailInvoice(context, await findInvoiceAsStaff(context, id));
  });
}
