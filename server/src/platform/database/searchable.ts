import { sql, type AnyColumn, type SQL } from 'drizzle-orm';

/** Text without case or accents; the first migration defines the function. */
export function searchable(value: AnyColumn | SQL | string): SQL<string> {
  return sql<string>`searchable(${value})`;
}

/** What a row is found by: the words of `texts`, and `numbers` without their separators. */
export function searchTextOf(texts: AnyColumn[], numbers: AnyColumn[]): SQL<string> {
  const parts = [
    ...texts,
    ...numbers.map((number) => sql`translate(${number}, ' +()/.-‐‑–—', '')`),
  ];
  const present = parts.map((part) => sql`coalesce(${part}, '')`);
  return searchable(sql.join(present, sql` || ' ' || `));
}
