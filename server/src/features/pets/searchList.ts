import { and, inArray, sql, type AnyColumn, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Context } from '../../platform/context';
import { isAnyOf } from '../../platform/database/isAnyOf';
import type { Keyset } from '../../platform/database/paging';
import type { Search } from './search';

export const FEW_CLIENTS = 300;
/** How far down the list a common term is looked for. */
export const PAGES_WALKED = 30;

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
  const { rows } = await db.execute<{ id: string }>(sql`${clientIds} limit ${FEW_CLIENTS}`);
  const ids = rows.map(({ id }) => id);
  if (ids.length < FEW_CLIENTS) return select(and(rest, isAnyOf(clientId, ids)));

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
  return select(and(rest, inArray(clientId, sql`(${clientIds})`)));
}
