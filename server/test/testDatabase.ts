import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import pg from 'pg';

import { embeddedDatabase, startPglite } from '../src/platform/database/embedded';
import { knownMigrations, migrate } from '../src/platform/database/migrate';
import { packageRoot } from '../src/platform/packageRoot';
import { digestOf } from '../src/platform/secrets';

/** A PostgreSQL on which tests may create databases. Without it they run in memory. */
export const TEST_POSTGRES = process.env.TEST_DATABASE_URL;

/** Creating and migrating a database takes seconds, so each test starts from a stored copy. */
async function migratedCopy() {
  const version = digestOf(JSON.stringify(knownMigrations().map(({ hash }) => hash)));
  const file = fileURLToPath(new URL(`.cache/database-${version.slice(0, 12)}.tar`, packageRoot));
  if (!existsSync(file)) {
    const client = await startPglite({});
    await migrate(embeddedDatabase(client).db);
    const dump = await client.dumpDataDir('none');
    await client.close();
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(`${file}.${process.pid}`, Buffer.from(await dump.arrayBuffer()));
    await rename(`${file}.${process.pid}`, file);
  }
  return new Blob([await readFile(file)]);
}

export async function inMemoryDatabase() {
  return embeddedDatabase(await startPglite({ loadDataDir: await migratedCopy() }));
}

/** `options` are those of `create database`. */
export async function createEmptyPostgres(options = '') {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(TEST_POSTGRES);
  await client.connect();
  await client.query(`create database ${name} ${options}`);
  await client.end();
  const url = new URL(TEST_POSTGRES!);
  url.pathname = name;
  return url.href;
}
