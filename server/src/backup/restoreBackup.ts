import { constants, createReadStream } from 'node:fs';
import { copyFile, rename } from 'node:fs/promises';
import path from 'node:path';

import { sql, type SQL } from 'drizzle-orm';

import type { Context } from '../platform/context';
import { migrate } from '../platform/database/migrate';
import type { Db } from '../platform/database/types';
import { PARTIAL_SUFFIX, syncToDisk } from '../platform/disk';
import { SetupError } from '../platform/refusal';
import { filesDir } from '../platform/settings';
import {
  fileCounter,
  hasRows,
  holdsPractice,
  ROWS_A_BATCH,
  tableEntry,
  tableNames,
  type Progress,
} from './archive';
import type { Unpacked } from './unpack';

/** By a server that was started before the restore, and has no practice. */
const FILLED_BY_IDLE_SERVER = ['outbox', 'rate_counters', 'sign_in_codes'];

/** Rows arrive table by table, so the keys between tables are checked once all are in. */
async function withoutForeignKeys(db: Db, load: () => Promise<void>): Promise<void> {
  const { rows: keys } = await db.execute<{ drop: string; add: string }>(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`);
  for (const key of keys) await db.execute(sql.raw(key.drop));
  await load();
  for (const key of keys) await db.execute(sql.raw(key.add));
}

/** Node 24's `readline` also ends a line at U+2028 and U+2029, which pasted text can hold. */
async function* linesOf(file: string): AsyncGenerator<string> {
  let unfinished = '';
  for await (const chunk of createReadStream(file, 'utf8')) {
    const lines = `${unfinished}${chunk}`.split('\n');
    unfinished = lines.pop() ?? '';
    yield* lines;
  }
}

async function loadTable(db: Db, table: string, file: string): Promise<number> {
  const { rows: columns } = await db.execute<{ name: string; sequence: string | null }>(sql`
    select column_name as name, pg_get_serial_sequence(quote_ident(table_name), column_name) as sequence
    from information_schema.columns
    where table_schema = current_schema() and table_name = ${table} and is_generated = 'NEVER'`);
  const target = sql.identifier(table);
  const names = sql.join(
    columns.map(({ name }) => sql.identifier(name)),
    sql`, `,
  );
  const insert = (lines: string[]): SQL => sql`
    insert into ${target} (${names}) overriding system value
    select ${names} from json_populate_recordset(null::${target}, ${`[${lines.join(',')}]`}::text::json)`;

  let count = 0;
  const batch: string[] = [];
  for await (const line of linesOf(file)) {
    count += 1;
    if (batch.push(line) === ROWS_A_BATCH) await db.execute(insert(batch.splice(0)));
  }
  await db.execute(insert(batch));
  for (const { name, sequence } of columns.filter((column) => column.sequence)) {
    await db.execute(
      sql`select setval(${sequence}::text::regclass, max(${sql.identifier(name)})) from ${target}`,
    );
  }
  return count;
}

/** The tables are dropped next, so nothing may be in them that anybody would miss. */
async function refuseUnlessEmpty(db: Db): Promise<void> {
  if (await holdsPractice(db)) {
    throw new SetupError('This database already holds a practice: restore into an empty one.');
  }
  for (const table of await tableNames(db)) {
    if (!FILLED_BY_IDLE_SERVER.includes(table) && (await hasRows(db, table))) {
      throw new SetupError(`This database has data in ${table}: restore into an empty one.`);
    }
  }
}

/** Fills the empty tables of the archive's own release. */
export async function loadRows(
  db: Db,
  { folder, manifest }: Unpacked,
  progress: Progress,
): Promise<void> {
  const known = await tableNames(db);
  await withoutForeignKeys(db, async () => {
    for (const [table, expected] of Object.entries(manifest.rowCounts)) {
      if (!known.includes(table)) {
        progress(`${table}: left out, as it is not a table of vetpractice`);
        continue;
      }
      const count = await loadTable(db, table, path.join(folder, tableEntry(table)));
      if (count !== expected) throw new SetupError('The archive is damaged; nothing was changed.');
      progress(`${table}: ${count} rows`);
    }
  });
}

async function copyFiles(
  { folder, files }: Unpacked,
  into: string,
  progress: Progress,
): Promise<void> {
  const countFile = fileCounter(files.length, progress);
  for (const name of files) {
    // On a move to PostgreSQL the file is there already, and a crash must not leave it cut short.
    const copy = path.join(into, name + PARTIAL_SUFFIX);
    await copyFile(path.join(folder, 'files', name), copy, constants.COPYFILE_FICLONE);
    await syncToDisk(copy);
    await rename(copy, path.join(into, name));
    countFile();
  }
  await syncToDisk(into);
}

/** The rows commit last, so a restore that is cut short can simply be run again. */
export async function restoreBackup(
  context: Context,
  unpacked: Unpacked,
  progress: Progress,
): Promise<void> {
  await context.db.transaction(async (db) => {
    await refuseUnlessEmpty(db);
    // The archive may be from an earlier release, and its rows need that release's tables.
    // Only tables are dropped, so a migration creates anything else with OR REPLACE.
    await migrate(db);
    for (const table of [...(await tableNames(db)), 'schema_migrations']) {
      await db.execute(sql`drop table ${sql.identifier(table)} cascade`);
    }
    await migrate(db, unpacked.manifest.schemaVersion);
    await loadRows(db, unpacked, progress);
    await migrate(db);
    await copyFiles(unpacked, filesDir(context.settings), progress);
  });
  await context.db.execute(sql`analyze`);
}
