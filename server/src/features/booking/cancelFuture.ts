import { PLANNED_STATES, PRESENT_STATES } from '@vetpractice/contract/booking';
import type { Instant } from '@vetpractice/contract/time';
import { and, eq, gt, inArray, or, type SQL } from 'drizzle-orm';

import { transact, type Context } from '../../platform/context';
import { isAnyOf } from '../../platform/database/isAnyOf';
import { followMoves } from './makeMove';
import { lockSlots } from './places';
import { appointments } from './tables';

type Whose = { petId: string } | { clientIds: string[] };

export const isPlanned = inArray(appointments.state, PLANNED_STATES);

function futureOf(whose: Whose, now: Instant): SQL | undefined {
  const theirs =
    'petId' in whose
      ? eq(appointments.petId, whose.petId)
      : inArray(appointments.clientId, whose.clientIds);
  return and(theirs, isPlanned, gt(appointments.start, now));
}

/** Cancels the planned appointments that match, whatever the cancel limit, and counts them. */
export function cancelAll(
  outer: Context,
  where: SQL | undefined,
  userId: string | null,
  stateReason: string | null = null,
): Promise<number> {
  return transact(outer, async (context) => {
    const rows = await context.db
      .select()
      .from(appointments)
      .where(and(where, isPlanned))
      .orderBy(appointments.id)
      .for('no key update');
    await lockSlots(
      context,
      rows.flatMap((row) => row.slotId ?? []),
    );
    const ids = rows.map((row) => row.id);
    const cancelled = await context.db
      .update(appointments)
      .set({ state: 'cancelled', stateChangedAt: context.clock.now(), stateReason })
      .where(isAnyOf(appointments.id, ids))
      .returning();
    await followMoves(context, cancelled, 'cancel', userId);
    return rows.length;
  });
}

/** For a pet that has died, or an account that is deleted. It checks no access. */
export function cancelFutureAppointments(
  context: Context,
  whose: Whose,
  byUserId: string | null,
): Promise<number> {
  return cancelAll(context, futureOf(whose, context.clock.now()), byUserId);
}

export async function hasFutureAppointment(
  { db, clock }: Context,
  petId: string,
): Promise<boolean> {
  const present = inArray(appointments.state, PRESENT_STATES);
  const ahead = and(eq(appointments.petId, petId), gt(appointments.start, clock.now()));
  return (await db.$count(appointments, and(ahead, or(isPlanned, present)))) > 0;
}
