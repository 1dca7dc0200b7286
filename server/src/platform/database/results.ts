import { DrizzleQueryError } from 'drizzle-orm';

/** The row of a statement that always returns one. */
export function onlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}

/** What the database said of a failed query: its SQLSTATE and the constraint it broke. */
export function queryFailure(error: unknown): { code?: string; constraint?: string } {
  return error instanceof DrizzleQueryError ? (Object(error.cause) as object) : {};
}

/** For `update().set()`, which refuses an empty object. */
export function hasChanges(changes: object): boolean {
  return Object.values(changes).some((value) => value !== undefined);
}
