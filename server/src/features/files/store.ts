import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import type { FileType } from '@vetpractice/contract/files';

import type { CallerContext, Context } from '../../platform/context';
import { onlyRow } from '../../platform/database/results';
import { filesDir } from '../../platform/settings';
import { files, type FileRow } from './tables';

/** Ends the name of a file that is still being written. */
export const PARTIAL_SUFFIX = '.part';

export function storedPath({ settings }: Context, name: string): string {
  return path.join(filesDir(settings), name);
}

/** Flushes a file or folder to the disk, and gives its size. */
async function syncToDisk(target: string): Promise<number> {
  const handle = await open(target, 'r');
  try {
    await handle.sync();
    return (await handle.stat()).size;
  } finally {
    await handle.close();
  }
}

/**
 * Stores what `write` puts at the path it is given, as the caller's unattached file. It is on the
 * disk when this resolves. A crash at any step leaves only what `sweepFiles` finds.
 */
export async function storeFile(
  context: CallerContext,
  write: (target: string) => Promise<FileType>,
): Promise<FileRow> {
  const { db, clock, caller, settings } = context;
  const id = randomUUID();
  const partial = storedPath(context, id + PARTIAL_SUFFIX);
  await mkdir(filesDir(settings), { recursive: true });
  try {
    const mime = await write(partial);
    const size = await syncToDisk(partial);
    const values = { id, uploaderId: caller.userId, mime, size, createdAt: clock.now() };
    const file = onlyRow(await db.insert(files).values(values).returning());
    await rename(partial, storedPath(context, id));
    await syncToDisk(filesDir(settings));
    return file;
  } finally {
    await rm(partial, { force: true });
  }
}
