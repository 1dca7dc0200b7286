import { isUnpaid, type Invoice } from '@vetpractice/contract/billing';

import { transact, type CallerContext, type Context } from '../../../platform/context';
import { conflict, Refusal } from '../../../platform/refusal';
import { lockInvoice } from '../findInvoice';
import { ProviderFailure } from '../providers/provider';
import type { InvoiceRow } from '../tables';
import { attemptsIn } from './attempts';
import { closeAttempt } from './reconcile';

export function paymentUnderWay(): Refusal {
  return conflict('payment_under_way', 'A payment for this bill is being processed');
}

export function requireUnpaid({ state }: Pick<Invoice, 'state'>): void {
  if (state === 'paid') throw conflict('invoice_paid', 'This bill is already paid');
  if (state === 'draft') throw conflict('invoice_not_sent', 'This bill has not been sent yet');
  if (!isUnpaid(state)) throw conflict('invoice_cancelled', 'This bill has been cancelled');
}

/** For `catch`: a provider's failure becomes an answer that the user can act on. */
export function refuseOnOutage({ log }: Context): (error: unknown) => never {
  return (err) => {
    if (!(err instanceof ProviderFailure)) throw err;
    log.warn({ err }, 'payment provider unavailable');
    throw new Refusal(502, 'provider_unavailable', 'The payment provider is not answering');
  };
}

/** Closes the bill's open attempt, then runs `work` while nothing else can pay or cancel it. */
export async function withUnpaidBill<Result>(
  outer: CallerContext,
  invoice: Invoice,
  work: (context: CallerContext, bill: InvoiceRow) => Promise<Result>,
): Promise<Result> {
  requireUnpaid(invoice);
  for (const attempt of await attemptsIn(outer, invoice.id, ['open'])) {
    await closeAttempt(outer, attempt).catch(refuseOnOutage(outer));
  }
  return transact(outer, async (context) => {
    const bill = await lockInvoice(context, invoice.id);
    requireUnpaid(bill);
    const live = await attemptsIn(context, bill.id, ['open', 'capturing']);
    if (live.length > 0) throw paymentUnderWay();
    return work(context, bill);
  });
}
