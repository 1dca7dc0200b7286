import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { LIVE_PATH } from '@vetpractice/contract/live';
import { sql } from 'drizzle-orm';
import fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { z } from 'zod';

import type { Context } from '../context';
import type { Feature } from '../feature';
import type { LiveHub } from '../live/hub';
import { Refusal } from '../refusal';
import { MAX_JSON_BYTES, replyWithError } from './errorReplies';
import { registerRoute } from './registerRoute';
import type { Authenticate } from './route';
import { setSecurityHeaders } from './securityHeaders';
import { serveWebApp } from './webApp';

export interface HttpParts {
  context: Context;
  features: Feature[];
  authenticate: Authenticate;
  hub: LiveHub;
  webRoot?: string;
}

async function registerApi(api: FastifyInstance, parts: HttpParts): Promise<void> {
  const { context, features, authenticate, hub } = parts;
  await api.register(compress, {
    threshold: 4096,
    globalDecompression: false,
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
  });
  // Many clients call every request JSON, also one without a body.
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => parseJson(request, body || '{}', done),
  );
  api.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    // The app sets its clock by this.
    reply.header('date', new Date(context.clock.now()).toUTCString());
    done();
  });
  api.get('/health', { schema: { summary: 'Answers 200 when ready' } }, async () => {
    await context.db.execute(sql`select 1`).catch(() => {
      throw new Refusal(503, 'not_ready', 'The database does not answer');
    });
    return { status: 'ready' };
  });
  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());
  api.get(LIVE_PATH, { websocket: true, schema: { hide: true } }, (socket) => hub.accept(socket));
  for (const route of features.flatMap((feature) => feature.routes)) {
    if (route.enabled?.(context) ?? true) registerRoute(api, context, authenticate, route);
  }
}

export async function createHttpServer(parts: HttpParts): Promise<FastifyInstance> {
  const { context, features } = parts;
  const app = fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    trustProxy: context.settings.trustedProxies,
    frameworkErrors: replyWithError,
  });
  app.decorateRequest('principal', null);
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const { data, error } = schema.safeParse(input);
    return error ? { error } : { value: data };
  });
  // Parsing drops whatever the contract does not name, so a column can't leak by accident.
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (reply) =>
        JSON.stringify(schema.parse(reply)),
  );
  app.setErrorHandler(replyWithError);
  app.addHook('onResponse', (request, reply, done) => {
    // The route's pattern, since an address can hold a code or a search.
    const { method, routeOptions } = request;
    const ms = Math.round(reply.elapsedTime);
    request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
    done();
  });
  app.addHook('onRequest', setSecurityHeaders);
  await app.register(websocket, {
    options: { maxPayload: 1024 },
    // A broken frame is the sender's fault, and no reason to fill the log.
    errorHandler: (_error, socket) => socket.terminate(),
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Veterinary Practice API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  await app.register(multipart);
  await app.register((api) => registerApi(api, parts), { prefix: '/api' });
  for (const { pages } of features) {
    if (pages) await app.register(async (scope) => pages(scope, context));
  }
  await serveWebApp(app, parts.webRoot);
  return app;
}
