import { mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { sql } from 'drizzle-orm';
import { simpleParser } from 'mailparser';

import { createPractice, type NewPractice } from '../src/features/practice/createPractice';
import { migrate } from '../src/platform/database/migrate';
import { openPostgres } from '../src/platform/database/postgres';
import { createLog } from '../src/platform/log';
import { storedMailFiles } from '../src/platform/mail/mail';
import { filesDir, readSettings, type Settings } from '../src/platform/settings';
import { startServer, type ServerOptions } from '../src/startServer';
import { createEmptyPostgres, inMemoryDatabase, TEST_POSTGRES } from './testDatabase';

export interface BackstageOptions extends ServerOptions {
  /** The clock stands still at this instant until it is set. */
  now?: string;
  settings?: Partial<Settings>;
}

/** A Monday, 09:00 in Berlin. */
const USUAL_NOW = '2027-01-11T08:00:00.000Z';

/** The real server on loopback, with the controls that only a test has. */
export async function startBackstage(options: BackstageOptions = {}) {
  const ownDir = mkdtempSync(path.join(tmpdir(), 'vetpractice-test-'));
  const settings: Settings = {
    ...readSettings({ PORT: '0', DATA_DIR: ownDir, LOG_LEVEL: process.env.LOG_LEVEL ?? 'error' }),
    paymentStandIn: true,
    ...options.settings,
  };
  mkdirSync(filesDir(settings), { recursive: true });
  if (TEST_POSTGRES) settings.databaseUrl ??= await createEmptyPostgres();
  const log = createLog(settings.logLevel);
  const database = settings.databaseUrl
    ? await openPostgres(settings.databaseUrl, log)
    : await inMemoryDatabase();
  await migrate(database.db);

  let time = { epochMs: Date.parse(options.now ?? USUAL_NOW), runningSince: 0 };
  const now = () =>
    new Date(time.epochMs + (time.runningSince && Date.now() - time.runningSince)).toISOString();
  const context = { db: database.db, clock: { now }, settings, log };
  let server = await startServer(context, database, options);
  settings.port = Number(new URL(server.url).port);

  const controls = {
    now: async () => now(),
    async setNow(instant: string, { running = false } = {}) {
      time = { epochMs: Date.parse(instant), runningSince: running ? Date.now() : 0 };
    },
    /** Runs every job that is due by the server's clock. */
    runJobs: () => server.worker.drain(),
    /** Oldest first, once the outbox has been sent. */
    async mails(address: string) {
      await server.worker.drain();
      const files = await storedMailFiles(settings, address);
      const mails = await Promise.all(files.map((file) => simpleParser(readFileSync(file))));
      return mails.map(({ subject = '', text = '' }) => ({ subject, text }));
    },
    createPractice: (practice: NewPractice) => createPractice(context, practice),
    /** Runs SQL with `$1`, `$2`, ... for the values. */
    async sql(text: string, values: unknown[] = []) {
      const pieces = text
        .split(/\$(\d+)/)
        .map((piece, index) => (index % 2 ? sql.param(values[Number(piece) - 1]) : sql.raw(piece)));
      return (await database.db.execute(sql.join(pieces))).rows;
    },
    stopServing: (graceMs?: number) => server.stop(graceMs),
    /** On the same port and data. */
    async serveAgain() {
      server = await startServer(context, database, options);
    },
    async close() {
      await server.stop();
      await database.close();
      rmSync(ownDir, { recursive: true, force: true });
    },
  };
  return { url: server.url, settings, context, controls };
}

export type Controls = Awaited<ReturnType<typeof startBackstage>>['controls'];
