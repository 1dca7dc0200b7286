import type { Instant } from '@vetpractice/contract/time';
import { customType, uuid, type PgUUIDBuilderInitial } from 'drizzle-orm/pg-core';
import type { HasDefault, IsPrimaryKey, NotNull } from 'drizzle-orm';

export function primaryId(): HasDefault<IsPrimaryKey<NotNull<PgUUIDBuilderInitial<''>>>> {
  return uuid().primaryKey().defaultRandom();
}

/** A moment, read and written as an ISO string. It has no default: the clock supplies it. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** SQL that spells a moment as `instant` reads it, for results that Drizzle doesn't map. */
export const isoText = (column: string): string =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
