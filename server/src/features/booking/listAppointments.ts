import type { EndpointInput, EndpointReply, Page, PageQuery } from '@vetpractice/contract/api';
import type {
  Appointment,
  AppointmentDetail,
  listAppointmentMoves,
  listAppointments,
} from '@vetpractice/contract/booking';
import { addMs, HOUR_MS, type Instant } from '@vetpractice/contract/time';
import { and, eq, gt, gte, inArray, not, sql, type SQL } from 'drizzle-orm';

import { isStaffOf, visibleTo } from '../../platform/caller';
import type { CallerContext, Context } from '../../platform/context';
import { keyset } from '../../platform/database/paging';
import { firstOrNotFound, forbidden } from '../../platform/refusal';
import { users } from '../auth/tables';
import { documentsOf } from '../documents/visitDocuments';
import { findPet } from '../pets/findPet';
import { isPlanned } from './cancelFuture';
import { inProgress, stretchedOverQueue } from './queue';
import { findAppointment, readAppointments } from './readAppointments';
import { appointmentMoves, appointments } from './tables';

const HOME_LIMIT = 50;

/** A planned visit stays for an hour after its start, for the owner who is late. */
const lateLimit = (now: Instant): Instant => addMs(now, -HOUR_MS);

function isUpcoming(now: Instant): SQL {
  const ahead = and(isPlanned, gt(appointments.start, lateLimit(now)));
  return sql`(${ahead} or ${inProgress(now)})`;
}

export async function pageOfAppointments(
  context: Context,
  query: PageQuery,
  direction: 'asc' | 'desc',
  where: SQL | undefined,
): Promise<Page<Appointment>> {
  const { after, order, limit, page } = keyset(query, direction, [
    appointments.start,
    appointments.id,
  ]);
  // Cut before the joins: the planner takes planned visits, a small share of all, to be few.
  const ids = context.db
    .select({ id: appointments.id })
    .from(appointments)
    .where(and(where, after))
    .orderBy(...order)
    .limit(limit);
  const onPage = inArray(appointments.id, ids);
  const rows = await readAppointments(context, { where: onPage, order, limit });
  return page(rows, ({ start, id }) => [start, id]);
}

export async function readAppointmentList(
  context: CallerContext,
  { query }: EndpointInput<typeof listAppointments>,
): Promise<Page<Appointment>> {
  const { caller, clock } = context;
  const now = clock.now();
  const whose = query.own
    ? inArray(appointments.clientId, caller.clientIds)
    : visibleTo(caller, appointments);
  const upcoming = and(
    isUpcoming(now),
    gte(appointments.start, stretchedOverQueue('first', lateLimit(now), whose, now)),
  );
  const where = and(
    whose,
    query.petId ? eq(appointments.petId, (await findPet(context, query.petId)).id) : undefined,
    query.when && (query.when === 'upcoming' ? upcoming : not(isUpcoming(now))),
  );
  return pageOfAppointments(context, query, query.when === 'upcoming' ? 'asc' : 'desc', where);
}

/** The caller's own visits that are ahead or in progress, soonest first. */
export function ownUpcomingAppointments(context: CallerContext): Promise<Appointment[]> {
  const own = inArray(appointments.clientId, context.caller.clientIds);
  const where = and(own, isUpcoming(context.clock.now()));
  return readAppointments(context, { where, limit: HOME_LIMIT });
}

export async function readAppointmentDetail(
  context: CallerContext,
  id: string,
): Promise<AppointmentDetail> {
  const appointment = await findAppointment(context, id);
  const rows = await context.db
    .select({ documents: documentsOf(sql`${id}::uuid`) })
    .from(appointments)
    .where(eq(appointments.id, id));
  return { ...appointment, ...firstOrNotFound(rows, 'Appointment') };
}

export async function readMoves(
  context: CallerContext,
  { params, query }: EndpointInput<typeof listAppointmentMoves>,
): Promise<EndpointReply<typeof listAppointmentMoves>> {
  const { practiceId } = await findAppointment(context, params.id);
  if (!isStaffOf(context.caller, practiceId)) throw forbidden();
  const { position, move, state, start, at } = appointmentMoves;
  const { after, order, limit, page } = keyset(query, 'desc', [position]);
  const rows = await context.db
    .select({ position, move, state, start, at, by: users.name })
    .from(appointmentMoves)
    .leftJoin(users, eq(users.id, appointmentMoves.userId))
    .where(and(eq(appointmentMoves.appointmentId, params.id), after))
    .orderBy(...order)
    .limit(limit);
  return page(rows, (row) => [row.position]);
}
