import { addMs, DAY_MS, HOUR_MS, msBetween } from '@vetpractice/contract/time';
import { and, eq, lt, sql } from 'drizzle-orm';

import type { Caller, CallerLink, Principal } from '../../platform/caller';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { onlyRow } from '../../platform/database/results';
import { publishAccessChange } from '../../platform/live/publish';
import { digestOf, randomSecret } from '../../platform/secrets';
import { clients, practiceLinks, sessions } from './tables';

export const OWNER_IDLE_MS = 180 * DAY_MS;
const STAFF_IDLE_MS = 14 * DAY_MS;

type Holder =
  { userId: string } | { displayPracticeId: string; displayName: string; displayCreatedBy: string };

export async function openSession(
  { db, clock }: Context,
  holder: Holder,
): Promise<{ id: string; token: string }> {
  const token = randomSecret();
  const now = clock.now();
  const { id } = onlyRow(
    await db
      .insert(sessions)
      .values({ ...holder, tokenHash: digestOf(token), createdAt: now, lastUsedAt: now })
      .returning({ id: sessions.id }),
  );
  return { id, token };
}

/** Call it when someone stops being staff: an owner's longer limit would revive these tokens. */
export async function dropLapsedStaffSessions(
  { db, clock }: Context,
  userId: string,
): Promise<void> {
  const lapsed = lt(sessions.lastUsedAt, addMs(clock.now(), -STAFF_IDLE_MS));
  await db.delete(sessions).where(and(eq(sessions.userId, userId), lapsed));
}

export async function endSession(context: Context, id: string): Promise<void> {
  await context.db.delete(sessions).where(eq(sessions.id, id));
  await publishAccessChange(context, [`session:${id}`]);
}

const sessionWithLinks = prepared('session_with_links', (db) =>
  db
    .select({
      sessionId: sessions.id,
      userId: sessions.userId,
      displayPracticeId: sessions.displayPracticeId,
      lastUsedAt: sessions.lastUsedAt,
      practiceId: practiceLinks.practiceId,
      role: practiceLinks.role,
      manager: practiceLinks.manager,
      clientId: clients.id,
    })
    .from(sessions)
    .leftJoin(practiceLinks, eq(practiceLinks.userId, sessions.userId))
    .leftJoin(
      clients,
      and(eq(clients.userId, sessions.userId), eq(clients.practiceId, practiceLinks.practiceId)),
    )
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash'))),
);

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
  const rows = token ? await sessionWithLinks(db).execute({ tokenHash: digestOf(token) }) : [];
  const [session] = rows;
  if (!session) return null;
  const { sessionId, userId, displayPracticeId } = session;
  const links = rows.flatMap(({ practiceId, role, manager, clientId }) =>
    practiceId && role ? [{ practiceId, role, manager: manager === true, clientId }] : [],
  );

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
