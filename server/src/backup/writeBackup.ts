import { createWriteStream } from 'node:fs';
import { appendFile, mkdir, readdir, rename, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';

import { idSchema } from '@vetpractice/contract/api';
import { sql } from 'drizzle-orm';
import { create } from 'tar';

import type { Context } from '../platform/context';
import { schemaVersion } from '../platform/database/migrate';
import type { Db } from '../platform/database/types';
import { PARTIAL_SUFFIX, syncToDisk } from '../platform/disk';
import { SetupError } from '../platform/refusal';
import { withScratch } from '../platform/scratch';
import { filesDir } from '../platform/settings';
import {
  ARCHIVE_FORMAT,
  fileCounter,
  holdsPractice,
  MANIFEST,
  ROWS_A_BATCH,
  tableEntry,
  tableNames,
  type Manifest,
  type Progress,
} from './archive';

async function copyTable(db: Db, table: string, file: string): Promise<number> {
  await writeFile(file, '');
  await db.execute(
    sql`declare backup cursor for select to_jsonb(whole_row)::text as line from ${sql.identifier(table)} whole_row`,
  );
  let count = 0;
  for (;;) {
    const { rows } = await db.execute<{ line: string }>(
      sql.raw(`fetch ${ROWS_A_BATCH} from backup`),
    );
    if (rows.length === 0) break;
    await appendFile(file, rows.map((row) => `${row.line}\n`).join(''));
    count += rows.length;
  }
  await db.execute(sql`close backup`);
  return count;
}

async function copyRows(
  database: Db,
  folder: string,
  progress: Progress,
): Promise<Pick<Manifest, 'schemaVersion' | 'rowCounts'>> {
  await mkdir(path.join(folder, 'tables'));
  return database.transaction(
    async (db) => {
      const rowCounts: Manifest['rowCounts'] = {};
      for (const table of await tableNames(db)) {
        rowCounts[table] = await copyTable(db, table, path.join(folder, tableEntry(table)));
        progress(`${table}: ${rowCounts[table]} rows`);
      }
      return { schemaVersion: await schemaVersion(db), rowCounts };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

/** `file` appears only once it is whole and on disk. */
async function pack(
  folder: string,
  described: Omit<Manifest, 'fileCount'>,
  file: string,
  progress: Progress,
): Promise<void> {
  // Stored files never change and none is swept meanwhile, so this has all that the rows name.
  const names = await readdir(path.join(folder, 'files'));
  const files = names
    .filter((name) => idSchema.safeParse(name).success)
    .map((name) => `files/${name}`);
  await writeFile(
    path.join(folder, MANIFEST),
    JSON.stringify({ ...described, fileCount: files.length }, null, 2),
  );
  const countFile = fileCounter(files.length, progress);
  const tar = create(
    {
      cwd: folder,
      follow: true,
      strict: true,
      portable: true,
      onWriteEntry: (entry) => entry.path.startsWith('files/') && countFile(),
    },
    [MANIFEST, ...Object.keys(described.rowCounts).map(tableEntry), ...files],
  );
  const unfinished = file + PARTIAL_SUFFIX;
  try {
    await pipeline(
      tar,
      createGzip({ level: 1 }),
      createWriteStream(unfinished, { mode: 0o600, flush: true }),
    );
    await rename(unfinished, file);
    await syncToDisk(path.dirname(file));
  } finally {
    await rm(unfinished, { force: true });
  }
}

export async function writeBackup(
  { db, clock, settings }: Context,
  file: string,
  progress: Progress,
): Promise<void> {
  if (!(await holdsPractice(db))) {
    throw new SetupError('There is no practice to back up: check DATA_DIR and DATABASE_URL.');
  }
  await withScratch(settings.dataDir, async (folder) => {
    const rows = await copyRows(db, folder, progress);
    await symlink(filesDir(settings), path.join(folder, 'files'), 'junction');
    const described = { format: ARCHIVE_FORMAT, createdAt: clock.now(), ...rows };
    await pack(folder, described, file, progress).catch(({ message }: Error) => {
      throw new SetupError(`The backup ${file} was not written: ${message}.`);
    });
  });
}
