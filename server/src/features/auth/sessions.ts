import { addMs, DAY_MS } from '@vetpractice/contract/time';
import { and, eq, lt } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { onlyRow } from '../../platform/database/results';
import { publishAccessChange } from '../../platform/live/publish';
import { digestOf, randomSecret } from '../../platform/secrets';
import { sessions } from './tables';

export const OWNER_IDLE_MS = 180 * DAY_MS;
export const STAFF_IDLE_MS = 14 * DAY_MS;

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
