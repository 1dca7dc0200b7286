import { onlineManager } from '@tanstack/react-query';
import { errorSchema } from '@vetpractice/contract/api';
import type { Endpoint, EndpointReply, EndpointRequest } from '@vetpractice/contract/api';
import { create, isCancel } from 'axios';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';

import { followServerClock } from '@/utils/clock';

import { endSession, useSession } from '../session';
import { RequestFailure, offlineError } from './RequestFailure';
import { serverOrigin } from './origin';

const TIMEOUT_MS = 20_000;
/** What a proxy answers for a server that is down. */
const GATEWAY_STATUSES = [502, 503, 504];

const http = create({
  timeout: TIMEOUT_MS,
  validateStatus: null,
  // No cookies are used, and looking for one would hold each request back in a browser.
  withXSRFToken: false,
  paramsSerializer: { indexes: null },
});

export interface CallOptions extends Pick<
  AxiosRequestConfig,
  'signal' | 'timeout' | 'onUploadProgress' | 'responseType'
> {
  /** In place of the signed-in user's, such as a reception display's. */
  token?: string;
}

/** The request may be left out where the endpoint takes nothing. */
export type RequestArguments<E extends Endpoint, Options> =
  Record<never, never> extends EndpointRequest<E>
    ? [request?: EndpointRequest<E>, options?: Options]
    : [request: EndpointRequest<E>, options?: Options];

export interface RequestParts {
  params?: Record<string, unknown>;
  query?: unknown;
  body?: unknown;
}

/** Sends one request to our server. Fails with a `RequestFailure`; a 401 also ends the session. */
export async function sendRequest({
  token = useSession.getState().token ?? undefined,
  ...config
}: AxiosRequestConfig & CallOptions): Promise<AxiosResponse<unknown>> {
  const response = await http
    .request<unknown>({
      ...config,
      baseURL: serverOrigin(),
      headers: { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) },
    })
    .catch((error: unknown) => {
      if (isCancel(error)) throw error;
      return null;
    });
  return requireSuccess(response, token);
}

/** `response` is null where the server was not reached. Throws as `sendRequest` does. */
export async function requireSuccess<Reply extends { status: number; data: unknown }>(
  response: Reply | null,
  token: string | null | undefined,
): Promise<Reply> {
  const refusal =
    response && response.status >= 400 ? errorSchema.safeParse(response.data).data : undefined;
  const reached = response !== null && !(GATEWAY_STATUSES.includes(response.status) && !refusal);
  onlineManager.setOnline(reached);
  if (!reached) throw offlineError();
  if (response.status < 400) return response;

  if (response.status === 401 && token === useSession.getState().token) await endSession();
  throw new RequestFailure(
    response.status,
    refusal ?? { code: 'refused', message: 'Request refused' },
  );
}

/** As `callApi`, for the shared hooks that pass on a request whose type is already checked. */
export async function callEndpoint<E extends Endpoint>(
  endpoint: E,
  request: unknown,
  options?: CallOptions,
): Promise<EndpointReply<E>> {
  const { params = {}, query, body } = (request ?? {}) as RequestParts;
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const sentAt = Date.now();
  const { data, headers } = await sendRequest({
    ...options,
    method: endpoint.method,
    url: `/api${path}`,
    params: query,
    data: body ?? (endpoint.method === 'GET' ? undefined : {}),
  });
  followServerClock(headers.date, sentAt);

  const reply = endpoint.response?.safeParse(data);
  if (reply?.error) {
    throw new RequestFailure(0, {
      code: 'unreadable_reply',
      message: `Bad reply to ${endpoint.path}`,
    });
  }
  return reply?.data as EndpointReply<E>;
}

/** Calls one of the contract's endpoints and validates the reply. */
export function callApi<E extends Endpoint>(
  endpoint: E,
  ...[request, options]: RequestArguments<E, CallOptions>
): Promise<EndpointReply<E>> {
  return callEndpoint(endpoint, request, options);
}
