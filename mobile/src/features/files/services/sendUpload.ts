import { uploadedFileSchema, uploadFile, type UploadedFile } from '@vetpractice/contract/files';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { createUploadTask, FileSystemUploadType } from 'expo-file-system/legacy';

import { requireSuccess, serverOrigin } from '@/services/api';
import { useSession } from '@/services/session';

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

/** A proxy in front of the server refuses in HTML. */
function jsonIn(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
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
    // A task that is cancelled before it starts would still run.
    const response = signal.aborted ? undefined : await task.uploadAsync().catch(() => undefined);
    if (signal.aborted) throw new Error('The upload was cancelled');
    const reply = response ? { status: response.status, data: jsonIn(response.body) } : null;
    return uploadedFileSchema.parse((await requireSuccess(reply, token)).data);
  } finally {
    if (body.exists) body.delete();
  }
}
