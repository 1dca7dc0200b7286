import {
  cancelInvoice,
  createInvoice,
  deleteInvoice,
  getInvoice,
  listInvoices,
  markInvoiceReviewed,
  payInvoice,
  recordDeskPayment,
  sendInvoice,
  updateInvoice,
} from '@vetpractice/contract/billing';

import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { cancelBill } from './cancelBill';
import { createDraft, discardDraft, rewriteDraft } from './drafts';
import { pageOfInvoices } from './listInvoices';
import { paymentPages } from './pages/paymentPages';
import { closeReview, takeDeskPayment } from './payments/atTheDesk';
import { checkAttemptJob } from './payments/reconcile';
import { startPayment } from './payments/startPayment';
import { readInvoice } from './readInvoice';
import { sendDraft } from './sendDraft';

export const billingFeature: Feature = {
  routes: [
    route(listInvoices, (context, { query }) => pageOfInvoices(context, query)),
    route(getInvoice, (context, { params }) => readInvoice(context, params.id)),
    route(createInvoice, async (context, { body }) =>
      readInvoice(context, await createDraft(context, body)),
    ),
    route(updateInvoice, async (context, { params, body }) => {
      await rewriteDraft(context, params.id, body);
      return readInvoice(context, params.id);
    }),
    route(deleteInvoice, (context, { params }) => discardDraft(context, params.id)),
    route(sendInvoice, async (context, { params }) => {
      await sendDraft(context, params.id);
      return readInvoice(context, params.id);
    }),
    route(cancelInvoice, async (context, { params }) => {
      await cancelBill(context, params.id);
      return readInvoice(context, params.id);
    }),
    route(recordDeskPayment, async (context, input) => {
      await takeDeskPayment(context, input);
      return readInvoice(context, input.params.id);
    }),
    route(markInvoiceReviewed, async (context, { params }) => {
      await closeReview(context, params.id);
      return readInvoice(context, params.id);
    }),
    route(payInvoice, startPayment),
  ],
  jobs: [checkAttemptJob],
  pages: paymentPages,
};
