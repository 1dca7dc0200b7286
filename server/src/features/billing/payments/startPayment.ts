import type { EndpointInput } from '@vetpractice/contract/api';
import type { payInvoice } from '@vetpractice/contract/billing';

import type { CallerContext } from '../../../platform/context';
import { conflict, forbidden } from '../../../platform/refusal';
import { digestOf, randomSecret } from '../../../platform/secrets';
import { mailboxOf } from '../../auth/clients';
import { findInvoice } from '../findInvoice';
import { carrierOf, providerOf, readAccounts } from '../providers/accounts';
import type { Checkout } from '../providers/provider';
import type { AttemptRow } from '../tables';
import { addAttempt, failAttempt, moveAttempt } from './attempts';
import { lookForEarlierPayment, watchAttempt } from './reconcile';
import { paymentUnderWay, refuseOnOutage, requireUnpaid, withUnpaidBill } from './withUnpaidBill';

export const PAGES_PATH = '/pay';

async function openSession(
  context: CallerContext,
  attempt: AttemptRow,
  checkout: Checkout,
): Promise<string> {
  const provider = await providerOf(context, attempt);
  const session = await provider.start(checkout).catch(async (error: unknown) => {
    await failAttempt(context, attempt);
    throw error;
  });
  if (session === 'duplicate') {
    await lookForEarlierPayment(context, attempt);
  } else {
    const { sessionRef, url } = session;
    // If the attempt was closed meanwhile, nobody learns the session's address.
    const stored = await moveAttempt(
      context,
      attempt,
      (now) => now.state === 'open' && { sessionRef },
    );
    if (stored.state === 'open') return url;
  }
  requireUnpaid(await findInvoice(context, attempt.invoiceId));
  throw paymentUnderWay();
}

export async function startPayment(
  outer: CallerContext,
  { params, body: { method, returnTo } }: EndpointInput<typeof payInvoice>,
): Promise<{ url: string }> {
  const { caller, settings } = outer;
  const invoice = await findInvoice(outer, params.id);
  if (!caller.clientIds.includes(invoice.clientId)) {
    throw forbidden('Only its owner pays a bill online');
  }
  const provider = carrierOf(outer, await readAccounts(outer, invoice.practiceId), method);
  if (!provider) throw conflict('method_not_set_up', 'The practice does not offer this method');

  const language = (await mailboxOf(outer, invoice.clientId))?.language ?? 'en';
  const token = randomSecret();
  const attempt = await withUnpaidBill(outer, invoice, async (context, bill) => {
    const added = await addAttempt(context, bill, {
      state: 'open',
      method,
      provider,
      returnTo,
      language,
      tokenHash: digestOf(token),
      createdBy: caller.userId,
    });
    await watchAttempt(context, added);
    return added;
  });

  const pagesUrl = `${settings.publicUrl}${PAGES_PATH}/${token}`;
  const checkout = { attemptId: attempt.id, method, invoice, language, pagesUrl };
  return { url: await openSession(outer, attempt, checkout).catch(refuseOnOutage(outer)) };
}
