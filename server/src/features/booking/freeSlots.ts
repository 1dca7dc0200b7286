import type { EndpointInput, EndpointReply, Page } from '@vetpractice/contract/api';
import {
  MAX_RANGE_DAYS,
  type listFreeDays,
  type listSlots,
  type Slot,
} from '@vetpractice/contract/booking';
import { addDays, dateAt, spanOfDays } from '@vetpractice/contract/time';
import { sql } from 'drizzle-orm';

import { practiceFor } from '../../platform/caller';
import type { CallerContext, Context } from '../../platform/context';
import { keyset } from '../../platform/database/paging';
import { prepared } from '../../platform/database/prepared';
import { zoneOffsets } from '../../platform/zones';
import { readPractice } from '../practice/readPractice';
import { isOnOffer } from './places';
import { freeSlotsIn } from './slotsStatement';
import { slots } from './tables';

type SlotQuery = EndpointInput<typeof listSlots>['query'];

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
  const rows = await freeSlotsIn(db, { practiceId, zone, now, limit, ...span }, after);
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

const given = sql.placeholder;
// By the practice's offsets: a PostgreSQL may not know a zone under the name that Node gives it.
const offset = sql`(${given('minutes')}::int[])[width_bucket(${slots.start}, ${given('changes')}::timestamptz[])]`;
const localDay = sql<string>`(${slots.start} at time zone 'UTC' + make_interval(mins => ${offset}))::date::text`;

const freeDays = prepared('free_days', (db) =>
  db
    .selectDistinct({ day: localDay })
    .from(slots)
    .where(isOnOffer(given('practiceId'), given('now')))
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
