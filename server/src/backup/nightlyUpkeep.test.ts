import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { fileIdOf } from '@vetpractice/contract/files';
import { expect, test } from 'vitest';

import { pdfSaying, upload } from '../../test/fixtures/files';
import { openWorld } from '../../test/localWorld';
import { TEST_POSTGRES } from '../../test/testDatabase';
import { storedPath } from '../features/files/store';
import { sweepFiles } from '../features/files/sweepFiles';
import { withScratch } from '../platform/scratch';
import { nightlyUpkeep } from './nightlyUpkeep';
import { withUnpacked } from './unpack';

const world = await openWorld({ jobs: [nightlyUpkeep], settings: { backupsKept: 2 } });
const { dataDir } = world.settings;
const folder = path.join(dataDir, 'backups');

async function backupsAt(instant: string) {
  await world.setNow(instant);
  await world.runJobs();
  return readdirSync(folder).sort();
}

test.skipIf(TEST_POSTGRES)(
  'one backup is written after 02:00 at the practice, the last few are kept, and it vacuums',
  async () => {
    await world.runJobs();
    expect(existsSync(folder)).toBe(false);
    const practice = await world.practice();
    await upload(practice.manager, pdfSaying('Blood count'));
    expect(await backupsAt('2027-01-12T00:00:00.000Z')).toEqual([]);

    const vacuumed = `select relallvisible > 0 as done from pg_class where relname = 'practices'`;
    const checkpoint = 'select checkpoint_lsn::text from pg_control_checkpoint()';
    expect(await world.sql(vacuumed)).toEqual([{ done: false }]);
    const before = await world.sql(checkpoint);
    const first = 'nightly-2027-01-12.tar.gz';
    expect(await backupsAt('2027-01-12T01:00:00.000Z')).toEqual([first]);
    expect(await world.sql(vacuumed)).toEqual([{ done: true }]);
    expect(await world.sql(checkpoint)).not.toEqual(before);

    await backupsAt('2027-01-12T12:00:00.000Z');
    await withUnpacked(path.join(folder, first), dataDir, async ({ manifest }) => {
      expect(manifest).toMatchObject({
        createdAt: '2027-01-12T01:00:00.000Z',
        rowCounts: { practices: 1, files: 1 },
        fileCount: 1,
      });
    });

    writeFileSync(path.join(folder, 'before-upgrade.tar.gz'), "the operator's own");
    writeFileSync(path.join(folder, 'nightly-2027-01-13.tar.gz.part'), 'cut short by a crash');
    // A server that was off in the night catches up.
    expect(await backupsAt('2027-01-14T15:00:00.000Z')).toContain(first);
    expect(await backupsAt('2027-01-15T01:00:00.000Z')).toEqual([
      'before-upgrade.tar.gz',
      'nightly-2027-01-14.tar.gz',
      'nightly-2027-01-15.tar.gz',
    ]);
  },
);

test("the sweep spares a backup that is under way, and clears a crashed one's scratch files", async () => {
  const { manager } = await world.practice();
  const { body } = await upload(manager, pdfSaying('Never attached'));
  const unattached = storedPath(world.context, fileIdOf(body.url));
  await world.stopServing();
  await world.setNow('2027-02-01T00:00:00.000Z');

  const scratch = await withScratch(dataDir, async (inUse) => {
    await sweepFiles.run(world.context, {});
    expect([inUse, unattached].map(existsSync)).toEqual([true, true]);
    return inUse;
  });
  mkdirSync(scratch);
  await sweepFiles.run(world.context, {});
  expect([scratch, unattached].map(existsSync)).toEqual([false, false]);
  await world.serveAgain();
});
