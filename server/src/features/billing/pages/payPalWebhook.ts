import { idSchema } from '@vetpractice/contract/api';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import type { Context } from '../../../platform/context';
import { Refusal } from '../../../platform/refusal';
import { readAttempt } from '../payments/attempts';
import { reconcile } from '../payments/reconcile';
import { PAGES_PATH } from '../payments/startPayment';
import { readAccounts } from '../providers/accounts';
import { isFromPayPal } from '../providers/paypalApi';

export const PAYPAL_WEBHOOK_PATH = `${PAGES_PATH}/paypal/webhook`;

const tagged = z.object({ custom_id: idSchema }).transform((resource) => resource.custom_id);
const order = z.object({ purchase_units: z.tuple([tagged]) });
/** A capture carries the attempt's id itself; an order, in its purchase unit. */
const eventSchema = z.object({
  resource: tagged.or(order.transform((resource) => resource.purchase_units[0])),
});

function attemptIdIn(event: string): string | undefined {
  try {
    return eventSchema.safeParse(JSON.parse(event)).data?.resource;
  } catch {
    throw new Refusal(400, 'bad_request', 'The body is not JSON');
  }
}

export function payPalWebhook(app: FastifyInstance, context: Context): void {
  app.post<{ Body: string }>(PAYPAL_WEBHOOK_PATH, async ({ body, headers }, reply) => {
    const id = attemptIdIn(body);
    const attempt = id ? await readAttempt(context, id) : undefined;
    // The same PayPal account may serve a shop too; an error would only be sent again for days.
    if (attempt?.provider !== 'paypal') return reply.code(204).send();
    const { paypal } = await readAccounts(context, attempt.practiceId);
    if (!paypal || !(await isFromPayPal(paypal, headers, body))) {
      throw new Refusal(400, 'invalid_signature', 'PayPal does not confirm this event');
    }
    await reconcile(context, attempt);
    return reply.code(204).send();
  });
}
