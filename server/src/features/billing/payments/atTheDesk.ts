import type { EndpointInput } from '@vetpractice/contract/api';
import { CURRENCY, type recordDeskPayment } from '@vetpractice/contract/billing';

import { transact, type CallerContext } from '../../../platform/context';
import { changeInvoice } from '../changeInvoice';
import { findInvoiceAsStaff, lockInvoice } from '../findInvoice';
import { addAttempt } from './attempts';
import { withUnpaidBill } from './withUnpaidBill';

export async function takeDeskPayment(
  outer: CallerContext,
  { params, body }: EndpointInput<typeof recordDeskPayment>,
): Promise<void> {
  await withUnpaidBill(outer, await findInvoiceAsStaff(outer, params.id), (context, bill) =>
    addAttempt(context, bill, {
      state: 'received',
      method: body.method,
      paymentRef: body.reference,
      receivedCents: bill.totalCents,
      receivedCurrency: CURRENCY,
      createdBy: context.caller.userId,
    }),
  );
}

export function closeReview(outer: CallerContext, id: string): Promise<void> {
  return transact(outer, async (context) => {
    await findInvoiceAsStaff(context, id);
    await changeInvoice(context, await lockInvoice(context, id), { needsReview: false });
  });
}
