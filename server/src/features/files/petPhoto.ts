import { writeFile } from 'node:fs/promises';

import { fileIdOf, fileUrlOf, PET_PHOTO_SIDE } from '@vetpractice/contract/files';

import type { CallerContext } from '../../platform/context';
import { InvalidField } from '../../platform/refusal';
import { checkAllowance } from './allowance';
import { attachFile, discardFile, ownUpload, uploadUnavailable } from './attach';
import { openImage, unreadableImage } from './inspect';
import { storedPath, storeFile } from './store';
import { files } from './tables';

const FIELD = 'photoUrl';

/** Undefined leaves the photo as it is, and null removes it. */
type PhotoUrl = string | null | undefined;

/**
 * Makes an upright, small copy of an upload, without its position or any other metadata, and
 * gives what to store as the pet's `photoUrl`. It is slow, so call it before the transaction.
 */
export async function preparePetPhoto(
  context: CallerContext,
  sent: PhotoUrl,
  current: string | null = null,
): Promise<PhotoUrl> {
  if (!sent) return sent;
  if (current && fileIdOf(sent) === fileIdOf(current)) return undefined;
  const [upload] = await context.db.select().from(files).where(ownUpload(context, sent));
  if (!upload) throw uploadUnavailable(FIELD);
  if (!upload.mime.startsWith('image/')) {
    throw new InvalidField(FIELD, 'photo_not_image', 'A photo is a JPEG or PNG image');
  }
  // A save that is refused later leaves its copy unattached.
  await checkAllowance(context);
  const image = await openImage(storedPath(context, upload.id));
  const jpeg = await image
    .autoOrient()
    .resize(PET_PHOTO_SIDE, PET_PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(() => undefined);
  if (!jpeg) throw unreadableImage();
  const photo = await storeFile(context, async (target) => {
    await writeFile(target, jpeg, { mode: 0o600 });
    return 'image/jpeg';
  });
  return fileUrlOf(photo.id);
}

/** Call it with what `preparePetPhoto` gave, in the transaction that stores that on the pet. */
export async function attachPetPhoto(
  context: CallerContext,
  petId: string,
  prepared: PhotoUrl,
  current: string | null = null,
): Promise<void> {
  if (prepared) await attachFile(context, petId, prepared, FIELD);
  if (prepared !== undefined && current) await discardFile(context, current);
}
