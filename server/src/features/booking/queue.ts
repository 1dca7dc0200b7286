import { queueCutoff } from '@vetpractice/contract/checkin';
import type { Instant } from '@vetpractice/contract/time';
import { gte, sql, type AnyColumn, type Placeholder, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { appointments } from './tables';

type Visits = Record<'id' | 'state' | 'emergency' | 'start' | 'checkedInAt', AnyColumn>;

export function isWaiting(visits: Visits, since: Instant | Placeholder): SQL {
  return sql`(${visits.state} = 'checked_in' and ${visits.checkedInAt} >= ${since})`;
}

/** The states are spelled out, so that the partial index on them applies. */
export function inProgress(now: Instant): SQL {
  const recent = gte(appointments.checkedInAt, queueCutoff(now));
  return sql`(${appointments.state} in ('checked_in', 'called') and ${recent})`;
}

/** Emergencies first, then by the later of start and arrival, then by arrival. */
function rank({ emergency, start, checkedInAt, id }: Visits): SQL {
  return sql`(not ${emergency}, greatest(${start}, ${checkedInAt}), ${checkedInAt}, ${id})`;
}

const ahead = alias(appointments, 'ahead');

/** `queuePos` and `waitMinutes`, for a query of `appointments`. */
export function queueColumns(
  since: Instant | Placeholder,
): Record<'queuePos' | 'waitMinutes', SQL<number | null>> {
  const overThoseAhead = (total: SQL): SQL<number | null> => sql`
    case when ${isWaiting(appointments, since)} then (
      select (${total})::int from ${appointments} as ahead
      where ${ahead.practiceId} = ${appointments.practiceId}
        and ${isWaiting(ahead, since)} and ${rank(ahead)} < ${rank(appointments)}
    ) end`;
  return {
    queuePos: overThoseAhead(sql`count(*) + 1`),
    waitMinutes: overThoseAhead(sql`coalesce(sum(${ahead.durationMin}), 0)`),
  };
}

/**
 * `moment`, or the first or last start of a visit in progress where that lies beyond it. A list that
 * adds those visits needs such a bound, or its walk by start begins with the practice's first day.
 */
export function stretchedOverQueue(
  edge: 'first' | 'last',
  moment: Instant,
  scope: SQL,
  now: Instant,
): SQL {
  const [outer, total] = edge === 'first' ? [sql`least`, sql`min`] : [sql`greatest`, sql`max`];
  // The offset keeps the planner from finding that start by the same walk.
  return sql`${outer}(${moment}::timestamptz, (select ${total}(start) from (
    select start from ${appointments} where ${scope} and ${inProgress(now)} offset 0) present))`;
}
