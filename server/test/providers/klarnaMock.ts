import { randomUUID } from 'node:crypto';

import { basic, startMockServer } from './mockServer';

function isConsistent({ order_lines: lines, order_amount, order_tax_amount }) {
  const sum = (key) => lines.reduce((total, line) => total + line[key], 0);
  const lineFits = ({ quantity, unit_price, total_amount: gross, tax_rate, total_tax_amount }) =>
    Number.isInteger(quantity) &&
    quantity * unit_price === gross &&
    Math.abs(gross - (gross * 10_000) / (10_000 + tax_rate) - total_tax_amount) <= 1;
  return (
    lines.every(lineFits) &&
    sum('total_amount') === order_amount &&
    sum('total_tax_amount') === order_tax_amount
  );
}

/** Klarna Payments, its hosted page and its orders, as Klarna documents them. */
export async function startKlarnaMock() {
  const sessions = new Map();
  const pages = [];
  const find = (id) => pages.find((page) => page.id === id);
  const signedIn = (handle) => (request, id) =>
    request.headers.authorization === basic('K1', 'klarna-secret') ? handle(request, id) : [401];

  const server = await startMockServer({
    'POST /payments/v1/sessions': signedIn(({ body }) => {
      if (!isConsistent(body)) return [400, { error_code: 'BAD_VALUE' }];
      const id = randomUUID();
      sessions.set(`${server.url}/payments/v1/sessions/${id}`, body);
      return [200, { session_id: id }];
    }),
    'POST /hpp/v1/sessions': signedIn(({ body }) => {
      const session = sessions.get(body.payment_session_url);
      if (!session) return [400];
      const id = randomUUID();
      pages.push({ ...body, id, session, status: 'WAITING' });
      return [201, { session_id: id, redirect_url: `${server.url}/${id}` }];
    }),
    'GET /hpp/v1/sessions/*': signedIn((_request, id) => {
      const { status, order } = find(id);
      return [200, { session_id: id, status, order_id: order && id }];
    }),
    'DELETE /hpp/v1/sessions/*': signedIn((_request, id) => {
      if (find(id).status === 'COMPLETED') return [400];
      find(id).status = 'DISABLED';
      return [204];
    }),
    'GET /ordermanagement/v1/orders/*': signedIn((_request, id) => [200, find(id).order]),
  });

  return {
    ...server,
    pages,
    account: {
      apiUrl: server.url,
      sandbox: true,
      username: 'K1',
      secret: 'klarna-secret',
      country: 'DE',
    },
    /** The payer pays. `changes` go into the order. */
    complete(page, changes = {}) {
      const captured = page.options.place_order_mode === 'CAPTURE_ORDER';
      page.status = 'COMPLETED';
      page.order = {
        status: captured ? 'CAPTURED' : 'AUTHORIZED',
        fraud_status: 'ACCEPTED',
        captured_amount: captured ? page.session.order_amount : 0,
        purchase_currency: 'eur',
        ...changes,
      };
    },
    /** Gives the status of the server's answer. */
    async callBack(page, status = page.status, url = page.merchant_urls.status_update) {
      const body = JSON.stringify({ session: { session_id: page.id, status } });
      const headers = { 'content-type': 'application/json' };
      return (await fetch(url, { method: 'POST', headers, body })).status;
    },
  };
}
