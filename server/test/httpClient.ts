import { request as httpRequest, type IncomingHttpHeaders } from 'node:http';

import type { Endpoint, EndpointReply, EndpointRequest } from '@vetpractice/contract/api';

export interface Answer {
  status: number;
  /** Parsed, if it is JSON. */
  body: unknown;
  headers: IncomingHttpHeaders;
  bytes: Buffer;
}

type Input = Partial<Record<'params' | 'query' | 'body', unknown>>;

/** The address of an endpoint below `/api`. */
export function pathOf(endpoint: Endpoint, { params, query }: Input = {}) {
  const given = Object.entries(query ?? {}).filter(([, value]) => value !== undefined);
  const search = given.map((pair) => pair.map(encodeURIComponent).join('=')).join('&');
  return (
    endpoint.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(Object(params)[name])) +
    (search && `?${search}`)
  );
}

/** On `node:http`, because Jest's phone presets replace `fetch`. */
export function httpClient(url: string, token?: string) {
  /** A string or Buffer is sent as it is, anything else as JSON. */
  function send(method: string, path: string, body?: unknown, headers = {}) {
    const payload = typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body);
    const allHeaders = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(payload && {
        'content-type': 'application/json',
        'content-length': Buffer.byteLength(payload),
      }),
      ...headers,
    };
    return new Promise<Answer>((resolve, reject) => {
      const options = { method, headers: allHeaders, agent: false };
      const request = httpRequest(`${url}/api${path}`, options, (response) => {
        const chunks: Buffer[] = [];
        response.on('data', (chunk) => chunks.push(chunk)).on('error', reject);
        response.on('end', () => {
          const bytes = Buffer.concat(chunks);
          const isJson = response.headers['content-type']?.includes('json');
          const body = isJson ? JSON.parse(bytes.toString()) : undefined;
          resolve({ status: response.statusCode!, body, headers: response.headers, bytes });
        });
      });
      request.on('error', reject).end(payload);
    });
  }

  /** Gives the status and body, whatever they are. */
  function attempt<E extends Endpoint>(
    endpoint: E,
    input?: EndpointRequest<E> & Input,
    headers = {},
  ) {
    return send(endpoint.method, pathOf(endpoint, input), input?.body, headers);
  }

  /** Gives the reply, and throws on a refusal. */
  async function call<E extends Endpoint>(
    endpoint: E,
    input?: EndpointRequest<E> & Input,
    headers = {},
  ): Promise<EndpointReply<E>> {
    const { status, body } = await attempt(endpoint, input, headers);
    if (status < 300) return body as EndpointReply<E>;
    throw new Error(`${endpoint.method} ${endpoint.path}: ${status} ${JSON.stringify(body)}`);
  }

  return { send, attempt, call };
}
