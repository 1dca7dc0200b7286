import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Db } from '../platform/database/types';

/** An archive is a gzipped tar of this manifest, `tables/<name>.jsonl` and `files/<id>`. */
export const MANIFEST = 'manifest.json';
export const ARCHIVE_FORMAT = 1;

export const manifestSchema = z.object({
  format: z.int(),
  /** How many migrations the database had had. */
  schemaVersion: z.int(),
  createdAt: z.string(),
  rowCounts: z.record(z.string().regex(/^\w+$/), z.int()),
  fileCount: z.int(),
});
export type Manifest = z.infer<typeof manifestSchema>;

export type Progress = (line: string) => void;

export const ROWS_A_BATCH = 1000;

export function tableEntry(table: string): string {
  return `tables/${table}.jsonl`;
}

/** Every table that holds data. */
export async function tableNames(db: Db): Promise<string[]> {
  const { rows } = await db.execute<{ name: string }>(sql`
    select tablename as name from pg_tables
    where schemaname = current_schema() and tablename <> 'schema_migrations' order by 1`);
  return rows.map((row) => row.name);
}

export async function hasRows(db: Db, table: string): Promise<boolean> {
  const { rows } = await db.execute(sql`select 1 from ${sql.identifier(table)} limit 1`);
  return rows.length > 0;
}

export async function holdsPractice(db: Db): Promise<boolean> {
  return (await tableNames(db)).includes('practices') && hasRows(db, 'practices');
}

/** Reports about twenty times on the way to `total`. */
export function fileCounter(total: number, progress: Progress): () => void {
  const step = Math.ceil(total / 20);
  let done = 0;
  return () => {
    done += 1;
    if (done % step === 0 || done === total) progress(`files: ${done} of ${total}`);
  };
}
