import { createHmac, timingSafeEqual } from 'node:crypto';

import type { EndpointInput, EndpointReply } from '@vetpractice/contract/api';
import {
  fileUrlOf,
  type createFileLink,
  type downloadLinkedFile,
} from '@vetpractice/contract/files';
import { addMs, MINUTE_MS } from '@vetpractice/contract/time';
import { eq } from 'drizzle-orm';

import type { CallerContext, Context } from '../../platform/context';
import { firstOrNotFound, notFound } from '../../platform/refusal';
import { sessions } from '../auth/tables';
import { findFile } from './findFile';
import type { FileRow } from './tables';

const LINK_LIFETIME_MS = 15 * MINUTE_MS;

/** Keyed with the session's stored digest, so that signing out ends the session's links. */
async function sign(
  { db }: Context,
  sessionId: string,
  fileId: string,
  expires: number,
): Promise<{ userId: string | null; signature: Buffer }> {
  const rows = await db.select().from(sessions).where(eq(sessions.id, sessionId));
  const { userId, tokenHash } = firstOrNotFound(rows, 'File');
  const signature = createHmac('sha256', tokenHash).update(`${fileId}:${expires}`).digest();
  return { userId, signature };
}

export async function makeLink(
  context: CallerContext,
  id: string,
): Promise<EndpointReply<typeof createFileLink>> {
  const { userId, sessionId } = context.caller;
  await findFile(context, userId, id);
  const expiresAt = addMs(context.clock.now(), LINK_LIFETIME_MS);
  const expires = Date.parse(expiresAt);
  const { signature } = await sign(context, sessionId, id, expires);
  const query = `session=${sessionId}&expires=${expires}&signature=${signature.toString('hex')}`;
  return { url: `${fileUrlOf(id)}/signed?${query}`, expiresAt };
}

/** Checks access anew: a link outlives neither a withdrawal nor a removal from the team. */
export async function findLinkedFile(
  context: Context,
  { params, query }: EndpointInput<typeof downloadLinkedFile>,
): Promise<FileRow> {
  const { userId, signature } = await sign(context, query.session, params.id, query.expires);
  const genuine = timingSafeEqual(signature, Buffer.from(query.signature, 'hex'));
  const expired = query.expires < Date.parse(context.clock.now());
  if (!userId || !genuine || expired) throw notFound('File');
  return findFile(context, userId, params.id);
}
