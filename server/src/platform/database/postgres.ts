import { setTimeout as sleep } from 'node:timers/promises';

import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

import { SetupError } from '../refusal';
import type { Database, Db, Listener } from './types';

const RETRY_MS = 500;
const ignore = (): void => {};

export async function openPostgres(connectionString: string, log: Logger): Promise<Database> {
  const config = { connectionString, connectionTimeoutMillis: 10_000, keepAlive: true };
  const pool = new pg.Pool({ ...config, max: 10, idleTimeoutMillis: 60_000 });
  pool.on('error', (err) => log.warn({ err }, 'database connection lost'));
  // A connection that breaks while it is lent out fails its query; unheard, it would end the process.
  pool.on('connect', (client) => client.on('error', ignore));
  await pool.query('select 1').catch((error: Error & { code?: string }) => {
    throw new SetupError(`DATABASE_URL can't be opened: ${error.message || error.code}.`);
  });

  const db = drizzle({ client: pool, casing: 'snake_case' });
  // Drizzle's pooled transaction never returns a connection whose BEGIN fails.
  db.transaction = async (work, options) => {
    const client = await pool.connect();
    try {
      return await drizzle({ client, casing: 'snake_case' }).transaction(work, options);
    } finally {
      client.release();
    }
  };

  const listening = new Set<pg.Client>();
  let closed = false;

  async function listen(channel: string, listener: Listener): Promise<void> {
    const client = new pg.Client(config);
    client.on('error', ignore);
    client.on('notification', ({ payload }) => listener.onMessage(payload ?? ''));
    await client.connect();
    await client.query(`listen ${client.escapeIdentifier(channel)}`);
    if (closed) return client.end();
    listening.add(client);
    client.once('end', () => {
      listening.delete(client);
      void listenAgain(channel, listener);
    });
  }

  async function listenAgain(channel: string, listener: Listener): Promise<void> {
    while (!closed) {
      try {
        await listen(channel, listener);
        return listener.onGap();
      } catch {
        await sleep(RETRY_MS);
      }
    }
  }

  return {
    db: db as unknown as Db,
    listen,
    async close() {
      closed = true;
      await Promise.all([pool.end(), ...[...listening].map((client) => client.end())]);
    },
  };
}
