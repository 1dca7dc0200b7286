import type { FastifyInstance } from 'fastify';

import type { Context } from '../../../platform/context';
import { closeAttempt, reconcile } from '../payments/reconcile';
import { PAGES_PATH } from '../payments/startPayment';
import { attemptPage, leadBack } from './attemptPage';
import { payPalWebhook } from './payPalWebhook';
import { standInPages } from './standInPages';
import { walletPages } from './walletPages';

/** Where payers' browsers and the providers reach the server. None of them is believed. */
export function paymentPages(app: FastifyInstance, context: Context): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) => done(null, body));

  app.get(
    `${PAGES_PATH}/:token/return`,
    attemptPage(context, (visit) => leadBack(context, visit, reconcile(context, visit.attempt))),
  );
  app.get(
    `${PAGES_PATH}/:token/cancel`,
    attemptPage(context, (visit) => leadBack(context, visit, closeAttempt(context, visit.attempt))),
  );
  // Klarna's status callback has no signature, so its body is never read.
  app.post(
    `${PAGES_PATH}/:token/notify`,
    attemptPage(context, async ({ attempt, reply }) => {
      await reconcile(context, attempt);
      return reply.code(204).send();
    }),
  );
  payPalWebhook(app, context);
  walletPages(app, context);
  if (context.settings.paymentStandIn) standInPages(app, context);
}
