import send from '@fastify/send';
import type { FastifyReply } from 'fastify';

import type { Context } from '../../platform/context';
import type { Exchange } from '../../platform/http/route';
import { notFound, Refusal } from '../../platform/refusal';
import { filesDir } from '../../platform/settings';
import type { FileRow } from './tables';

/** Streams the file, or the range of it that the request names. */
export async function sendFile(
  { settings }: Context,
  file: FileRow,
  { request, reply }: Exchange,
): Promise<FastifyReply> {
  const { statusCode, headers, stream } = await send(request.raw, `/${file.id}`, {
    root: filesDir(settings),
    cacheControl: false,
    contentType: false,
  });
  if (statusCode === 404) throw notFound('File');
  if (statusCode >= 400) {
    reply.header('content-range', `bytes */${file.size}`);
    throw new Refusal(statusCode, 'range_unavailable', 'That part of the file cannot be sent');
  }
  return reply.code(statusCode).headers(headers).type(file.mime).send(stream);
}
