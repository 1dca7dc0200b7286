import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { extract } from 'tar';
import { expect } from 'vitest';

import { runCli, scratchFolder } from './cliProcess';
import { createEmptyPostgres, TEST_POSTGRES } from './testDatabase';

/** The demo practice, as `vetpractice backup` wrote it at migration 0001. Never make it anew. */
export const FIRST_ARCHIVE = fileURLToPath(
  new URL('fixtures/migration-0001.tar.gz', import.meta.url),
);

/** A `DATABASE_URL` for the engine under test. */
export const emptyDatabase = async () => (TEST_POSTGRES ? createEmptyPostgres() : undefined);

export async function backUp(settings: object) {
  const file = path.join(scratchFolder(), 'backup.tar.gz');
  expect(await runCli(['backup', file], settings)).toMatchObject({ code: 0, stderr: '' });
  return file;
}

export async function restored(file: string, DATABASE_URL?: string, DATA_DIR = scratchFolder()) {
  const settings = { DATA_DIR, DATABASE_URL };
  expect(await runCli(['restore', file], settings)).toMatchObject({ code: 0, stderr: '' });
  return settings;
}

function rowsIn(lines: Buffer) {
  const inUtc = String(lines).replace(/\d{4}-\d\d-\d\dT[\d:.]+[+-]\d\d:\d\d/g, (time) =>
    new Date(time).toISOString(),
  );
  return inUtc
    .split('\n')
    .filter(Boolean)
    .sort()
    .map((line) => JSON.parse(line));
}

/** Each table's rows, in any order and time zone, and each file's bytes. */
export async function contentsOf(file: string) {
  const cwd = scratchFolder();
  await extract({ file, cwd });
  const each = (folder: string, read) =>
    Object.fromEntries(
      readdirSync(path.join(cwd, folder)).map((name) => [
        path.parse(name).name,
        read(readFileSync(path.join(cwd, folder, name))),
      ]),
    );
  return {
    manifest: JSON.parse(readFileSync(path.join(cwd, 'manifest.json'), 'utf8')),
    tables: each('tables', rowsIn),
    files: each('files', (bytes) => bytes.toString('base64')),
  };
}
