import type { onRequestHookHandler } from 'fastify';
import helmet from 'helmet';

const OWN_AND_LOCAL = ["'self'", 'blob:', 'data:'];
const CONTENT_POLICY = {
  imgSrc: OWN_AND_LOCAL,
  mediaSrc: OWN_AND_LOCAL,
  connectSrc: OWN_AND_LOCAL,
  fontSrc: OWN_AND_LOCAL,
  workerSrc: ["'self'", 'blob:'],
  frameSrc: ["'self'", 'blob:'],
  // React Native for Web writes its styles into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
  upgradeInsecureRequests: null,
};

// Made once: @fastify/helmet parses the policy again for every request.
const setHeaders = helmet({ contentSecurityPolicy: { directives: CONTENT_POLICY } });

export const setSecurityHeaders: onRequestHookHandler = (request, reply, done) =>
  setHeaders(request.raw, reply.raw, () => done());
