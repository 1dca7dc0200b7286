import { rm } from 'node:fs/promises';

import { MAX_UNATTACHED_BYTES, MAX_UNATTACHED_FILES } from '@vetpractice/contract/files';
import { and, count, eq, isNull, sum } from 'drizzle-orm';

import type { CallerContext } from '../../platform/context';
import { onlyRow } from '../../platform/database/results';
import { conflict } from '../../platform/refusal';
import { storedPath } from './store';
import { files } from './tables';

/** Refuses if the caller's uploads that belong to nothing, with those `coming`, are too many. */
export async function checkAllowance(
  { db, caller }: CallerContext,
  coming = { files: 0, bytes: 0 },
): Promise<void> {
  const held = onlyRow(
    await db
      .select({ files: count(), bytes: sum(files.size) })
      .from(files)
      .where(and(eq(files.uploaderId, caller.userId), isNull(files.petId))),
  );
  if (
    held.files + coming.files > MAX_UNATTACHED_FILES ||
    Number(held.bytes) + coming.bytes > MAX_UNATTACHED_BYTES
  ) {
    throw conflict(
      'too_many_uploads',
      `An account holds at most ${MAX_UNATTACHED_FILES} unused uploads, or 1 GB. Each lapses after a day`,
    );
  }
}

/** For an upload that is stored: it may have announced no size, or run beside others. */
export async function removeIfOverAllowance(context: CallerContext, id: string): Promise<void> {
  try {
    await checkAllowance(context);
  } catch (refusal) {
    await rm(storedPath(context, id), { force: true });
    await context.db.delete(files).where(eq(files.id, id));
    throw refusal;
  }
}
