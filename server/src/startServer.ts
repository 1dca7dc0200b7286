import type { AddressInfo } from 'node:net';

import { FEATURES } from './features';
import { authenticate } from './features/auth/authenticate';
import type { Context } from './platform/context';
import type { Database } from './platform/database/types';
import { closeGracefully } from './platform/http/closeGracefully';
import { createHttpServer } from './platform/http/createHttpServer';
import { watchForRush } from './platform/http/watchForRush';
import { forgetLapsedCounters } from './platform/limits/rateLimit';
import { LiveHub } from './platform/live/hub';
import { LIVE_CHANNEL } from './platform/live/publish';
import { mailJob } from './platform/mail/mail';
import type { Job } from './platform/outbox/jobs';
import { startWorker, type Worker } from './platform/outbox/worker';
import { SetupError } from './platform/refusal';

const STOP_GRACE_MS = 30_000;

export interface ServerOptions {
  /** The app's web build. */
  webRoot?: string;
  /** Further jobs; one of the same kind as a built-in job replaces it. */
  jobs?: Job[];
}

export interface RunningServer {
  url: string;
  worker: Worker;
  /** Finishes the jobs under way, and gives requests `graceMs` to end. The database stays open. */
  stop(graceMs?: number): Promise<void>;
}

/** Serves a database that is already migrated. */
export async function startServer(
  context: Context,
  database: Database,
  options: ServerOptions = {},
): Promise<RunningServer> {
  const { settings } = context;
  const { host, port } = settings;
  const hub = new LiveHub(context, authenticate);
  await database.listen(LIVE_CHANNEL, hub);
  const { webRoot } = options;
  const app = await createHttpServer({ context, features: FEATURES, authenticate, hub, webRoot });
  await app.ready();
  await app.listen({ host, port }).catch(({ code }: NodeJS.ErrnoException) => {
    throw new SetupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is taken: stop what uses it, or set PORT to another.`
        : `Can't listen on ${host}:${port} (${code}): check HOST and PORT.`,
    );
  });
  const { port: boundPort } = app.server.address() as AddressInfo;
  const url = `http://${host.includes(':') ? `[${host}]` : host}:${boundPort}`;
  settings.publicUrl ||= url;

  const featureJobs = FEATURES.flatMap((feature) => feature.jobs ?? []);
  const jobs = [mailJob, forgetLapsedCounters, ...featureJobs, ...(options.jobs ?? [])];
  const worker = await startWorker(context, jobs, watchForRush(app.server));
  return {
    url,
    worker,
    async stop(graceMs = STOP_GRACE_MS) {
      await Promise.all([closeGracefully(app, graceMs), worker.stop()]);
    },
  };
}
