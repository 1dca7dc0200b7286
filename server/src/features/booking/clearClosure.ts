import type { EndpointInput, EndpointReply } from '@vetpractice/contract/api';
import type { clearClosure } from '@vetpractice/contract/booking';
import { and, isNull, not } from 'drizzle-orm';

import type { CallerContext } from '../../platform/context';
import { isAnyOf } from '../../platform/database/isAnyOf';
import { clients } from '../auth/tables';
import { cancelAll } from './cancelFuture';
import { findClosure, plannedDuring } from './closures';
import { moveBehind } from './moveBehind';
import { readAppointments } from './readAppointments';
import { appointments } from './tables';

export async function clearRange(
  context: CallerContext,
  { params, body }: EndpointInput<typeof clearClosure>,
): Promise<EndpointReply<typeof clearClosure>> {
  const closure = await findClosure(context, params.id);
  const inside = plannedDuring(closure, context.clock.now());
  const visits = await context.db.select({ id: appointments.id }).from(appointments).where(inside);
  const these = isAnyOf(
    appointments.id,
    visits.map((visit) => visit.id),
  );
  if (body.action === 'cancel') {
    await cancelAll(context, and(these, inside), context.caller.userId, body.reason);
  } else {
    await moveBehind(context, closure, and(these, inside));
  }
  const left = await context.db.$count(appointments, and(these, inside));
  const toPhone = await readAppointments(context, {
    where: and(these, not(inside), isNull(clients.userId)),
    limit: visits.length,
  });
  return { done: visits.length - left, left, toPhone };
}
