import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';

import { PATIENTLY, runCli, scratchFolder, serveCli } from '../../../test/cliProcess';
import { createEmptyPostgres, TEST_POSTGRES } from '../../../test/testDatabase';
import { knownMigrations } from './migrate';

test.runIf(TEST_POSTGRES)('two processes migrate an empty database together', async () => {
  const settings = { DATA_DIR: scratchFolder(), DATABASE_URL: await createEmptyPostgres() };
  const pool = new pg.Pool({ connectionString: settings.DATABASE_URL });
  onTestFinished(() => pool.end());

  // An open transaction holds both up at the first table, and then lets them go at once.
  const gate = await pool.connect();
  await gate.query('begin; create table schema_migrations ()');
  const starting = Promise.all([serveCli(settings), serveCli(settings)]);
  const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await vi
    .waitUntil(async () => (await pool.query(waiting)).rowCount === 2, PATIENTLY)
    .finally(() => gate.release(true));

  const servers = await starting;
  for (const { url } of servers) expect((await fetch(`${url}/api/health`)).status).toBe(200);
  const applied = await pool.query('select from schema_migrations');
  expect(applied.rowCount).toBe(knownMigrations().length);
});

test.runIf(TEST_POSTGRES).each([
  ['encoding UTF8', '?options=-c default_transaction_read_only=on', /read-only/],
  ['encoding SQL_ASCII', '', /the encoding UTF8/],
])('a database that is unfit is one sentence: %s %s', async (made, query, words) => {
  const DATABASE_URL = (await createEmptyPostgres(`template template0 ${made}`)) + query;
  const { code, stderr } = await runCli(['serve'], { DATA_DIR: scratchFolder(), DATABASE_URL });
  expect([code, stderr.trim().split('\n')]).toEqual([1, [expect.stringMatching(words)]]);
});
