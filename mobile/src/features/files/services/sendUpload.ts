import { errorSchema } from '@vetpractice/contract/api';
import { uploadedFileSchema, uploadFile, type UploadedFile } from '@vetpractice/contract/files';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { createUploadTask, FileSystemUploadType } from 'expo-file-system/legacy';

import { RequestFailure, offlineError, serverOrigin } from '@/services/api';
import { endSession, useSession } from '@/services/session';

import type { PickedFile, UploadOptions } from './types';

const CHUNK_BYTES = 2 * 1024 * 1024;

/** On iOS both axios and Expo would build a multipart body in memory, so it is built on disk. */
async function writeMultipart(source: File, body: File, boundary: string): Promise<void> {
  const encoder = new TextEncoder();
  body.create();
  const reader = source.open();
  const writer = body.open();
  try {
    const disposition = 'Content-Disposition: form-data; name="file"; filename="upload"';
    writer.writeBytes(encoder.encode(`--${boundary}\r\n${disposition}\r\n\r\n`));
    for (let left = source.size; left > 0; left -= CHUNK_BYTES) {
      writer.writeBytes(reader.readBytes(Math.min(left, CHUNK_BYTES)));
      // The calls block, so let the screen draw in between.
      await new Promise((resolve) => setTimeout(resolve));
    }
    writer.writeBytes(encoder.encode(`\r\n--${boundary}--\r\n`));
  } finally {
    reader.close();
    writer.close();
  }
}

export async function sendUpload(
  { uri }: PickedFile,
  { signal, onProgress }: UploadOptions,
): Promise<UploadedFile> {
  const boundary = randomUUID();
  const body = new File(Paths.cache, `upload-${boundary}`);
  const { token } = useSession.getState();
  const task = createUploadTask(
    `${serverOrigin()}/api${uploadFile.path}`,
    body.uri,
    {
      uploadType: FileSystemUploadType.BINARY_CONTENT,
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': `multipart/form-data; boundary=${boundary}`,
      },
    },
    (sent) => onProgress(sent.totalBytesSent / sent.totalBytesExpectedToSend),
  );
  signal.addEventListener('abort', () => void task.cancelAsync());
  try {
    await writeMultipart(new File(uri), body, boundary);
    const response = await task.uploadAsync().catch(() => undefined);
    if (!response) throw offlineError();
    const reply: unknown = JSON.parse(response.body);
    if (response.status < 400) return uploadedFileSchema.parse(reply);
    if (response.status === 401 && token === useSession.getState().token) await endSession();
    throw new RequestFailure(response.status, errorSchema.parse(reply));
  } finally {
    if (body.exists) body.delete();
  }
}
