import type { Language } from '@vetpractice/contract/api';
import type { Invoice } from '@vetpractice/contract/billing';
import { html } from '@vetpractice/contract/html';
import { eq } from 'drizzle-orm';
import type { FastifyReply, FastifyRequest } from 'fastify';

import type { Context } from '../../../platform/context';
import { onlyRow } from '../../../platform/database/results';
import { digestOf } from '../../../platform/secrets';
import { selectInvoices } from '../findInvoice';
import { ProviderFailure } from '../providers/provider';
import { invoices, paymentAttempts, type AttemptRow } from '../tables';
import { WORDING } from '../wording';
import { billSummary, sendPage } from './frame';

export interface PageVisit {
  attempt: AttemptRow;
  invoice: Invoice;
  language: Language;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** A handler for an address below `/pay/:token`. */
export function attemptPage(
  context: Context,
  handle: (visit: PageVisit) => Promise<FastifyReply> | FastifyReply,
): (request: FastifyRequest, reply: FastifyReply) => Promise<FastifyReply> {
  return async (request, reply) => {
    const { token } = request.params as { token: string };
    const [attempt] = await context.db
      .select()
      .from(paymentAttempts)
      .where(eq(paymentAttempts.tokenHash, digestOf(token)));
    if (!attempt) {
      const body = html`<h1>${WORDING.en.unknownPage}</h1>
        <p lang="de">${WORDING.de.unknownPage}</p>`;
      return sendPage(reply.code(404), 'en', body);
    }
    const invoice = onlyRow(await selectInvoices(context, eq(invoices.id, attempt.invoiceId)));
    return handle({ attempt, invoice, language: attempt.language ?? 'en', request, reply });
  };
}

/** Leads back to the bill once `step` is over. If the provider is silent, the timed job goes on. */
export async function leadBack(
  { log }: Context,
  { attempt, invoice, language, reply }: PageVisit,
  step: Promise<AttemptRow>,
): Promise<FastifyReply> {
  const { state } = await step.catch((err: unknown) => {
    if (!(err instanceof ProviderFailure)) throw err;
    log.warn({ err }, 'payment provider unavailable');
    return attempt;
  });
  const bill = `invoice/${invoice.id}?from=payment`;
  if (attempt.returnTo === 'web') return reply.redirect(`/${bill}`, 303);
  // Some browsers open an app only on a tap, so there is a button as well.
  const link = `vetpractice://${bill}`;
  const words = WORDING[language];
  const body = html`${billSummary(invoice, language)}
    <p>${words.outcome[state]}</p>
    <a class="action" href="${link}">${words.backToApp}</a>`;
  return sendPage(
    reply,
    language,
    body,
    html`<meta http-equiv="refresh" content="0; url=${link}" />`,
  );
}
