import { setTimeout as sleep } from 'node:timers/promises';

import { callIn } from '@vetpractice/contract/checkin';
import { addMs, MINUTE_MS } from '@vetpractice/contract/time';
import { expect, onTestFinished, test } from 'vitest';

import { startPostgres } from '../../../scripts/postgres';
import { initPractice, scratchFolder, serveCli } from '../../test/cliProcess';
import { waitingVisit } from '../../test/fixtures/checkin';
import { openLive } from '../../test/liveClient';
import { steadyWrites } from '../../test/steadyWrites';
import { TEST_POSTGRES } from '../../test/testDatabase';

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
      await postgres.halt(mode);
      expect(await health()).toBe(503);
      await postgres.startAgain();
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
