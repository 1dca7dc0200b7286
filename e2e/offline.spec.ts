import { sendBill } from '../server/test/fixtures/billing';
import { bookVisit } from '../server/test/fixtures/booking';
import { SOON } from '../server/test/fixtures/checkin';
import { button, expect, seen, test } from './support';

test('offline, booking, signing, check-in and payment are disabled, and a tap says why', async ({
  practice,
  owner,
  openPage,
}) => {
  const visit = await bookVisit(practice, owner, { start: SOON });
  const bill = await sendBill(practice, owner);
  const page = await openPage(owner);

  for (const [path, label] of [
    ['/appointments', 'Book appointment'],
    [`/sign/${visit.id}`, 'Submit'],
    [`/appointment/${visit.id}`, 'Check in'],
    [`/invoice/${bill.id}`, 'Pay'],
  ]) {
    await page.goto(path);
    const action = button(page, label);
    await expect(action).toBeEnabled();
    // Only the API is cut, so that the toast's code still loads.
    await page.route('**/api/**', (route) => route.abort());
    // Repeated, since a reply that was already on its way counts as being online.
    await expect(async () => {
      await page.evaluate(() => {
        Object.defineProperty(navigator, 'onLine', { value: false, configurable: true });
        dispatchEvent(new Event('offline'));
      });
      await expect(action).toBeDisabled({ timeout: 2000 });
      await action.click({ force: true });
      await expect(seen(page, "You're offline")).toBeVisible({ timeout: 5000 });
    }).toPass();
    await page.unroute('**/api/**');
  }
});
