import { errorSchema, type Access } from '@vetpractice/contract/api';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { refuseLacking, type Principal } from '../caller';
import type { Context } from '../context';
import { forbidden, Refusal, unauthorized } from '../refusal';
import type { Authenticate, Route } from './route';

declare module 'fastify' {
  interface FastifyRequest {
    principal: Principal | null;
  }
}

function checkAccess(principal: Principal | null, access: Access): void {
  if (!principal) throw unauthorized();
  if (principal.kind === 'display') {
    if (access !== 'display') throw forbidden('A display may only show the check-in code');
  } else if (access === 'manager') {
    if (!principal.links.some((link) => link.manager)) throw refuseLacking('manager');
  } else if (access !== 'user' && principal.staffPracticeIds.length === 0) {
    throw refuseLacking('staff');
  }
}

function bearerToken(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export function registerRoute(
  api: FastifyInstance,
  context: Context,
  authenticate: Authenticate,
  { endpoint, handle }: Route,
): void {
  const { access, params, query, body, response } = endpoint;
  const status = response ? (endpoint.creates ? 201 : 200) : 204;
  // Before the body is read, so that a stranger can't make the server take an upload.
  const guard = async (request: FastifyRequest): Promise<void> => {
    request.principal = await authenticate(context, bearerToken(request));
    checkAccess(request.principal, access);
  };
  api.route({
    method: endpoint.method,
    url: endpoint.path,
    schema: {
      summary: endpoint.summary,
      description: `Access: ${access}`,
      security: access === 'public' ? [] : [{ bearer: [] }],
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      response: { ...(response && { '2xx': response }), '4xx': errorSchema },
    },
    onRequest: access === 'public' ? [] : [guard],
    preValidation: (request, _reply, done) => {
      request.body ??= {};
      // Such a body is left unread, and would pass for an empty one.
      done(
        body && request.isMultipart() ? new Refusal(415, 'bad_request', 'Send JSON') : undefined,
      );
    },
    async handler(request, reply) {
      const { principal } = request;
      const withCaller = { ...context, principal, caller: principal };
      const input = { params: request.params, query: request.query, body: request.body };
      const result = await handle(withCaller, input, { request, reply });
      // A handler that sent its own reply, or chose a status, is left alone.
      if (reply.sent) return reply;
      if (reply.statusCode === 200) reply.code(status);
      return result ?? reply.send();
    },
  });
}
