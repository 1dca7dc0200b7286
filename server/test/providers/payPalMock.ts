import { createHmac, randomUUID } from 'node:crypto';

import { basic, startMockServer } from './mockServer';

const sign = (event: string) => `s${createHmac('sha256', 'mock').update(event).digest('hex')}`;
const refuse = (issue: string) => [422, { name: 'UNPROCESSABLE_ENTITY', details: [{ issue }] }];

/** Orders v2 and webhook verification, as PayPal documents them. */
export async function startPayPalMock() {
  const orders = [];
  const find = (id) => orders.find((order) => order.id === id);
  const unitOf = (order) => order.purchase_units[0];
  const captureOf = (order) => unitOf(order).payments?.captures[0];
  const signedIn = (handle) => (request, id) =>
    request.headers.authorization === 'Bearer token' ? handle(request, id) : [401];
  const isPaid = (invoiceId) =>
    orders.some(
      (order) => unitOf(order).invoice_id === invoiceId && captureOf(order)?.status === 'COMPLETED',
    );

  function capture(order, { status = 'COMPLETED', amount = unitOf(order).amount } = {}) {
    const { custom_id } = unitOf(order);
    unitOf(order).payments = { captures: [{ id: `CAP${order.id}`, status, amount, custom_id }] };
    order.status = 'COMPLETED';
  }

  const server = await startMockServer({
    'POST /v1/oauth2/token': ({ headers, body }) =>
      headers.authorization === basic('client', 'paypal-secret') &&
      body === 'grant_type=client_credentials'
        ? [200, { access_token: 'token', expires_in: 32_400 }]
        : [401],
    'POST /v2/checkout/orders': signedIn(({ body }) => {
      if (isPaid(unitOf(body).invoice_id)) return refuse('DUPLICATE_INVOICE_ID');
      const id = randomUUID().slice(0, 8);
      const named = Boolean(body.payment_source?.paypal);
      const links = [{ rel: named ? 'payer-action' : 'approve', href: `${server.url}/${id}` }];
      const status = named ? 'PAYER_ACTION_REQUIRED' : 'CREATED';
      orders.push({ ...structuredClone(body), id, status, links });
      return [named ? 200 : 201, orders.at(-1)];
    }),
    'GET /v2/checkout/orders/*': signedIn((_request, id) => (find(id) ? [200, find(id)] : [404])),
    'POST /v2/checkout/orders/*/capture': signedIn(({ headers }, id) => {
      const order = find(id);
      const key = headers['paypal-request-id'];
      if (captureOf(order)) {
        return key && key === order.key ? [200, order] : refuse('ORDER_ALREADY_CAPTURED');
      }
      if (order.status !== 'APPROVED') return refuse('ORDER_NOT_APPROVED');
      if (isPaid(unitOf(order).invoice_id)) return refuse('DUPLICATE_INVOICE_ID');
      if (order.outcome.issue) return refuse(order.outcome.issue);
      capture(order, order.outcome);
      return [201, Object.assign(order, { key })];
    }),
    'POST /v1/notifications/verify-webhook-signature': signedIn(({ raw, body }) => {
      const event = raw.slice(raw.indexOf('"webhook_event":') + '"webhook_event":'.length, -1);
      const genuine = body.webhook_id === 'WH1' && body.transmission_sig === sign(event);
      return [200, { verification_status: genuine ? 'SUCCESS' : 'FAILURE' }];
    }),
  });

  return {
    ...server,
    orders,
    capture,
    captureOf,
    account: {
      apiUrl: server.url,
      scriptUrl: `${server.url}/sdk/js`,
      googlePayScriptUrl: `${server.url}/pay.js`,
      applePayDomainFile: '7B22',
      sandbox: true,
      clientId: 'client',
      secret: 'paypal-secret',
      webhookId: 'WH1',
    },
    /** The payer agrees. `outcome` is what a capture will give: a status, an amount or an issue. */
    approve: (order, outcome = {}) => Object.assign(order, { status: 'APPROVED', outcome }),
    /** Gives the status of the server's answer. */
    async sendWebhook(origin: string, type: string, order, { forged = false } = {}) {
      const resource = type.startsWith('CHECKOUT')
        ? order
        : (captureOf(order) ?? { custom_id: unitOf(order).custom_id, status: 'COMPLETED' });
      // Indented, so that an event that was parsed and written again fails verification.
      const body = JSON.stringify({ id: 'WH-1', event_type: type, resource }, null, 1);
      const headers = {
        'content-type': 'application/json',
        'paypal-auth-algo': 'SHA256withRSA',
        'paypal-cert-url': `${server.url}/cert`,
        'paypal-transmission-id': `t${randomUUID()}`,
        'paypal-transmission-sig': sign(forged ? 'another event' : body),
        'paypal-transmission-time': '2027-01-11T08:00:00Z',
      };
      return (await fetch(`${origin}/pay/paypal/webhook`, { method: 'POST', headers, body }))
        .status;
    },
  };
}
