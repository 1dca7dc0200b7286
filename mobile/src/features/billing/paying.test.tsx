import { updateMe } from '@vetpractice/contract/auth';
import { listInvoices } from '@vetpractice/contract/billing';
import { openAuthSessionAsync } from 'expo-web-browser';

import { billing } from '@/locales/de/billing';

import { chooseOnStandIn, sendBill } from '../../../../server/test/fixtures/billing';
import { fill, openApp, press, screen, waitFor, world } from '../../../test/app';

function inTheBrowser(outcome: 'paid' | 'failed') {
  jest.mocked(openAuthSessionAsync).mockImplementationOnce(async (url) => {
    await chooseOnStandIn(url, outcome);
    return { type: 'success', url: 'vetpractice://invoice' };
  });
}

test('Acceptance check 9: a bill of 2 × 10.00 at 19% shows 23.80, fails once and is then paid', async () => {
  const practice = await world.practice();
  const owner = await practice.owner();
  const bill = await sendBill(practice, owner);
  await openApp(owner, '/finances');
  await screen.findByText('€23.80');
  await press(/Bill 2027-0001/);

  inTheBrowser('failed');
  await press('Pay');
  await press(/PayPal/);
  await screen.findByText(/The bill is still unpaid/);
  expect(await bill.currentState()).toBe('failed');

  inTheBrowser('paid');
  await press('Pay');
  await press(/Klarna/);
  await screen.findByText('Payment received');
  expect(await bill.read()).toMatchObject({ state: 'paid', paidWith: 'klarna' });
  expect(screen.queryByRole('button', { name: 'Pay' })).toBeNull();
});

test('a German "1.000" as a quantity is refused, not billed as 1', async () => {
  const practice = await world.practice();
  const { manager } = practice;
  const { clientId } = await practice.owner();
  const user = await manager.call(updateMe, { body: { language: 'de' } });
  const drafts = async () => (await manager.call(listInvoices, { query: {} })).items;
  const { text, price, save } = billing.form;

  await openApp({ ...manager, user }, `/staff/invoice/new?clientId=${clientId}`);
  await fill(text, 'Tabletten');
  await fill(price, '0,10');
  await fill('Menge', '1.000');
  await press(save);
  await screen.findByText(/Der Punkt ist nicht eindeutig/);
  expect(await drafts()).toEqual([]);

  await fill('Menge', '1000');
  await press(save);
  await waitFor(async () => expect(await drafts()).toMatchObject([{ totalCents: 11_900 }]));
});
