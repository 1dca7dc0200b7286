import {
  cancelInvoice,
  deleteInvoice,
  getInvoice,
  listInvoices,
  recordDeskPayment,
  sendInvoice,
  updateInvoice,
} from '@vetpractice/contract/billing';
import { beforeEach, expect, test } from 'vitest';

import { chooseOnStandIn, CONSULTATION, draftBill, sendBill } from '../../../test/fixtures/billing';
import { openLive } from '../../../test/liveClient';
import { openWorld } from '../../../test/localWorld';

const world = await openWorld();
let practice, owner, staff;
const listed = async (person, query = {}) =>
  (await person.call(listInvoices, { query })).items.map((bill) => bill.number);

beforeEach(async () => {
  await world.setNow('2027-01-11T08:00:00.000Z');
  practice = await world.practice();
  owner = await practice.owner();
  staff = practice.manager;
});

test("a draft is the practice's alone; sending numbers, freezes and announces it", async () => {
  const params = { id: (await draftBill(practice, owner)).id };
  const body = {
    ownerId: owner.id,
    lines: [{ ...CONSULTATION, qty: '2.3', unitCents: 1500 }],
    dueAt: '2027-01-25',
  };
  await staff.call(updateInvoice, { params, body });
  expect((await owner.attempt(getInvoice, { params })).status).toBe(404);
  expect(await listed(owner)).toEqual([]);

  const live = await openLive(world.url, owner.token);
  await staff.call(sendInvoice, { params });
  await staff.call(sendInvoice, { params });
  await live.waitFor({ subject: 'invoice', id: params.id });
  live.close();
  const mails = (await world.mails(owner.email)).filter((mail) =>
    mail.subject.includes('2027-0001'),
  );
  expect(mails).toMatchObject([{ text: expect.stringContaining('€41.06') }]);

  await world.sql(`update clients set name = 'Renamed' where id = $1`, [owner.clientId]);
  expect(await owner.call(getInvoice, { params })).toMatchObject({
    number: '2027-0001',
    state: 'open',
    totalCents: 4106,
    issuedOn: '2027-01-11',
    recipient: { name: 'Anna Berg' },
    issuer: { address: 'Lindenweg 4, 10115 Berlin' },
  });
  expect((await staff.attempt(updateInvoice, { params, body })).body.code).toBe('invoice_sent');
  expect((await staff.attempt(deleteInvoice, { params })).status).toBe(409);
  expect((await owner.attempt(cancelInvoice, { params })).status).toBe(403);
  for (const other of [await practice.owner(), (await world.practice()).manager]) {
    expect((await other.attempt(getInvoice, { params })).status).toBe(404);
    expect(await listed(other)).toEqual([]);
  }
});

test('bills sent at once get numbers with no gap, and can be paged and searched', async () => {
  await Promise.all([1, 2, 3].map(() => sendBill(practice, owner)));
  const first = await staff.call(listInvoices, { query: { limit: 2 } });
  const numbers = [
    ...first.items.map((bill) => bill.number),
    ...(await listed(staff, { cursor: first.next })),
  ];
  expect(numbers.sort()).toEqual(['2027-0001', '2027-0002', '2027-0003']);
  expect(await listed(staff, { q: '2027 - 2' })).toEqual(['2027-0002']);
  expect(await listed(staff, { q: 'berg ANNA' })).toHaveLength(3);
  expect(await listed(staff, { q: 'Roth' })).toEqual([]);
  await expect(
    draftBill(practice, owner, { lines: Array(201).fill(CONSULTATION) }),
  ).rejects.toThrow(/400.*200 lines/);
});

test("overdue starts at the practice's midnight after the due date", async () => {
  const bill = await sendBill(practice, owner, { dueAt: '2027-01-12' });
  await world.setNow('2027-01-12T22:59:00.000Z');
  expect(await bill.currentState()).toBe('open');
  expect(await listed(owner, { group: 'open' })).toEqual([bill.number]);
  await world.setNow('2027-01-12T23:00:00.000Z');
  expect(await bill.currentState()).toBe('overdue');
  await bill.pay('paypal');
  expect(await listed(owner, { group: 'overdue' })).toEqual([bill.number]);
  expect(await listed(owner, { group: 'open' })).toEqual([]);
});

test('a cancellation mirrors the bill and closes its payment', async () => {
  const bill = await sendBill(practice, owner);
  const url = await bill.pay('klarna');
  const { counterpart } = await staff.call(cancelInvoice, { params: bill.params });
  await chooseOnStandIn(url, 'paid');
  expect(await bill.read()).toMatchObject({ state: 'cancelled', attempts: [{ state: 'failed' }] });
  expect((await bill.tryToPay('paypal')).body.code).toBe('invoice_cancelled');
  expect(await owner.call(getInvoice, { params: { id: counterpart.id } })).toMatchObject({
    number: '2027-0002',
    state: 'cancellation',
    totalCents: -2380,
    counterpart: { number: bill.number },
  });
});

test('of several payments at once, one settles the bill, and paid is final', async () => {
  const bill = await sendBill(practice, owner);
  const urls = await Promise.all([1, 2, 3].map(() => bill.tryToPay('paypal')));
  const atDesk = () =>
    staff.attempt(recordDeskPayment, { params: bill.params, body: { method: 'cash' } });
  const desks = await Promise.all([atDesk(), atDesk(), atDesk()]);
  expect(desks.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  for (const { body } of urls) if (body.url) await chooseOnStandIn(body.url, 'paid');
  const { state, paidWith, attempts } = await bill.read();
  expect([state, paidWith]).toEqual(['paid', 'cash']);
  expect(attempts.filter((attempt) => attempt.state === 'received')).toHaveLength(1);
  expect((await staff.attempt(cancelInvoice, { params: bill.params })).body.code).toBe(
    'invoice_paid',
  );
});

test("without the stand-in its routes don't exist, and no method is offered", async () => {
  const bill = await sendBill(practice, owner);
  const url = await bill.pay('paypal');
  const restart = async (paymentStandIn) => {
    await world.stopServing();
    world.settings.paymentStandIn = paymentStandIn;
    await world.serveAgain();
  };
  await restart(false);
  try {
    expect(await chooseOnStandIn(url, 'paid')).toBe(404);
    expect((await fetch(url)).status).toBe(404);
    expect(await bill.read()).toMatchObject({ state: 'pending', methods: [] });
    expect(await bill.tryToPay('paypal')).toMatchObject({
      status: 409,
      body: { code: 'method_not_set_up' },
    });
  } finally {
    await restart(true);
  }
});
