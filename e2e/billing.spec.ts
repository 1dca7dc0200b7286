import { updatePractice } from '@vetpractice/contract/practice';

import { CONSULTATION, sendBill } from '../server/test/fixtures/billing';
import { button, DESK, expect, expectAccessible, field, seen, test } from './support';
import { printedSheets } from './support/pdf';

const BANK = 'IBAN DE02 1203 0000 0000 2020 51';

test('Acceptance check 9: a bill of 2 × 10.00 at 19% shows 23.80, fails once and is then paid', async ({
  practice,
  owner,
  openPage,
}) => {
  const home = await openPage(owner);
  const desk = await openPage(practice.manager, '/staff/billing', DESK);
  await button(desk, 'New bill').click();
  await desk.getByRole('searchbox').filter({ visible: true }).fill('berg');
  await button(desk, /^Anna Berg/).click();
  await field(desk, 'Description').fill('Consultation');
  await field(desk, 'Quantity').fill('2');
  await field(desk, 'Net unit price').fill('10,00');
  await expect(seen(desk, 'Total: €23.80')).toBeVisible();
  await expectAccessible(desk);
  await button(desk, 'Save draft').click();
  await button(desk, 'Send bill').click();
  await button(desk, 'Send').click();
  await expect(seen(desk, 'Bill 2027-0001')).toBeVisible();

  await button(home, /Unpaid bill: €23.80/).click();
  await expect(seen(home, '€3.80')).toBeVisible();
  await expectAccessible(home);
  await button(home, 'Pay').click();
  await button(home, 'Klarna').click();
  await expect(seen(home, 'This is a test payment')).toBeVisible();
  await expectAccessible(home);
  await button(home, 'Payment fails').click();
  await expect(seen(home, 'The bill is still unpaid')).toBeVisible();

  await button(home, 'Pay').click();
  await button(home, 'PayPal').click();
  await button(home, 'Payment succeeds').click();
  await expect(seen(home, 'Payment received')).toBeVisible();
  await expectAccessible(home);
  await expect(seen(desk, 'Received')).toBeVisible();
  await expectAccessible(desk);

  await home.goto('/finances');
  await expect(seen(home, 'No open bills')).toBeVisible();
  await seen(home, /^Paid$/).click();
  await expect(button(home, /Paid.*Bill 2027-0001.*€23.80/)).toBeVisible();
  await expectAccessible(home);
});

test('an owner prints a bill; staff take one payment at the desk and cancel another bill', async ({
  practice,
  owner,
  openPage,
}) => {
  const body = { bankDetails: BANK, taxNumber: '12/345/67890' };
  await practice.manager.call(updatePractice, { params: { id: practice.id }, body });
  const lines = [{ ...CONSULTATION, text: 'Drops <Łatka> & Co', qty: 2.3, unitCents: 1500 }];
  const bill = await sendBill(practice, owner, { lines, dueAt: '2027-01-10' });
  const mistake = await sendBill(practice, owner);

  const page = await openPage(owner, '/finances');
  await button(page, 'Show overdue bills').click();
  await button(page, /Bill 2027-0001/).click();
  await expect(seen(page, BANK)).toBeVisible();
  await button(page, 'Share PDF').click();
  const { sheets } = await printedSheets(page);
  for (const text of [
    'Invoice 2027-0001',
    lines[0].text,
    '€34.50',
    '€6.56',
    '€41.06',
    BANK,
    body.taxNumber,
  ]) {
    expect(sheets[0].text).toContain(text);
  }

  const desk = await openPage(practice.manager, `/staff/invoice/${bill.id}`);
  await button(desk, 'Record payment').click();
  await desk.getByRole('radio', { name: 'Cash' }).click();
  await button(desk, 'Mark €41.06 as paid').click();
  await expect(seen(page, '11 Jan 2027 · Cash')).toBeVisible();

  await desk.goto('/staff/billing');
  await button(desk, new RegExp(mistake.number)).waitFor();
  await expectAccessible(desk);
  await button(desk, new RegExp(mistake.number)).click();
  await button(desk, 'Cancel bill').click();
  await expect(button(desk, 'Keep bill')).toBeVisible();
  await button(desk, 'Cancel bill').last().click();
  await button(desk, 'Cancelled by 2027-0003').click();
  await expect(seen(desk, '-€23.80')).toBeVisible();
});
