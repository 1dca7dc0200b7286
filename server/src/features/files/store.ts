import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import type { FileType } from '@vetpractice/contract/files';

import type { CallerContext, Context } from '../../platform/context';
import { onlyRow } from '../../platform/database/results';
import { PARTIAL_SUFFIX, syncToDisk } from '../../platform/disk';
import { filesDir } from '../../platform/settings';
import { files, type FileRow } from './tables';

export function storedPath({ settings }: Context, name: string): string {
  return path.join(filesDir(settings), name);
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
    await syncToDisk(partial);
    const { size } = await stat(partial);
    const values = { id, uploaderId: caller.userId, mime, size, createdAt: clock.now() };
    const file = onlyRow(await db.insert(files).values(values).returning());
    await rename(partial, storedPath(context, id));
    await syncToDisk(filesDir(settings));
    return file;
  } finally {
    await rm(partial, { force: true });
  }
}
