import type { IncomingHttpHeaders } from 'node:http';

import { z } from 'zod';

import { askProvider, basicAuthorization, successBody, type Answer } from './http';
import type { PayPalAccount } from './provider';

export type PayPalCall = (
  path: string,
  post?: { json: string; requestId?: string },
) => Promise<Answer>;

async function accessToken({ apiUrl, clientId, secret }: PayPalAccount): Promise<string> {
  const answer = await askProvider(`${apiUrl}/v1/oauth2/token`, {
    method: 'POST',
    headers: { authorization: basicAuthorization(clientId, secret) },
    body: new URLSearchParams({ grant_type: 'client_credentials' }),
  });
  return successBody(answer, z.object({ access_token: z.string() }), 'PayPal sign-in').access_token;
}

/** For one operation, whose calls share a token. */
export function payPalApi(account: PayPalAccount): PayPalCall {
  let token: string | undefined;
  return async (path, post) => {
    token ??= await accessToken(account);
    return askProvider(account.apiUrl + path, {
      method: post ? 'POST' : 'GET',
      body: post?.json,
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        prefer: 'return=representation',
        ...(post?.requestId && { 'paypal-request-id': post.requestId }),
      },
    });
  };
}

/** `event` is the webhook's JSON as it arrived: the signature covers its very bytes. */
export async function isFromPayPal(
  account: PayPalAccount,
  headers: IncomingHttpHeaders,
  event: string,
): Promise<boolean> {
  const proof = {
    auth_algo: headers['paypal-auth-algo'],
    cert_url: headers['paypal-cert-url'],
    transmission_id: headers['paypal-transmission-id'],
    transmission_sig: headers['paypal-transmission-sig'],
    transmission_time: headers['paypal-transmission-time'],
    webhook_id: account.webhookId,
  };
  if (!Object.values(proof).every(Boolean)) return false;
  const json = `${JSON.stringify(proof).slice(0, -1)},"webhook_event":${event}}`;
  const answer = await payPalApi(account)('/v1/notifications/verify-webhook-signature', { json });
  if (answer.status === 400) return false;
  const verdict = z.object({ verification_status: z.string() });
  return successBody(answer, verdict, 'PayPal verification').verification_status === 'SUCCESS';
}
