import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { HOUR_MS, wallClock } from '@vetpractice/contract/time';
import { sql } from 'drizzle-orm';

import { practices } from '../features/practice/tables';
import { PARTIAL_SUFFIX } from '../platform/disk';
import type { Job } from '../platform/outbox/jobs';
import { zoneOffsets } from '../platform/zones';
import { writeBackup } from './writeBackup';

const NIGHT_BEGINS = '02:00';
const NIGHTLY_NAME = /^nightly-\d{4}-\d\d-\d\d\.tar\.gz(\.part)?$/;

/** Oldest first. One that a crash cut short is deleted. */
async function wholeBackups(folder: string): Promise<string[]> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const whole: string[] = [];
  for (const name of (await readdir(folder)).filter((name) => NIGHTLY_NAME.test(name))) {
    if (name.endsWith(PARTIAL_SUFFIX)) await rm(path.join(folder, name));
    else whole.push(name);
  }
  return whole.sort();
}

/**
 * For the embedded database, which has no autovacuum and which no other process can back up.
 * It looks every hour, so a server that was off in the night catches up.
 */
export const nightlyUpkeep: Job = {
  kind: 'nightly_upkeep',
  everyMs: HOUR_MS,
  async run(context) {
    const { db, clock, settings } = context;
    const [first] = await db.select().from(practices).orderBy(practices.createdAt).limit(1);
    if (!first) return;
    const { date, time } = wallClock(clock.now(), zoneOffsets(first.timezone));
    const folder = path.join(settings.dataDir, 'backups');
    const kept = await wholeBackups(folder);
    const name = `nightly-${date}.tar.gz`;
    if (time < NIGHT_BEGINS || kept.includes(name)) return;

    await writeBackup(context, path.join(folder, name), () => {});
    context.log.info({ name }, 'backup written');
    for (const old of [...kept, name].slice(0, -settings.backupsKept))
      await rm(path.join(folder, old));
    await db.execute(sql`vacuum analyze`);
    await db.execute(sql`checkpoint`);
  },
};
