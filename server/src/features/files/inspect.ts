import { fileTypeSchema, MAX_IMAGE_PIXELS, type FileType } from '@vetpractice/contract/files';
import { fileTypeFromFile } from 'file-type';
import type { Sharp } from 'sharp';

import { Refusal } from '../../platform/refusal';

export function unreadableImage(): Refusal {
  return new Refusal(415, 'image_unreadable', 'The image is damaged');
}

/** Loaded on first use: the library is slow to start, and most runs never need it. */
export async function openImage(file: string): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  // Its cache would hold deleted files open.
  sharp.cache(false);
  // `inspectFile` applies the pixel limit itself, so as to name it.
  return sharp(file, { limitInputPixels: false, failOn: 'error' });
}

/** The type by the file's bytes. Refuses what the app could not show. */
export async function inspectFile(file: string): Promise<FileType> {
  const found = (await fileTypeFromFile(file).catch(() => undefined))?.mime;
  const { data: type } = fileTypeSchema.safeParse(found);
  if (!type) {
    throw new Refusal(415, 'file_type_unsupported', 'Send JPEG (also for DICOM), PNG, PDF or MP4');
  }
  if (type.startsWith('image/')) {
    const header = await (await openImage(file)).metadata().catch(() => undefined);
    if (!header) throw unreadableImage();
    if (header.width * header.height > MAX_IMAGE_PIXELS) {
      throw new Refusal(413, 'image_too_large', 'An image has at most 100 megapixels');
    }
  }
  return type;
}
