import type { EndpointInput, Page } from '@vetpractice/contract/api';
import { type Appointment, RELEASED_STATES } from '@vetpractice/contract/booking';
import type { listBoard } from '@vetpractice/contract/checkin';
import { dateAt, spanOfDays } from '@vetpractice/contract/time';
import { and, between, eq, gte, inArray, lt, notInArray, or } from 'drizzle-orm';

import { practiceFor } from '../../platform/caller';
import type { CallerContext } from '../../platform/context';
import { keyset } from '../../platform/database/paging';
import { inProgress, stretchedOverQueue } from '../booking/queue';
import { readAppointments } from '../booking/readAppointments';
import { appointments } from '../booking/tables';
import { readPractice } from '../practice/readPractice';

/** More than one owner brings in a day. */
export const MAX_OWN_VISITS = 100;

export async function readOwnVisits(context: CallerContext): Promise<Page<Appointment>> {
  const own = inArray(appointments.clientId, context.caller.clientIds);
  const where = and(own, inProgress(context.clock.now()));
  return { items: await readAppointments(context, { where, limit: MAX_OWN_VISITS }) };
}

export async function readBoard(
  context: CallerContext,
  query: EndpointInput<typeof listBoard>['query'],
): Promise<Page<Appointment>> {
  const practiceId = practiceFor(context.caller, 'staff', query.practiceId);
  const { offsets } = await readPractice(context, practiceId);
  const now = context.clock.now();
  const today = dateAt(now, offsets);
  const date = query.date ?? today;
  const day = spanOfDays(date, date, offsets);
  const here = eq(appointments.practiceId, practiceId);
  const onTheDay = and(gte(appointments.start, day.start), lt(appointments.start, day.end));
  const orInProgress = and(
    or(onTheDay, inProgress(now)),
    between(
      appointments.start,
      stretchedOverQueue('first', day.start, here, now),
      stretchedOverQueue('last', day.end, here, now),
    ),
  );
  const paging = keyset(query, 'asc', [appointments.start, appointments.id]);
  const rows = await readAppointments(context, {
    where: and(
      here,
      notInArray(appointments.state, [...RELEASED_STATES]),
      date === today ? orInProgress : onTheDay,
      paging.after,
    ),
    order: paging.order,
    limit: paging.limit,
  });
  return paging.page(rows, ({ start, id }) => [start, id]);
}
