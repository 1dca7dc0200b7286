import { fileURLToPath } from 'node:url';

import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';

import { SetupError } from '../refusal';
import { packageRoot } from '../packageRoot';
import type { Db } from './types';

const MIGRATION_LOCK = 7_420_001;

export function knownMigrations(): { sql: string[]; hash: string }[] {
  const migrationsFolder = fileURLToPath(new URL('server/migrations', packageRoot));
  return readMigrationFiles({ migrationsFolder });
}

/** How many migrations the database has had. */
export async function schemaVersion(db: Db): Promise<number> {
  const { rows } = await db.execute(sql`select 1 from schema_migrations`);
  return rows.length;
}

/** In another encoding the tables are made, but no name can be stored in them. */
async function requireUtf8(db: Db): Promise<void> {
  const { rows } = await db.execute(sql`select 1 where getdatabaseencoding() = 'UTF8'`);
  if (rows.length === 0) {
    throw new SetupError('DATABASE_URL must name a database with the encoding UTF8.');
  }
}

/**
 * Brings the database to `version`, wholly or not at all. Drizzle's own runner takes no lock and
 * accepts a database from a newer release.
 */
export async function migrate(database: Db, version?: number): Promise<void> {
  const migrations = knownMigrations();
  await requireUtf8(database);
  await database.transaction(async (db) => {
    await db.execute(sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
    await db.execute(sql`create table if not exists schema_migrations (hash text primary key)`);
    const applied = await schemaVersion(db);
    if (applied > migrations.length) {
      throw new SetupError('This data is from a newer release: upgrade vetpractice to open it.');
    }
    for (const migration of migrations.slice(applied, version)) {
      for (const statement of migration.sql) await db.execute(sql.raw(statement));
      await db.execute(sql`insert into schema_migrations values (${migration.hash})`);
    }
  });
}
