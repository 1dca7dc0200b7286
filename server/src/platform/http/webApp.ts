import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { notFound } from '../refusal';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Serves the app's web build, and its page for every address that the app routes itself. */
export async function serveWebApp(app: FastifyInstance, root: string | undefined): Promise<void> {
  if (root) {
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, file) {
        const lifetime = HASHED_NAME.test(file) ? 'max-age=31536000, immutable' : 'no-cache';
        reply.header('cache-control', lifetime);
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const isAppAddress = !/^\/(api|_expo|assets)\b/.test(request.url);
    if (root && isAppAddress && ['GET', 'HEAD'].includes(request.method)) {
      return reply.sendFile('index.html');
    }
    throw notFound('Route');
  });
}
