import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { fileUrlOf, MAX_UPLOAD_BYTES, type UploadedFile } from '@vetpractice/contract/files';
import { MINUTE_MS } from '@vetpractice/contract/time';
import type { FastifyRequest } from 'fastify';

import type { CallerContext } from '../../platform/context';
import { InvalidField, Refusal } from '../../platform/refusal';
import { checkAllowance, removeIfOverAllowance } from './allowance';
import { inspectFile } from './inspect';
import { storeFile } from './store';

/** An upload that sends nothing for this long is given up. */
export const UPLOAD_IDLE_MS = MINUTE_MS;
/** Room for the multipart headers around the file. */
const ENVELOPE_BYTES = 64 * 1024;
const LIMITS = { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 20, fieldSize: 1024 };

function tooLarge(): Refusal {
  return new Refusal(413, 'file_too_large', 'A file is at most 200 MB');
}

function notOneFile(): Refusal {
  return new InvalidField('file', 'upload_broken', 'Send one whole file as the field `file`');
}

async function writeBody(request: FastifyRequest, target: string): Promise<void> {
  let received = false;
  try {
    for await (const { file } of request.files({ limits: LIMITS })) {
      // Parts that came in one packet were parsed, and may have failed, before this loop saw them.
      if (file.destroyed) throw notOneFile();
      file.once('limit', () => file.destroy(tooLarge()));
      await pipeline(file, createWriteStream(target, { mode: 0o600 }));
      received = true;
    }
  } catch (error) {
    // Read to the end, or the sender would see a broken connection in place of the reason.
    request.raw.unpipe().resume();
    const diskFailed = 'syscall' in Object(error);
    throw diskFailed || error instanceof Refusal ? error : notOneFile();
  }
  if (!received) throw notOneFile();
}

export async function receiveUpload(
  context: CallerContext,
  request: FastifyRequest,
): Promise<UploadedFile> {
  if (!request.isMultipart()) throw notOneFile();
  const announced = Number(request.headers['content-length'] ?? 0) - ENVELOPE_BYTES;
  if (announced > MAX_UPLOAD_BYTES) throw tooLarge();
  await checkAllowance(context, { files: 1, bytes: Math.max(announced, 0) });
  request.raw.setTimeout(UPLOAD_IDLE_MS, () => request.raw.destroy());
  const { id, mime, size } = await storeFile(context, async (target) => {
    await writeBody(request, target);
    return inspectFile(target);
  });
  await removeIfOverAllowance(context, id);
  return { url: fileUrlOf(id), mime, size };
}
