import {
  cancelInvoice,
  listInvoices,
  markInvoiceReviewed,
  recordDeskPayment,
} from '@vetpractice/contract/billing';
import { addMs, HOUR_MS, MINUTE_MS } from '@vetpractice/contract/time';
import { afterAll, afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { CONSULTATION, sendBill } from '../../../test/fixtures/billing';
import { openWorld } from '../../../test/localWorld';
import { startKlarnaMock } from '../../../test/providers/klarnaMock';
import { startPayPalMock } from '../../../test/providers/payPalMock';
import { storeAccounts } from './providers/accounts';

const world = await openWorld({ settings: { paymentStandIn: false, logLevel: 'silent' } });
const [paypal, klarna] = [await startPayPalMock(), await startKlarnaMock()];
const practice = await world.practice();
const owner = await practice.owner();
const staff = practice.manager;
await storeAccounts(world.context, practice.id, { paypal: paypal.account, klarna: klarna.account });

const [APPROVED, COMPLETED] = ['CHECKOUT.ORDER.APPROVED', 'PAYMENT.CAPTURE.COMPLETED'];
let bill;

beforeEach(async () => {
  bill = await sendBill(practice, owner);
});
afterEach(() => {
  vi.restoreAllMocks();
  for (const { faults } of [paypal, klarna])
    Object.assign(faults, { down: false, beforeAnswer() {} });
});
afterAll(() => [paypal, klarna].forEach((mock) => mock.close()));

const newOrder = async () => (await bill.pay('paypal')) && paypal.orders.at(-1);
const newPage = async () => (await bill.pay('klarna')) && klarna.pages.at(-1);
const webhook = (type, order, options?) => paypal.sendWebhook(world.url, type, order, options);
const atDesk = () =>
  staff.attempt(recordDeskPayment, { params: bill.params, body: { method: 'cash' } });

async function wait(ms: number) {
  await world.setNow(addMs(await world.now(), ms));
  await world.runJobs();
}

/** The mock does what it is asked, but the server's time limit runs out before the answer. */
function timeOut(mock, line: RegExp) {
  const limits = [];
  vi.spyOn(AbortSignal, 'timeout').mockImplementation(() => {
    limits.push(new AbortController());
    return limits.at(-1).signal;
  });
  mock.faults.beforeAnswer = (request) => line.test(request.line) && limits.at(-1).abort();
}

describe('PayPal', () => {
  test('a forged, early, repeated or late webhook changes nothing; a true one captures once', async () => {
    bill = await sendBill(practice, owner, {
      lines: [{ ...CONSULTATION, qty: 2.3, unitCents: 1500 }],
    });
    const order = await newOrder();
    expect(order.purchase_units[0]).toMatchObject({
      amount: { currency_code: 'EUR', value: '41.06' },
      invoice_id: bill.id,
    });
    expect(await webhook(COMPLETED, order)).toBe(204);
    paypal.approve(order);
    expect(await webhook(APPROVED, order, { forged: true })).toBe(400);
    expect(await bill.currentState()).toBe('pending');

    await Promise.all([webhook(APPROVED, order), webhook(APPROVED, order)]);
    for (const type of [COMPLETED, 'PAYMENT.CAPTURE.PENDING', 'PAYMENT.CAPTURE.DENIED', APPROVED]) {
      expect(await webhook(type, order)).toBe(204);
    }
    const paid = await bill.read();
    expect(paid).toMatchObject({
      state: 'paid',
      paymentRef: `CAP${order.id}`,
      needsReview: false,
      attempts: [{ state: 'received', receivedCents: 4106 }],
    });
    expect(JSON.stringify(paid)).not.toContain('secret');
  });

  test("the payer's return captures the order and leads back to the app", async () => {
    const order = paypal.approve(await newOrder());
    const page = await fetch(order.payment_source.paypal.experience_context.return_url);
    expect(await page.text()).toContain(`vetpractice://invoice/${bill.id}`);
    expect(await bill.currentState()).toBe('paid');
  });

  test.each([
    { currency_code: 'EUR', value: '23.79' },
    { currency_code: 'USD', value: '23.80' },
  ])('a capture of %j leaves the bill unpaid, for staff to check', async (amount) => {
    await webhook(APPROVED, paypal.approve(await newOrder(), { amount }));
    expect(await bill.read()).toMatchObject({
      state: 'failed',
      needsReview: true,
      attempts: [{ problem: 'wrong_amount' }],
    });
    await staff.call(markInvoiceReviewed, { params: bill.params });
    expect((await bill.read()).needsReview).toBe(false);
  });

  test.each([
    ['COMPLETED', 'paid'],
    ['DECLINED', 'failed'],
  ])('a pending capture holds the bill until it is %s', async (status, state) => {
    const order = paypal.approve(await newOrder(), { status: 'PENDING' });
    await webhook(APPROVED, order);
    await wait(2 * HOUR_MS);
    expect(await bill.read()).toMatchObject({ state: 'pending', capturing: true });
    const cancelled = await staff.attempt(cancelInvoice, { params: bill.params });
    for (const refused of [await bill.tryToPay('klarna'), await atDesk(), cancelled]) {
      expect(refused.body.code).toBe('payment_under_way');
    }
    paypal.captureOf(order).status = status;
    await wait(HOUR_MS);
    expect(await bill.currentState()).toBe(state);
  });

  test('a declined, replaced or abandoned order fails, and is never captured later', async () => {
    await webhook(APPROVED, paypal.approve(await newOrder(), { issue: 'INSTRUMENT_DECLINED' }));
    expect(await bill.currentState()).toBe('failed');
    const [replaced, abandoned] = [await newOrder(), await newOrder()];
    await wait(HOUR_MS);
    for (const order of [replaced, abandoned]) {
      await webhook(APPROVED, paypal.approve(order));
      expect(paypal.captureOf(order)).toBeUndefined();
    }
    expect(await bill.currentState()).toBe('failed');
  });

  test('a timeout at the start fails the try; one at the capture is settled by the timed job', async () => {
    timeOut(paypal, /orders$/);
    expect((await bill.tryToPay('paypal')).body.code).toBe('provider_unavailable');
    expect(await bill.currentState()).toBe('failed');
    timeOut(paypal, /capture$/);
    expect(await webhook(APPROVED, paypal.approve(await newOrder()))).toBe(500);
    expect(await bill.read()).toMatchObject({ state: 'pending', capturing: true });
    await wait(MINUTE_MS);
    expect(await bill.currentState()).toBe('paid');
  });

  test('a duplicate invoice id leads to the payment that was missed', async () => {
    const order = await newOrder();
    await wait(HOUR_MS);
    paypal.capture(order);
    expect((await bill.tryToPay('paypal')).body.code).toBe('invoice_paid');
  });
});

describe('Klarna', () => {
  test('a callback is only a prompt to ask Klarna', async () => {
    const small = { ...CONSULTATION, qty: 1, unitCents: 150 };
    bill = await sendBill(practice, owner, {
      lines: [small, small, { ...small, qty: 0.5, vatPct: 7 }],
    });
    const page = await newPage();
    expect(page.session.order_lines).toMatchObject([
      { total_amount: 358, tax_rate: 1900 },
      { total_amount: 80, tax_rate: 700 },
    ]);
    expect(await klarna.callBack(page, 'COMPLETED', `${world.url}/pay/guess/notify`)).toBe(404);
    await klarna.callBack(page, 'COMPLETED');
    page.status = 'FAILED';
    await klarna.callBack(page);
    expect(await bill.currentState()).toBe('pending');

    klarna.complete(page);
    for (const status of ['COMPLETED', 'COMPLETED', 'IN_PROGRESS', 'FAILED'])
      await klarna.callBack(page, status);
    expect(await bill.read()).toMatchObject({ state: 'paid', attempts: [{ receivedCents: 438 }] });
  });

  test('a page is disabled when it is replaced, left or abandoned', async () => {
    const [replaced, left] = [await newPage(), await newPage()];
    await fetch(left.merchant_urls.back);
    expect(await bill.currentState()).toBe('failed');
    const abandoned = await newPage();
    await wait(HOUR_MS);
    expect([replaced, left, abandoned].map((page) => page.status)).toEqual(
      Array(3).fill('DISABLED'),
    );
    expect(await bill.currentState()).toBe('failed');
  });

  test('a payment whose callback was lost is found before a second one is taken', async () => {
    klarna.complete(await newPage());
    expect((await atDesk()).body.code).toBe('invoice_paid');
    expect((await bill.read()).paidWith).toBe('klarna');
  });

  test('an order counts once it is captured, and only for the right amount', async () => {
    const page = await newPage();
    klarna.complete(page, { status: 'AUTHORIZED', fraud_status: 'PENDING', captured_amount: 0 });
    await klarna.callBack(page);
    expect(await bill.read()).toMatchObject({ state: 'pending', capturing: true });
    klarna.complete(page, { captured_amount: 2000 });
    await wait(MINUTE_MS);
    expect(await bill.read()).toMatchObject({
      state: 'failed',
      attempts: [{ problem: 'wrong_amount' }],
    });
  });

  test('a timeout while closing refuses a second payment', async () => {
    await newPage();
    timeOut(klarna, /^DELETE/);
    expect((await bill.tryToPay('paypal')).body.code).toBe('provider_unavailable');
    expect((await bill.read()).attempts).toHaveLength(1);
  });

  test('money that turns up after a long outage is shown to staff as paid twice', async () => {
    klarna.complete(await newPage());
    klarna.faults.down = true;
    expect((await atDesk()).body.code).toBe('provider_unavailable');
    await wait(48 * HOUR_MS);
    expect((await atDesk()).status).toBe(200);
    klarna.faults.down = false;
    await wait(HOUR_MS);
    expect(await bill.read()).toMatchObject({
      state: 'paid',
      paidWith: 'cash',
      attempts: [{ problem: null }, { problem: 'paid_twice' }],
    });
    const { items } = await staff.call(listInvoices, { query: { group: 'review' } });
    expect(items.map(({ id }) => id)).toContain(bill.id);
  });
});
