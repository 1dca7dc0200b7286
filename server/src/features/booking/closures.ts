import type { EndpointInput, Page } from '@vetpractice/contract/api';
import {
  closureSpan,
  MAX_SLOT_MINUTES,
  type Closure,
  type createClosure,
  type deleteClosure,
  type listClosures,
} from '@vetpractice/contract/booking';
import { and, eq, getTableColumns, gt, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { practiceFor } from '../../platform/caller';
import type { CallerContext } from '../../platform/context';
import { keyset } from '../../platform/database/paging';
import { onlyRow } from '../../platform/database/results';
import { firstOrNotFound, InvalidField } from '../../platform/refusal';
import { readPractice } from '../practice/readPractice';
import { isPlanned } from './cancelFuture';
import { editCalendar } from './publishSlots';
import { appointments, closures } from './tables';

type Range = Record<'practiceId' | 'start' | 'end', string | SQLWrapper>;

/** The planned appointments that overlap a closure and are not over yet. */
export function plannedDuring({ practiceId, start, end }: Range, now: string): SQL {
  const from = sql`greatest(${start}::timestamptz, ${now}::timestamptz)`;
  return sql`(${appointments.practiceId} = ${practiceId} and ${isPlanned}
    and ${appointments.start} < ${end}
    and ${appointments.start} > ${from} - make_interval(mins => ${MAX_SLOT_MINUTES})
    and ${appointments.start} + make_interval(mins => ${appointments.durationMin}) > ${from})`;
}

function selectClosures(
  { db, clock }: CallerContext,
  where: SQL | undefined,
  limit: number,
): Promise<Closure[]> {
  const appointmentCount = db.$count(appointments, plannedDuring(closures, clock.now()));
  return db
    .select({ ...getTableColumns(closures), appointmentCount })
    .from(closures)
    .where(where)
    .orderBy(closures.start, closures.id)
    .limit(limit);
}

export async function findClosure(context: CallerContext, id: string): Promise<Closure> {
  const ours = inArray(closures.practiceId, context.caller.staffPracticeIds);
  const rows = await selectClosures(context, and(eq(closures.id, id), ours), 1);
  return firstOrNotFound(rows, 'Closure');
}

export async function readClosures(
  context: CallerContext,
  { query }: EndpointInput<typeof listClosures>,
): Promise<Page<Closure>> {
  const { after, limit, page } = keyset(query, 'asc', [closures.start, closures.id]);
  const where = and(
    eq(closures.practiceId, practiceFor(context.caller, 'staff', query.practiceId)),
    gt(closures.end, context.clock.now()),
    after,
  );
  return page(await selectClosures(context, where, limit), ({ start, id }) => [start, id]);
}

export async function closeRange(
  context: CallerContext,
  { body }: EndpointInput<typeof createClosure>,
): Promise<Closure> {
  const practiceId = practiceFor(context.caller, 'staff', body.practiceId);
  const span = closureSpan(body, (await readPractice(context, practiceId)).offsets);
  if (span.end <= context.clock.now()) {
    throw new InvalidField('to', 'time_passed', 'That time has already passed');
  }
  const rows = await editCalendar(context, practiceId, ({ db }) =>
    db
      .insert(closures)
      .values({ ...span, practiceId, reason: body.reason })
      .returning(),
  );
  return findClosure(context, onlyRow(rows).id);
}

export async function reopenRange(
  context: CallerContext,
  { params }: EndpointInput<typeof deleteClosure>,
): Promise<void> {
  const { id, practiceId } = await findClosure(context, params.id);
  await editCalendar(context, practiceId, ({ db }) =>
    db.delete(closures).where(eq(closures.id, id)),
  );
}
