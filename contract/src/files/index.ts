import { z } from 'zod';

import { because, emptyBody, endpoint, idParams, idSchema } from '../api';

export const MAX_UPLOAD_BYTES = 200 * 1024 * 1024;
/** What one account may hold in uploads that no record or pet has taken. */
export const MAX_UNATTACHED_FILES = 200;
export const MAX_UNATTACHED_BYTES = 1024 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 100_000_000;
/** The longest side of a pet's photo, in pixels. */
export const PET_PHOTO_SIDE = 640;

export const fileTypeSchema = z.enum(['image/jpeg', 'image/png', 'application/pdf', 'video/mp4']);
export type FileType = z.infer<typeof fileTypeSchema>;

export function fileUrlOf(id: string): string {
  return `/api/files/${id}`;
}

/** The id in what `fileUrlOf` gave, with or without the server's address before it. */
export function fileIdOf(url: string): string {
  return url.slice(url.lastIndexOf('/') + 1);
}

export const fileUrlSchema = z
  .string()
  .max(300)
  .refine(
    (url) => idSchema.safeParse(fileIdOf(url)).success && url.endsWith(fileUrlOf(fileIdOf(url))),
    because('file_unavailable', 'Give the address that the upload returned'),
  );

export const uploadedFileSchema = z.object({
  url: z.string(),
  mime: fileTypeSchema,
  size: z.number(),
});
export type UploadedFile = z.infer<typeof uploadedFileSchema>;

export const uploadFile = endpoint({
  method: 'POST',
  path: '/files',
  summary: 'Upload a JPEG, PNG, PDF or MP4 of up to 200 MB as the multipart field `file`',
  access: 'user',
  response: uploadedFileSchema,
  creates: true,
});

export const downloadFile = endpoint({
  method: 'GET',
  path: '/files/:id',
  summary: 'Download a file, or a range of it',
  access: 'user',
  params: idParams,
});

export const createFileLink = endpoint({
  method: 'POST',
  path: '/files/:id/link',
  summary: 'Get a short-lived address for a viewer that cannot send the bearer header',
  access: 'user',
  params: idParams,
  body: emptyBody,
  response: z.object({ url: z.string(), expiresAt: z.string() }),
  creates: true,
});

export const downloadLinkedFile = endpoint({
  method: 'GET',
  path: '/files/:id/signed',
  summary: 'Download a file, or a range of it, through a short-lived address',
  access: 'public',
  params: idParams,
  query: z.object({
    session: idSchema,
    expires: z.coerce.number<number>().int(),
    signature: z.hash('sha256'),
  }),
});
