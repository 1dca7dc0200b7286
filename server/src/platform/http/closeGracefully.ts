import type { FastifyInstance } from 'fastify';

const IDLE_CHECK_MS = 100;

/**
 * Fastify alone would wait out the keep-alive of each connection that was busy, and would wait
 * for ever on a paused video or a stalled upload.
 */
export async function closeGracefully(app: FastifyInstance, graceMs: number): Promise<void> {
  const closingIdle = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS);
  const closingAll = setTimeout(() => app.server.closeAllConnections(), graceMs);
  try {
    await app.close();
  } finally {
    clearInterval(closingIdle);
    clearTimeout(closingAll);
  }
}
