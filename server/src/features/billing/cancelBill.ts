import { reversedLines } from '@vetpractice/contract/billing';

import type { CallerContext } from '../../platform/context';
import { onlyRow } from '../../platform/database/results';
import { changeInvoice } from './changeInvoice';
import { findInvoiceAsStaff } from './findInvoice';
import { mailInvoice } from './mailInvoice';
import { nextIssue } from './numbering';
import { withUnpaidBill } from './payments/withUnpaidBill';
import { invoices } from './tables';

export async function cancelBill(outer: CallerContext, invoiceId: string): Promise<void> {
  await withUnpaidBill(outer, await findInvoiceAsStaff(outer, invoiceId), async (context, bill) => {
    const { practiceId, clientId, petId, heading, serviceOn } = bill;
    const issue = await nextIssue(context, practiceId);
    const { id } = onlyRow(
      await context.db
        .insert(invoices)
        .values({
          ...issue,
          practiceId,
          clientId,
          petId,
          heading,
          serviceOn,
          state: 'cancellation',
          lines: reversedLines(bill.lines),
          totalCents: -bill.totalCents,
          dueAt: issue.issuedOn,
          counterpart: { id: bill.id, number: bill.number ?? '' },
        })
        .returning({ id: invoices.id }),
    );
    const counterpart = { id, number: issue.number };
    await changeInvoice(context, bill, { state: 'cancelled', counterpart });
    await mailInvoice(context, await findInvoiceAsStaff(context, id));
  });
}
