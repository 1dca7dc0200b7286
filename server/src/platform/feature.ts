import type { FastifyInstance } from 'fastify';

import type { Context } from './context';
import type { Route } from './http/route';
import type { Job } from './outbox/jobs';

export interface Feature {
  /** Everything under `/api`. */
  routes: Route[];
  jobs?: Job[];
  /** Pages outside `/api`. They need no token, so each carries its own secret in its address. */
  pages?: (app: FastifyInstance, context: Context) => void;
}
