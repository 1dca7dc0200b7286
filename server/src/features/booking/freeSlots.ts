import type { EndpointInput, EndpointReply, Page } from '@vetpractice/contract/api';
import {
  MAX_RANGE_DAYS,
  type listFreeDays,
  type listSlots,
  type Slot,
} from '@vetpractice/contract/booking';
import { and, eq, gt, gte, lt, sql, type SQL } from 'drizzle-orm';

import { practiceFor } from '../../platform/caller';
import type { CallerContext } from '../../platform/context';
import { keyset } from '../../platform/database/paging';
import { prepared } from '../../platform/database/prepared';
import type { Db } from '../../platform/database/types';
import { hasFreePlace } from './places';
import { slots } from './tables';

const practiceId = sql.placeholder('practiceId');
const now = sql.placeholder('now');
const zone = sql`(select timezone from practices where id = ${practiceId})`;
const isFree = and(eq(slots.practiceId, practiceId), gt(slots.start, now), hasFreePlace);

/** The first moment of a day in the practice's zone. */
const dawnOf = (date: SQL): SQL => sql`((${date})::timestamp at time zone ${zone})`;
const firstDay = sql`coalesce(${sql.placeholder('from')}::date, (${now}::timestamptz at time zone ${zone})::date)`;
const lastDay = sql`coalesce(${sql.placeholder('to')}::date, ${firstDay} + ${MAX_RANGE_DAYS - 1}::int)`;

interface Statement {
  execute(values: Record<string, unknown>): Promise<Slot[]>;
  prepare(name: string): Pick<Statement, 'execute'>;
}

function selectFreeSlots(db: Db, after?: SQL): Statement {
  return db
    .select({
      id: slots.id,
      practiceId: slots.practiceId,
      // Spelt by the database: parsing and printing hundreds of dates would cost more than the query.
      start: sql<string>`to_char(${slots.start} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`,
      durationMin: slots.durationMin,
      capacity: slots.capacity,
      booked: slots.booked,
    })
    .from(slots)
    .where(
      and(
        isFree,
        gte(slots.start, dawnOf(firstDay)),
        lt(slots.start, dawnOf(sql`${lastDay} + 1`)),
        after,
      ),
    )
    .orderBy(slots.start, slots.id)
    .limit(sql.placeholder('limit'));
}

const firstPage = prepared('free_slots', selectFreeSlots);

export async function listFreeSlots(
  { db, clock, caller }: CallerContext,
  { query }: EndpointInput<typeof listSlots>,
): Promise<Page<Slot>> {
  const { after, limit, page } = keyset(query, 'asc', [slots.start, slots.id]);
  const statement = after ? selectFreeSlots(db, after) : firstPage(db);
  const rows = await statement.execute({
    practiceId: practiceFor(caller, 'linked', query.practiceId),
    now: clock.now(),
    from: query.from ?? null,
    to: query.to ?? null,
    limit,
  });
  return page(rows, ({ start, id }) => [start, id]);
}

const freeDays = prepared('free_days', (db) =>
  db
    .selectDistinct({ day: sql<string>`(${slots.start} at time zone ${zone})::date::text` })
    .from(slots)
    .where(isFree)
    .orderBy(sql`1`)
    .limit(MAX_RANGE_DAYS),
);

export async function readFreeDays(
  context: CallerContext,
  { query }: EndpointInput<typeof listFreeDays>,
): Promise<EndpointReply<typeof listFreeDays>> {
  const rows = await freeDays(context.db).execute({
    practiceId: practiceFor(context.caller, 'linked', query.practiceId),
    now: context.clock.now(),
  });
  const days = rows.map((row) => row.day);
  const first = await listFreeSlots(context, { query: { ...query, from: days[0], limit: 1 } });
  return { days, earliest: first.items[0] ?? null };
}
