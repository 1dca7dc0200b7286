import { openAuthSessionAsync } from 'expo-web-browser';

import { chooseOnStandIn, sendBill } from '../../../../server/test/fixtures/billing';
import { openApp, press, screen, world } from '../../../test/app';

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
