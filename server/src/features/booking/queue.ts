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
