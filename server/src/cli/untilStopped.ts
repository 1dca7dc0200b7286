import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import type { Context } from '../platform/context';
import type { Database } from '../platform/database/types';
import type { Job } from '../platform/outbox/jobs';
import { packageRoot } from '../platform/packageRoot';
import { startServer } from '../startServer';

/** Serves the API and the web app until the process is asked to stop. */
export async function serveUntilStopped(
  context: Context,
  database: Database,
  jobs: Job[],
  onReady: (url: string) => void | Promise<void>,
): Promise<void> {
  const webRoot = fileURLToPath(new URL('dist/web', packageRoot));
  const server = await startServer(context, database, { webRoot, jobs });
  const askedToStop = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  // Ctrl-C under npm arrives twice, and the second must not cut the stop short.
  process.on('SIGINT', () => {});
  try {
    await onReady(server.url);
    await askedToStop;
    context.log.info('stopping');
  } finally {
    await server.stop();
  }
}
