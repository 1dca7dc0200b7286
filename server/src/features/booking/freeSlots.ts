import type { EndpointInput, EndpointReply, Page } from '@vetpractice/contract/api';
import {
  MAX_RANGE_DAYS,
  type listFreeDays,
  type listSlots,
  type Slot,
} from '@vetpractice/contract/booking';
import { addDays, dateAt, spanOfDays } from '@vetpractice/contract/time';
import { and, eq, gt, gte, lt, sql, type SQL } from 'drizzle-orm';

import { practiceFor } from '../../platform/caller';
import type { CallerContext, Context } from '../../platform/context';
import { keyset } from '../../platform/database/paging';
import { prepared } from '../../platform/database/prepared';
import type { Db } from '../../platform/database/types';
import { zoneOffsets } from '../../platform/zones';
import { readPractice } from '../practice/readPractice';
import { hasFreePlace } from './places';
import { slots } from './tables';

type SlotQuery = EndpointInput<typeof listSlots>['query'];

/** `all` gives the driver's rows, which spares Drizzle's mapping of each cell. */
interface Statement {
  all(values: Record<string, unknown>): Promise<Slot[]>;
}

const given = sql.placeholder;
/** Hidden from the planner, which would otherwise plan anew for each value. */
const moment = (name: string): SQL => sql`(select ${given(name)}::timestamptz)`;
const isFree = and(
  eq(slots.practiceId, given('practiceId')),
  gt(slots.start, moment('now')),
  hasFreePlace,
);

const SLOT_COLUMNS = {
  id: slots.id,
  practiceId: sql`${slots.practiceId}`.as('practiceId'),
  // Spelt by the database, which spares parsing and printing hundreds of dates.
  start: sql`to_char(${slots.start} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`.as(
    'start',
  ),
  durationMin: sql`${slots.durationMin}`.as('durationMin'),
  capacity: slots.capacity,
  booked: slots.booked,
};

function selectFreeSlots(db: Db, after?: SQL): { prepare(name: string): Statement } {
  const zoneHolds = sql`(select timezone from practices where id = ${given('practiceId')}) = ${given('zone')}`;
  const query = db
    .select(SLOT_COLUMNS)
    .from(slots)
    .where(
      and(
        isFree,
        zoneHolds,
        gte(slots.start, moment('start')),
        lt(slots.start, moment('end')),
        after,
      ),
    )
    .orderBy(slots.start, slots.id)
    .limit(given('limit'));
  return query as unknown as { prepare(name: string): Statement };
}

export const freeSlotsStatement = prepared('free_slots', selectFreeSlots);

/** Empty unless `zone` is the practice's. */
async function pageInZone(
  { db, clock }: Context,
  practiceId: string,
  zone: string,
  query: SlotQuery,
): Promise<Page<Slot>> {
  const now = clock.now();
  const offsets = zoneOffsets(zone);
  const from = query.from ?? dateAt(now, offsets);
  const span = spanOfDays(from, query.to ?? addDays(from, MAX_RANGE_DAYS - 1), offsets);
  const { after, limit, page } = keyset(query, 'asc', [slots.start, slots.id]);
  const statement = after
    ? selectFreeSlots(db, after).prepare('free_slots_after')
    : freeSlotsStatement(db);
  const rows = await statement.all({ practiceId, zone, now, limit, ...span });
  return page(rows, ({ start, id }) => [start, id]);
}

/** Saves reading the practice first. The statement checks it, so it is never trusted. */
const lastKnownZones = new Map<string, string>();

export async function listFreeSlots(
  context: CallerContext,
  { query }: EndpointInput<typeof listSlots>,
): Promise<Page<Slot>> {
  const practiceId = practiceFor(context.caller, 'linked', query.practiceId);
  const known = lastKnownZones.get(practiceId);
  const page = known ? await pageInZone(context, practiceId, known, query) : { items: [] };
  if (page.items.length > 0) return page;

  const { timezone } = await readPractice(context, practiceId);
  lastKnownZones.set(practiceId, timezone);
  return timezone === known ? page : pageInZone(context, practiceId, timezone, query);
}

// By the practice's offsets: a PostgreSQL may not know a zone under the name that Node gives it.
const offset = sql`(${given('minutes')}::int[])[width_bucket(${slots.start}, ${given('changes')}::timestamptz[])]`;
const localDay = sql<string>`(${slots.start} at time zone 'UTC' + make_interval(mins => ${offset}))::date::text`;

const freeDays = prepared('free_days', (db) =>
  db
    .selectDistinct({ day: localDay })
    .from(slots)
    .where(isFree)
    .orderBy(sql`1`)
    .limit(MAX_RANGE_DAYS),
);

export async function readFreeDays(
  context: CallerContext,
  { query }: EndpointInput<typeof listFreeDays>,
): Promise<EndpointReply<typeof listFreeDays>> {
  const practiceId = practiceFor(context.caller, 'linked', query.practiceId);
  const { timezone, offsets } = await readPractice(context, practiceId);
  const rows = await freeDays(context.db).execute({
    practiceId,
    now: context.clock.now(),
    changes: offsets.map((change) => change.from),
    minutes: offsets.map((change) => change.minutes),
  });
  const days = rows.map((row) => row.day);
  const first = await pageInZone(context, practiceId, timezone, { from: days[0], limit: 1 });
  return { days, earliest: first.items[0] ?? null };
}
