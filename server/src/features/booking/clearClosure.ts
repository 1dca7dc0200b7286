import type { EndpointInput, EndpointReply } from '@vetpractice/contract/api';
import type { clearClosure, Closure } from '@vetpractice/contract/booking';
import { and, eq, gt, gte, notExists } from 'drizzle-orm';

import type { CallerContext } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { cancelAll } from './cancelFuture';
import { findClosure, plannedDuring } from './closures';
import { hasFreePlace, holdsPlace } from './places';
import { reschedule } from './reschedule';
import { appointments, slots } from './tables';

/** Moves a visit to the first free slot after the closure that is long enough. */
async function moveBehind(
  context: CallerContext,
  closure: Closure,
  visit: typeof appointments.$inferSelect,
): Promise<void> {
  const { db, clock } = context;
  const petsOwnPlace = db
    .select()
    .from(appointments)
    .where(and(eq(appointments.slotId, slots.id), eq(appointments.petId, visit.petId), holdsPlace));
  const [slot] = await db
    .select({ id: slots.id })
    .from(slots)
    .where(
      and(
        eq(slots.practiceId, closure.practiceId),
        gte(slots.start, closure.end),
        gt(slots.start, clock.now()),
        gte(slots.durationMin, visit.durationMin),
        hasFreePlace,
        notExists(petsOwnPlace),
      ),
    )
    .orderBy(slots.start, slots.id)
    .limit(1);
  if (!slot) return;
  await reschedule(context, visit.id, slot.id).catch((error: unknown) => {
    // Somebody got in between. The visit is then counted as left, and the rest go on.
    if (!(error instanceof Refusal)) throw error;
  });
}

export async function clearRange(
  context: CallerContext,
  { params, body }: EndpointInput<typeof clearClosure>,
): Promise<EndpointReply<typeof clearClosure>> {
  const closure = await findClosure(context, params.id);
  const inside = plannedDuring(closure, context.clock.now());
  if (body.action === 'cancel') {
    return { done: await cancelAll(context, inside, context.caller.userId, body.reason), left: 0 };
  }
  const visits = await context.db
    .select()
    .from(appointments)
    .where(inside)
    .orderBy(appointments.start, appointments.createdAt);
  for (const visit of visits) await moveBehind(context, closure, visit);
  const left = await context.db.$count(appointments, inside);
  return { done: visits.length - left, left };
}
