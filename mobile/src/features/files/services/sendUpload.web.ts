import { uploadedFileSchema, uploadFile, type UploadedFile } from '@vetpractice/contract/files';

import { sendRequest } from '@/services/api';

import type { PickedFile, UploadOptions } from './types';

export async function sendUpload(
  { blob }: PickedFile,
  { signal, onProgress }: UploadOptions,
): Promise<UploadedFile> {
  const form = new FormData();
  if (blob) form.append('file', blob);
  const { data } = await sendRequest({
    method: uploadFile.method,
    url: `/api${uploadFile.path}`,
    data: form,
    timeout: 0,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return uploadedFileSchema.parse(data);
}
