import { vatByRate, type VatShare } from '@vetpractice/contract/billing';
import { z } from 'zod';

import { askProvider, basicAuthorization, successBody, type Answer } from './http';
import type { Checkout, KlarnaAccount, PaymentProvider, Standing } from './provider';

const PAGES = '/hpp/v1/sessions';
/** FAILED, BACK and ERROR are missing on purpose: after them the page can still be paid. */
const ENDED_PAGES = ['CANCELLED', 'DISABLED', 'TIMEOUT'];
const ENDED_ORDERS = ['CANCELLED', 'EXPIRED', 'CLOSED'];

const sessionSchema = z.object({ session_id: z.string() });
const pageSchema = z.object({ status: z.string(), order_id: z.string().nullish() });
const orderSchema = z.object({
  status: z.string(),
  fraud_status: z.string().nullish(),
  captured_amount: z.int(),
  purchase_currency: z.string(),
});

/** Klarna takes whole quantities only, and checks each line's tax against its gross. */
function orderLine(
  number: string | null,
  { vatPct, grossCents }: VatShare,
): Record<string, string | number> & { total_tax_amount: number } {
  const rate = Math.round(Number(vatPct) * 100);
  return {
    type: grossCents < 0 ? 'discount' : 'physical',
    name: `${number} (${vatPct}%)`,
    quantity: 1,
    unit_price: grossCents,
    total_amount: grossCents,
    tax_rate: rate,
    total_tax_amount: Math.round((grossCents * rate) / (10_000 + rate)),
  };
}

function sessionRequest({ attemptId, invoice, language }: Checkout, country: string): object {
  const lines = vatByRate(invoice.lines).map((share) => orderLine(invoice.number, share));
  return {
    intent: 'buy',
    purchase_country: country,
    purchase_currency: invoice.currency,
    // Klarna speaks English in every country, but German only where it is at home.
    locale: `${['DE', 'AT'].includes(country) ? language : 'en'}-${country}`,
    order_amount: invoice.totalCents,
    order_tax_amount: lines.reduce((sum, line) => sum + line.total_tax_amount, 0),
    order_lines: lines,
    merchant_reference1: invoice.number,
    merchant_reference2: attemptId,
  };
}

/** Klarna Payments on Klarna's hosted page, which places and captures the order itself. */
export function klarnaProvider(account: KlarnaAccount): PaymentProvider {
  const call = (method: string, path: string, body?: object): Promise<Answer> =>
    askProvider(account.apiUrl + path, {
      method,
      body: body && JSON.stringify(body),
      headers: {
        authorization: basicAuthorization(account.username, account.secret),
        ...(body && { 'content-type': 'application/json' }),
      },
    });

  async function readOrder(id: string): Promise<Standing> {
    const answer = await call('GET', `/ordermanagement/v1/orders/${encodeURIComponent(id)}`);
    const order = successBody(answer, orderSchema, 'Klarna order');
    const ended = ENDED_ORDERS.includes(order.status);
    if (order.fraud_status === 'REJECTED') return { is: 'failed' };
    if (order.captured_amount > 0 && (ended || order.status === 'CAPTURED')) {
      const currency = order.purchase_currency.toUpperCase();
      return { is: 'received', money: { cents: order.captured_amount, currency }, paymentRef: id };
    }
    return { is: ended ? 'failed' : 'capturing' };
  }

  return {
    async start(checkout) {
      const request = sessionRequest(checkout, account.country);
      const created = await call('POST', '/payments/v1/sessions', request);
      const session = successBody(created, sessionSchema, 'Klarna session');
      const giveUp = `${checkout.pagesUrl}/cancel`;
      const answer = await call('POST', PAGES, {
        payment_session_url: `${account.apiUrl}/payments/v1/sessions/${session.session_id}`,
        merchant_urls: {
          success: `${checkout.pagesUrl}/return`,
          status_update: `${checkout.pagesUrl}/notify`,
          cancel: giveUp,
          back: giveUp,
          failure: giveUp,
          error: giveUp,
        },
        options: { place_order_mode: 'CAPTURE_ORDER' },
      });
      const hostedSchema = sessionSchema.extend({ redirect_url: z.string() });
      const page = successBody(answer, hostedSchema, 'Klarna page');
      return { sessionRef: page.session_id, url: page.redirect_url };
    },

    async read(id) {
      const answer = await call('GET', `${PAGES}/${encodeURIComponent(id)}`);
      if (answer.status === 404) return { is: 'failed' };
      const page = successBody(answer, pageSchema, 'Klarna status');
      if (page.status === 'COMPLETED') {
        return page.order_id ? readOrder(page.order_id) : { is: 'capturing' };
      }
      return { is: ENDED_PAGES.includes(page.status) ? 'failed' : 'waiting' };
    },

    // Klarna refuses for a page that was just paid. Only reading it afterwards tells which it is.
    async withdraw(id) {
      await call('DELETE', `${PAGES}/${encodeURIComponent(id)}`);
    },
  };
}
