import type { Slot } from '@vetpractice/contract/booking';
import type { Instant } from '@vetpractice/contract/time';
import { sql, type SQL } from 'drizzle-orm';

import { batched } from '../../platform/database/batched';
import { isoText } from '../../platform/database/columns';
import { prepared } from '../../platform/database/prepared';
import type { Db } from '../../platform/database/types';
import { isOnOffer } from './places';

export interface SlotRange {
  practiceId: string;
  /** The range holds no slots unless this is the practice's zone. */
  zone: string;
  now: Instant;
  start: Instant;
  end: Instant;
  limit: number;
}

/** `all` gives the driver's rows, which spares Drizzle's mapping of each cell. */
interface Statement {
  all(values: { ranges: string }): Promise<(Slot & { range: number })[]>;
}

const COLUMNS = Object.fromEntries(
  Object.entries({
    id: 'id',
    practiceId: 'practice_id',
    // Spelt by the database, which spares parsing and printing hundreds of dates.
    start: isoText('free.start'),
    durationMin: 'duration_min',
    capacity: 'capacity',
    booked: 'booked',
    range: 'ordinality::int - 1',
  }).map(([name, value]) => [name, sql.raw(value).as(name)]),
);

function selectFreeSlots(db: Db, after: SQL = sql`true`): { prepare(name: string): Statement } {
  // A lateral join is a loop over the ranges, so each one's slots keep their order.
  const query = db.select(COLUMNS).from(sql`
    rows from (json_to_recordset(${sql.placeholder('ranges')}::json) as ("practiceId" uuid,
      zone text, now timestamptz, start timestamptz, "end" timestamptz, "limit" int))
      with ordinality wanted,
    lateral (
      select * from slots
      where ${isOnOffer(sql`"practiceId"`, sql`now`)} and ${after}
        and start >= wanted.start and start < "end"
        and zone = (select timezone from practices where id = "practiceId")
      order by start, id limit "limit") free`);
  return query as unknown as { prepare(name: string): Statement };
}

export const slotsStatement = prepared('free_slots', selectFreeSlots);

const firstPages = batched(async (db, ranges: readonly SlotRange[]) => {
  const pages = ranges.map((): Slot[] => []);
  const rows = await slotsStatement(db).all({ ranges: JSON.stringify(ranges) });
  for (const row of rows) pages[row.range]?.push(row);
  return pages;
});

/** The range's free slots by start, from the top or past a cursor's condition. */
export function freeSlotsIn(db: Db, range: SlotRange, after?: SQL): Promise<Slot[]> {
  if (!after) return firstPages(db, range);
  const statement = selectFreeSlots(db, after).prepare('free_slots_after');
  return statement.all({ ranges: JSON.stringify([range]) });
}
