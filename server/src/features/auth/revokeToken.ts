import { eq } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { endSession } from './sessions';
import { sessions } from './tables';

/** Says nothing of whether there was such a token. */
export async function revokeToken(context: Context, tokenHash: string): Promise<void> {
  const [session] = await context.db
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.tokenHash, tokenHash));
  if (session) await endSession(context, session.id);
}
