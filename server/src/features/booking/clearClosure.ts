import type { EndpointInput, EndpointReply } from '@vetpractice/contract/api';
import type { clearClosure, Closure } from '@vetpractice/contract/booking';
import { and, eq, gt, gte, inArray, isNull, not, notExists } from 'drizzle-orm';

import type { CallerContext } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { clients } from '../auth/tables';
import { cancelAll } from './cancelFuture';
import { findClosure, plannedDuring } from './closures';
import { hasFreePlace, holdsPlace } from './places';
import { readAppointments } from './readAppointments';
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
  const visits = await context.db
    .select()
    .from(appointments)
    .where(inside)
    .orderBy(appointments.start, appointments.createdAt);
  const these = inArray(
    appointments.id,
    visits.map((visit) => visit.id),
  );
  if (body.action === 'cancel') {
    await cancelAll(context, and(these, inside), context.caller.userId, body.reason);
  } else {
    for (const visit of visits) await moveBehind(context, closure, visit);
  }
  const left = await context.db.$count(appointments, and(these, inside));
  const toPhone = await readAppointments(context, {
    where: and(these, not(inside), isNull(clients.userId)),
    limit: visits.length,
  });
  return { done: visits.length - left, left, toPhone };
}
