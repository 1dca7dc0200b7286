import { fileIdOf } from '@vetpractice/contract/files';
import { and, eq, isNull, type SQL } from 'drizzle-orm';

import type { CallerContext, Context } from '../../platform/context';
import { InvalidField } from '../../platform/refusal';
import { files } from './tables';

/** The caller's upload at `url`, while it belongs to nothing. */
export function ownUpload({ caller }: CallerContext, url: string): SQL | undefined {
  return and(eq(files.id, fileIdOf(url)), eq(files.uploaderId, caller.userId), isNull(files.petId));
}

export function uploadUnavailable(field: string): Error {
  return new InvalidField(
    field,
    'file_unavailable',
    'The upload is gone or in use: upload it again',
  );
}

/** From now on the file is read by whoever may see the pet. Gives its id. */
export async function attachFile(
  context: CallerContext,
  petId: string,
  url: string,
  field: string,
): Promise<string> {
  const [file] = await context.db
    .update(files)
    .set({ petId })
    .where(ownUpload(context, url))
    .returning({ id: files.id });
  if (!file) throw uploadUnavailable(field);
  return file.id;
}

/** Nobody can read it any more, and the sweep deletes it. */
export async function discardFile({ db }: Context, url: string): Promise<void> {
  await db
    .update(files)
    .set({ petId: null, uploaderId: null })
    .where(eq(files.id, fileIdOf(url)));
}

export async function hideFileFromOwner({ db }: Context, id: string): Promise<void> {
  await db.update(files).set({ staffOnly: true }).where(eq(files.id, id));
}
