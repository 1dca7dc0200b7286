import { HOUR_MS, msBetween } from '@vetpractice/contract/time';
import { eq, sql } from 'drizzle-orm';

import type { Caller, CallerLink, Principal } from '../../platform/caller';
import type { Context } from '../../platform/context';
import { batched } from '../../platform/database/batched';
import { prepared } from '../../platform/database/prepared';
import { digestOf } from '../../platform/secrets';
import { OWNER_IDLE_MS, STAFF_IDLE_MS } from './sessions';
import { sessions } from './tables';

const linksOfSession = sql<CallerLink[]>`(
  select coalesce(json_agg(json_build_object('practiceId', link.practice_id, 'role', link.role,
    'manager', link.manager, 'clientId', clients.id)), '[]')
  from practice_links link left join clients using (user_id, practice_id)
  where link.user_id = sessions.user_id)`;

// The subquery hides the array's length, for which the database would plan anew each time.
const givenHashes = sql`(select ${sql.placeholder('tokenHashes')}::text[])::text[]`;

export const sessionsStatement = prepared('sessions_with_links', (db) =>
  db
    .select({
      tokenHash: sessions.tokenHash,
      sessionId: sessions.id,
      userId: sessions.userId,
      displayPracticeId: sessions.displayPracticeId,
      lastUsedAt: sessions.lastUsedAt,
      links: linksOfSession,
    })
    .from(sessions)
    .where(sql`${sessions.tokenHash} = any(${givenHashes})`),
);

const findSession = batched(async (db, tokenHashes: readonly string[]) => {
  const rows = await sessionsStatement(db).execute({ tokenHashes });
  const byHash = new Map(rows.map((row) => [row.tokenHash, row]));
  return tokenHashes.map((hash) => byHash.get(hash));
});

export function callerWith(sessionId: string, userId: string, links: CallerLink[]): Caller {
  return {
    kind: 'user',
    sessionId,
    userId,
    links,
    clientIds: links.flatMap((link) => link.clientId ?? []),
    staffPracticeIds: links.filter((link) => link.role !== 'owner').map((link) => link.practiceId),
  };
}

export async function authenticate(
  { db, clock }: Context,
  token: string,
): Promise<Principal | null> {
  const session = token && (await findSession(db, digestOf(token)));
  if (!session) return null;
  const { sessionId, userId, displayPracticeId, links } = session;

  const now = clock.now();
  const idleMs = msBetween(session.lastUsedAt, now);
  const isStaff = links.some((link) => link.role !== 'owner');
  if (idleMs > (isStaff ? STAFF_IDLE_MS : OWNER_IDLE_MS)) return null;
  // Once an hour is exact enough, and keeps reads from writing.
  if (idleMs > HOUR_MS)
    await db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, sessionId));

  if (displayPracticeId) return { kind: 'display', sessionId, practiceId: displayPracticeId };
  return userId ? callerWith(sessionId, userId, links) : null;
}
