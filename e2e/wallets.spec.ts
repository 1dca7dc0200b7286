import { payInvoice } from '@vetpractice/contract/billing';

import { sendBill } from '../server/test/fixtures/billing';
import { startPayPalMock } from '../server/test/providers/payPalMock';
import { button, expect, expectAccessible, seen, test } from './support';

/** In place of PayPal's and Google's scripts and Safari's session. The first card is declined. */
function installWallets() {
  let tries = 0;
  const config = async () => ({ isEligible: true, countryCode: 'DE', allowedPaymentMethods: [] });
  async function confirmOrder({ orderId, token, paymentMethodData }) {
    if (tries++ === 0) throw new Error('Declined');
    await window.approveOrder(orderId, token ?? paymentMethodData);
    return { status: 'APPROVED' };
  }
  const validateMerchant = async ({ validationUrl }) => ({ merchantSession: validationUrl });
  window.paypal = {
    Googlepay: () => ({ config, confirmOrder }),
    Applepay: () => ({ config, confirmOrder, validateMerchant }),
  };
  const client = {
    isReadyToPay: async () => ({ result: true }),
    loadPaymentData: async ({ transactionInfo }) => ({
      paymentMethodData: transactionInfo.totalPrice,
    }),
    createButton: ({ onClick }) =>
      Object.assign(document.createElement('button'), {
        textContent: 'Google Pay',
        onclick: onClick,
      }),
  };
  window.google = {
    payments: {
      api: {
        PaymentsClient: function () {
          return client;
        },
      },
    },
  };
  window.ApplePaySession = function (_version, { total }) {
    this.begin = () => this.onvalidatemerchant({ validationURL: 'checked' });
    this.completeMerchantValidation = (session) =>
      session === 'checked' && this.onpaymentauthorized({ payment: { token: total.amount } });
    this.completePayment = () => {};
  };
  window.ApplePaySession.canMakePayments = () => true;
}

for (const [method, name] of [
  ['apple_pay', 'Apple Pay'],
  ['google_pay', 'Google Pay'],
]) {
  test(`${name} pays through PayPal's script on the wallet page`, async ({
    world,
    practice,
    owner,
    openPage,
  }) => {
    const paypal = await startPayPalMock();
    await world.sql(
      'insert into payment_accounts (practice_id, paypal) values ($1, $2::text::jsonb)',
      [practice.id, JSON.stringify(paypal.account)],
    );
    const bill = await sendBill(practice, owner);
    const page = await openPage(null, '/api/health');
    let script = '';
    await page.route(`${paypal.url}/**`, (route) =>
      route.fulfill({ contentType: 'text/javascript', body: script }),
    );
    const amountsShown = [];
    await page.exposeFunction('approveOrder', (id, amount) => {
      amountsShown.push(amount);
      paypal.approve(paypal.orders.find((order) => order.id === id));
    });

    const { url } = await owner.call(payInvoice, {
      params: bill.params,
      body: { method, returnTo: 'web' },
    });
    await page.goto(url);
    await expect(seen(page, "This way to pay isn't available here")).toBeVisible();

    script = `(${installWallets})()`;
    await page.reload();
    await button(page, name).click();
    await expect(seen(page, "The payment wasn't accepted")).toBeVisible();
    await expectAccessible(page);
    expect(await page.content()).not.toContain(paypal.account.secret);
    expect(await bill.currentState()).toBe('pending');

    await button(page, name).click();
    await expect.poll(bill.read).toMatchObject({ state: 'paid', paidWith: method });
    expect(amountsShown).toEqual(['23.80']);
    paypal.close();
  });
}
