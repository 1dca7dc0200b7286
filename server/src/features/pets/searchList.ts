import { and, sql, type AnyColumn, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Context } from '../../platform/context';
import { isAnyOf } from '../../platform/database/isAnyOf';
import type { Keyset } from '../../platform/database/paging';
import { onlyRow } from '../../platform/database/results';
import type { Search } from './search';

/** A term that finds this many pages of clients is common. */
const COMMON_PAGES = 100;
/** How far down the list a common term is looked for. */
const PAGES_WALKED = 15;

interface List<Row> {
  clientId: AnyColumn;
  /** The first column of its order. */
  key: PgColumn;
  direction: 'asc' | 'desc';
  paging: Keyset;
  /** Its rows without a search, as a condition on the table of `key` alone. */
  scope: SQL | undefined;
  /** Whether one row is found, unless `select` checks that itself. */
  matches?: SQL;
  select(where: SQL | undefined): Promise<Row[]>;
}

/**
 * One page of what a search finds in a list. The trigram indexes suit a rare term, but would fetch
 * a third of the practice for one letter, which fills the page from the first rows of the list.
 * The planner can't tell the two apart, nor see that every Thomas sorts last.
 */
export async function searchList<Row>(
  { db }: Context,
  search: Search | undefined,
  { clientId, key, direction, paging, scope, matches, select }: List<Row>,
): Promise<Row[]> {
  const rest = and(scope, paging.after);
  if (!search) return select(rest);
  const { clientIds } = search;
  const common = paging.limit * COMMON_PAGES;
  const { rows } = await db.execute<{ ids: string[] | null }>(
    sql`select json_agg(id) as ids from (${clientIds} limit ${common}) found`,
  );
  const ids = onlyRow(rows).ids ?? [];
  if (ids.length < common) return select(and(rest, isAnyOf(clientId, ids)));

  const farthest = db
    .select({ key })
    .from(key.table)
    .where(rest)
    .orderBy(...paging.order)
    .offset(paging.limit * PAGES_WALKED)
    .limit(1);
  const near = sql`${key} ${sql.raw(direction === 'asc' ? '<=' : '>=')} ${farthest}`;
  const walked = await select(and(rest, near, matches));
  if (walked.length === paging.limit) return walked;
  // `is true` makes it a hashed filter. As a join it can be planned as one pass for each row.
  return select(and(rest, sql`(${clientId} in (${clientIds})) is true`));
}
