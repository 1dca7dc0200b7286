import { z } from 'zod';

import { successBody, type Answer } from './http';
import { payPalApi } from './paypalApi';
import {
  ProviderFailure,
  type Checkout,
  type PaymentProvider,
  type PayPalAccount,
  type Standing,
} from './provider';

const ORDERS = '/v2/checkout/orders';
const MAX_NAME_LENGTH = 127;
/** Refusals of a capture which mean that an earlier one is, or was, at work. */
const CAPTURED_BEFORE = ['ORDER_ALREADY_CAPTURED', 'ORDER_COMPLETION_IN_PROGRESS'];

const moneySchema = z
  .object({ currency_code: z.string(), value: z.string().regex(/^\d+(\.\d\d?)?$/) })
  .transform((money) => ({
    cents: Math.round(Number(money.value) * 100),
    currency: money.currency_code,
  }));

const createdSchema = z.object({
  id: z.string(),
  links: z.array(z.object({ rel: z.string(), href: z.string() })),
});

const captureSchema = z.object({ id: z.string(), status: z.string(), amount: moneySchema });

const orderSchema = z.object({
  status: z.string(),
  purchase_units: z.tuple([
    z.object({
      amount: moneySchema.optional(),
      payments: z.object({ captures: z.array(captureSchema).default([]) }).optional(),
    }),
  ]),
});
type Order = z.infer<typeof orderSchema>;

const refusalSchema = z.object({ details: z.array(z.object({ issue: z.string() })) });

function issueOf({ status, body }: Answer): string | undefined {
  return status === 422 ? refusalSchema.safeParse(body).data?.details[0]?.issue : undefined;
}

export function decimalAmount(cents: number): string {
  return (cents / 100).toFixed(2);
}

function paymentSource({ method, invoice, pagesUrl }: Checkout): object | undefined {
  // Apple Pay names its source when PayPal's script confirms the order.
  if (method === 'apple_pay') return undefined;
  if (method === 'google_pay') {
    return { google_pay: { attributes: { verification: { method: 'SCA_WHEN_REQUIRED' } } } };
  }
  const context = {
    brand_name: invoice.issuer.name.replace(/\s+/g, ' ').slice(0, MAX_NAME_LENGTH),
    shipping_preference: 'NO_SHIPPING',
    user_action: 'PAY_NOW',
    return_url: `${pagesUrl}/return`,
    cancel_url: `${pagesUrl}/cancel`,
  };
  return { paypal: { experience_context: context } };
}

function orderRequest(checkout: Checkout): object {
  const { attemptId, invoice } = checkout;
  // The total only: PayPal's item quantities must be whole.
  const amount = { currency_code: invoice.currency, value: decimalAmount(invoice.totalCents) };
  return {
    intent: 'CAPTURE',
    purchase_units: [
      { amount, description: invoice.number, invoice_id: invoice.id, custom_id: attemptId },
    ],
    payment_source: paymentSource(checkout),
  };
}

/** An order is COMPLETED once it has a capture, whatever became of that; only the capture tells. */
function captureStanding(order: Order): Standing | undefined {
  const captures = order.purchase_units[0].payments?.captures ?? [];
  const paid = captures.find(({ status }) => ['COMPLETED', 'PARTIALLY_REFUNDED'].includes(status));
  if (paid) return { is: 'received', money: paid.amount, paymentRef: paid.id };
  if (captures.length === 0) return undefined;
  const over = captures.every(({ status }) => ['DECLINED', 'FAILED', 'REFUNDED'].includes(status));
  return { is: over ? 'failed' : 'capturing' };
}

/** PayPal's Orders v2, which also carries Apple Pay and Google Pay. */
export function payPalProvider(account: PayPalAccount): PaymentProvider {
  const call = payPalApi(account);

  async function readOrder(id: string): Promise<Order | null> {
    const answer = await call(`${ORDERS}/${encodeURIComponent(id)}`);
    return answer.status === 404 ? null : successBody(answer, orderSchema, 'PayPal order');
  }

  async function capture(id: string): Promise<Standing> {
    const post = { json: '{}', requestId: `capture-${id}` };
    const answer = await call(`${ORDERS}/${encodeURIComponent(id)}/capture`, post);
    const issue = issueOf(answer);
    const order = issue ? await readOrder(id) : successBody(answer, orderSchema, 'PayPal capture');
    const standing = order && captureStanding(order);
    if (standing) return standing;
    if (!issue || CAPTURED_BEFORE.includes(issue)) return { is: 'capturing' };
    return { is: issue === 'DUPLICATE_INVOICE_ID' ? 'duplicate' : 'failed' };
  }

  return {
    async start(checkout) {
      const json = JSON.stringify(orderRequest(checkout));
      const answer = await call(ORDERS, { json, requestId: `create-${checkout.attemptId}` });
      if (issueOf(answer) === 'DUPLICATE_INVOICE_ID') return 'duplicate';
      const { id, links } = successBody(answer, createdSchema, 'PayPal checkout');
      const approval = links.find(({ rel }) => rel === 'payer-action' || rel === 'approve');
      const url = checkout.method === 'paypal' ? approval?.href : `${checkout.pagesUrl}/wallet`;
      if (!url) throw new ProviderFailure('PayPal checkout named no page');
      return { sessionRef: id, url };
    },

    async read(id) {
      const order = await readOrder(id);
      // PayPal forgets an order that expired unpaid.
      if (!order || order.status === 'VOIDED') return { is: 'failed' };
      const money = order.purchase_units[0].amount;
      const captured = captureStanding(order);
      if (captured) return captured;
      if (order.status !== 'APPROVED' || !money) return { is: 'waiting' };
      return { is: 'approved', money, capture: () => capture(id) };
    },
  };
}
