import { setTimeout as sleep } from 'node:timers/promises';

import { callIn } from '@vetpractice/contract/checkin';
import { addMs, MINUTE_MS } from '@vetpractice/contract/time';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';

import { startPostgres } from '../../../scripts/postgres';
import { initPractice, PATIENTLY, runCli, scratchFolder, serveCli } from '../../test/cliProcess';
import { waitingVisit } from '../../test/fixtures/checkin';
import { openLive } from '../../test/liveClient';
import { steadyWrites } from '../../test/steadyWrites';
import { createEmptyPostgres, TEST_POSTGRES } from '../../test/testDatabase';
import { knownMigrations } from '../platform/database/migrate';

const KILLS = 20;

test.skipIf(TEST_POSTGRES)(
  'kill -9 during bookings and uploads loses nothing acknowledged, and leaves nothing half done',
  { timeout: 600_000 },
  async () => {
    const settings = { DATA_DIR: scratchFolder() };
    await initPractice(settings);
    let server = await serveCli(settings);
    const { practice, owner } = await server.practiceAndOwner();
    const writes = await steadyWrites(practice, owner);

    for (let round = 0; round < KILLS; round += 1) {
      if (round > 0) server = await serveCli(settings);
      const stopWriting = writes.start(server.url);
      await writes.progress();
      // So that each round's kill finds the server at another step.
      await sleep(round * 3);
      await server.stop('SIGKILL');
      await stopWriting();
    }
    expect(writes.failures).toEqual([]);
    await writes.expectWhole(settings);
  },
);

test.runIf(TEST_POSTGRES)(
  'after PostgreSQL restarts or crashes under load, the server writes and calls again',
  { timeout: 300_000 },
  async () => {
    const postgres = await startPostgres();
    onTestFinished(postgres.stop);
    const settings = { DATA_DIR: scratchFolder(), DATABASE_URL: postgres.url };
    await initPractice(settings);
    const server = await serveCli(settings);
    const { practice, owner } = await server.practiceAndOwner();
    const writes = await steadyWrites(practice, owner);
    const start = addMs(new Date().toISOString(), 30 * MINUTE_MS);
    const { id } = await waitingVisit(practice, owner, { start });
    const health = async () => (await owner.send('GET', '/health')).status;
    const stopWriting = writes.start(server.url);
    let live = await openLive(server.url, owner.token);

    for (const mode of ['fast', 'immediate'] as const) {
      await writes.progress();
      postgres.halt(mode);
      expect(await health()).toBeGreaterThanOrEqual(500);
      postgres.startAgain();
      await writes.progress();
      expect(await health()).toBe(200);

      // A socket that may have missed an event is closed, so that the app refetches.
      expect(await live.closed).toBe(1013);
      live = await openLive(server.url, owner.token);
      await practice.manager.call(callIn, { params: { id }, body: { room: mode } });
      await live.waitFor({ type: 'called', appointmentId: id, room: mode });
    }
    await stopWriting();
    expect(writes.failures.filter((status) => status < 500)).toEqual([]);
    await server.signIn(owner.user.email);
    expect((await server.stop()).code).toBe(0);
    await writes.expectWhole(settings);
  },
);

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

test.runIf(TEST_POSTGRES)('a database that may not be migrated is one sentence', async () => {
  const DATABASE_URL = `${await createEmptyPostgres()}?options=-c default_transaction_read_only=on`;
  const { code, stderr } = await runCli(['serve'], { DATA_DIR: scratchFolder(), DATABASE_URL });
  expect([code, stderr]).toEqual([
    1,
    expect.stringMatching(/^The database failed: .*read-only.*\n$/),
  ]);
});
