import { sql, type AnyColumn, type SQL } from 'drizzle-orm';

/** Like `inArray`, for long lists of ids: they go as one parameter. */
export function isAnyOf(column: AnyColumn, ids: string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}
