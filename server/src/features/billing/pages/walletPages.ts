import { html } from '@vetpractice/contract/html';
import { sql } from 'drizzle-orm';
import type { FastifyInstance, FastifyReply } from 'fastify';

import type { Context } from '../../../platform/context';
import { firstOrNotFound, notFound } from '../../../platform/refusal';
import { PAGES_PATH } from '../payments/startPayment';
import { readAccounts } from '../providers/accounts';
import { decimalAmount } from '../providers/paypal';
import type { PayPalAccount } from '../providers/provider';
import { paymentAccounts } from '../tables';
import { WORDING } from '../wording';
import { attemptPage, type PageVisit } from './attemptPage';
import { billSummary, sendPage } from './frame';
import { WALLET_SCRIPT } from './walletScript';

const SCRIPT_PATH = `${PAGES_PATH}/wallet.js`;
const WALLET_HOSTS =
  'https://*.paypal.com https://*.paypalobjects.com https://google.com https://*.google.com https://*.gstatic.com';

/** The app's own policy admits no outside script, and cuts the link to a wallet's pop-up. */
function admitScripts(reply: FastifyReply, scripts: string[]): void {
  const own = scripts.map((script) => new URL(script).origin).join(' ');
  const sources = `'self' ${own} ${WALLET_HOSTS}`;
  reply.headers({
    // The bank's 3-D Secure check opens inside PayPal's frame.
    'content-security-policy': `default-src ${sources} 'unsafe-inline' data:; object-src 'none'; base-uri 'none'; frame-ancestors 'none'`,
    'cross-origin-opener-policy': 'same-origin-allow-popups',
    // The wallets check the page's domain; its path holds the secret.
    'referrer-policy': 'strict-origin',
  });
}

function sendWallet(visit: PageVisit, account: PayPalAccount): FastifyReply {
  const { attempt, invoice, language, reply } = visit;
  const wallet = attempt.method === 'apple_pay' ? 'applepay' : 'googlepay';
  const options = { 'client-id': account.clientId, currency: invoice.currency, components: wallet };
  const scripts = [`${account.scriptUrl}?${new URLSearchParams(options)}`];
  if (wallet === 'googlepay' && account.googlePayScriptUrl)
    scripts.push(account.googlePayScriptUrl);
  admitScripts(reply, scripts);

  const words = WORDING[language];
  const body = html`${billSummary(invoice, language)}
    <div
      id="wallet"
      data-wallet="${wallet}"
      data-order-id="${attempt.sessionRef}"
      data-amount="${decimalAmount(attempt.amountCents)}"
      data-currency="${invoice.currency}"
      data-payee="${invoice.issuer.name}"
      data-environment="${account.sandbox ? 'TEST' : 'PRODUCTION'}"
      data-unavailable="${words.walletUnavailable}"
      data-failed="${words.walletFailed}"
    ></div>
    <p id="problem" role="alert"></p>
    <a class="quiet" href="cancel">${words.giveUp}</a>`;
  const tags = [...scripts, SCRIPT_PATH].map((src) => html`<script defer src="${src}"></script>`);
  return sendPage(reply, language, body, html`${tags}`);
}

/** Apple Pay and Google Pay: PayPal's script approves the order here, and the server captures it. */
export function walletPages(app: FastifyInstance, context: Context): void {
  app.get(
    `${PAGES_PATH}/:token/wallet`,
    attemptPage(context, async (visit) => {
      const { attempt, reply } = visit;
      const { paypal } = await readAccounts(context, attempt.practiceId);
      if (!paypal || attempt.provider !== 'paypal') throw notFound('Route');
      return attempt.state === 'open' ? sendWallet(visit, paypal) : reply.redirect('return', 303);
    }),
  );

  app.get(SCRIPT_PATH, (_request, reply) =>
    reply.header('cache-control', 'no-cache').type('text/javascript').send(WALLET_SCRIPT),
  );

  // PayPal hands every merchant the same file, so any practice's copy serves the domain.
  app.get('/.well-known/apple-developer-merchantid-domain-association', async (_request, reply) => {
    const file = sql<string>`${paymentAccounts.paypal}->>'applePayDomainFile'`;
    const rows = await context.db
      .select({ file })
      .from(paymentAccounts)
      .where(sql`${file} is not null`)
      .limit(1);
    return reply.type('application/octet-stream').send(firstOrNotFound(rows, 'File').file);
  });
}
