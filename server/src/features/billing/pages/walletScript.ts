/** Runs in the payer's browser. It is text, so that it travels inside the server's one bundle. */
export const WALLET_SCRIPT = `'use strict';
const place = document.getElementById('wallet');
const problem = document.getElementById('problem');
const { wallet, orderId, amount, currency, payee, environment, unavailable, failed } = place.dataset;

const showFailure = () => (problem.textContent = failed);
// There the server asks PayPal itself, and captures the order.
const finish = () => location.replace('return');

async function offerApplePay() {
  const applePay = paypal.Applepay();
  const config = await applePay.config();
  if (!config.isEligible || !ApplePaySession.canMakePayments()) throw new Error('Not eligible');

  const button = document.createElement('button');
  button.className = 'apple-pay';
  button.setAttribute('aria-label', 'Apple Pay');
  // Safari starts a session only straight from a tap.
  button.onclick = () => {
    const session = new ApplePaySession(4, {
      countryCode: config.countryCode,
      merchantCapabilities: config.merchantCapabilities,
      supportedNetworks: config.supportedNetworks,
      currencyCode: currency,
      requiredBillingContactFields: ['postalAddress'],
      total: { label: payee, type: 'final', amount },
    });
    session.onvalidatemerchant = async ({ validationURL }) => {
      try {
        const request = { validationUrl: validationURL, displayName: payee };
        session.completeMerchantValidation((await applePay.validateMerchant(request)).merchantSession);
      } catch {
        session.abort();
        showFailure();
      }
    };
    session.onpaymentauthorized = async ({ payment: { token, billingContact } }) => {
      try {
        await applePay.confirmOrder({ orderId, token, billingContact });
        session.completePayment({ status: ApplePaySession.STATUS_SUCCESS });
        finish();
      } catch {
        session.completePayment({ status: ApplePaySession.STATUS_FAILURE });
        showFailure();
      }
    };
    session.begin();
  };
  place.append(button);
}

async function offerGooglePay() {
  const googlePay = paypal.Googlepay();
  const config = await googlePay.config();
  const { allowedPaymentMethods, merchantInfo, countryCode } = config;
  const request = { apiVersion: 2, apiVersionMinor: 0, allowedPaymentMethods };
  const client = new google.payments.api.PaymentsClient({ environment });
  const ready = await client.isReadyToPay(request);
  if (config.isEligible === false || !ready.result) throw new Error('Not eligible');

  async function pay() {
    const { paymentMethodData } = await client.loadPaymentData({
      ...request,
      merchantInfo,
      transactionInfo: { countryCode, currencyCode: currency, totalPriceStatus: 'FINAL', totalPrice: amount },
    });
    const { status } = await googlePay.confirmOrder({ orderId, paymentMethodData });
    if (status === 'PAYER_ACTION_REQUIRED') await googlePay.initiatePayerAction({ orderId });
    else if (status !== 'APPROVED') throw new Error(status);
    finish();
  }

  const onClick = () => pay().catch((error) => error.statusCode === 'CANCELED' || showFailure());
  place.append(client.createButton({ onClick, allowedPaymentMethods, buttonType: 'pay', buttonSizeMode: 'fill' }));
}

(wallet === 'applepay' ? offerApplePay() : offerGooglePay()).catch(() => {
  problem.textContent = unavailable;
});
`;
