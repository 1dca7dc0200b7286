import { mkdir, readdir, rm, stat } from 'node:fs/promises';

import { addMs, DAY_MS, MINUTE_MS } from '@vetpractice/contract/time';
import { and, isNull, lte } from 'drizzle-orm';

import { transact, type Context } from '../../platform/context';
import { PARTIAL_SUFFIX } from '../../platform/disk';
import type { Job } from '../../platform/outbox/jobs';
import { betweenBackups } from '../../platform/scratch';
import { filesDir } from '../../platform/settings';
import { UPLOAD_IDLE_MS } from './receiveUpload';
import { storedPath } from './store';
import { files } from './tables';

/** The rows go only once their files have, so a crash in between is made up for by the next run. */
function removeUnattached(outer: Context): Promise<void> {
  return transact(outer, async (context) => {
    const dayAgo = addMs(context.clock.now(), -DAY_MS);
    const removed = await context.db
      .delete(files)
      .where(and(isNull(files.petId), lte(files.createdAt, dayAgo)))
      .returning({ id: files.id });
    for (const { id } of removed) await rm(storedPath(context, id), { force: true });
  });
}

/** What a killed process was writing. Another process's upload is told from it by still growing. */
async function removeAbandoned(context: Context): Promise<void> {
  const folder = filesDir(context.settings);
  await mkdir(folder, { recursive: true });
  for (const name of await readdir(folder)) {
    if (!name.endsWith(PARTIAL_SUFFIX)) continue;
    const partial = storedPath(context, name);
    const stats = await stat(partial).catch(() => undefined);
    // The file system stamps with the machine's clock, so that is the one to compare with.
    if (stats && Date.now() - stats.mtimeMs > 2 * UPLOAD_IDLE_MS)
      await rm(partial, { force: true });
  }
}

export const sweepFiles: Job = {
  kind: 'sweep_files',
  everyMs: 5 * MINUTE_MS,
  async run(context) {
    // A backup under way may hold rows that still name these files.
    await betweenBackups(context.settings.dataDir, () => removeUnattached(context));
    await removeAbandoned(context);
  },
};
