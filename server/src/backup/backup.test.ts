import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { extract } from 'tar';
import { expect, test, vi } from 'vitest';

import { PATIENTLY, runCli, scratchFolder, serveCli } from '../../test/cliProcess';
import { createEmptyPostgres, TEST_POSTGRES } from '../../test/testDatabase';

async function backUp(settings: object) {
  const file = path.join(scratchFolder(), 'backup.tar.gz');
  expect(await runCli(['backup', file], settings)).toMatchObject({ code: 0, stderr: '' });
  return file;
}

async function restored(file: string, DATABASE_URL?: string) {
  const settings = { DATA_DIR: scratchFolder(), DATABASE_URL };
  expect(await runCli(['restore', file], settings)).toMatchObject({ code: 0, stderr: '' });
  return settings;
}

/** Each table's rows, in any order and time zone, and each file's bytes. */
async function contentsOf(file: string) {
  const cwd = scratchFolder();
  await extract({ file, cwd });
  const each = (folder: string, read) =>
    Object.fromEntries(
      readdirSync(path.join(cwd, folder)).map((name) => [
        name,
        read(readFileSync(path.join(cwd, folder, name))),
      ]),
    );
  const inUtc = (rows: string) =>
    rows.replace(/\d{4}-\d\d-\d\dT[\d:.]+[+-]\d\d:\d\d/g, (time) => new Date(time).toISOString());
  return {
    tables: each('tables', (bytes) => inUtc(String(bytes)).split('\n').sort()),
    files: each('files', (bytes) => bytes.toString('base64')),
  };
}

test(
  'a practice restores whole, through PostgreSQL where there is one',
  { timeout: 400_000 },
  async () => {
    const home = scratchFolder();
    const demo = await serveCli({ DATA_DIR: home }, 'demo');
    await vi.waitUntil(() => demo.output.stdout.includes('is open at'), PATIENTLY);
    await demo.stop();
    const first = await backUp({ DATA_DIR: path.join(home, 'demo') });
    const original = await contentsOf(first);
    expect(original.tables['vaccinations.jsonl'].length).toBeGreaterThan(3);

    const moved = TEST_POSTGRES
      ? await backUp(await restored(first, await createEmptyPostgres()))
      : first;
    const back = await restored(moved);
    expect(await contentsOf(await backUp(back))).toEqual(original);
    expect((await runCli(['restore', first], back)).stderr).toMatch(/already holds a practice/);

    const damaged = readFileSync(first);
    damaged[damaged.length >> 1] ^= 1;
    writeFileSync(first, damaged);
    const untouched = scratchFolder();
    expect((await runCli(['restore', first], { DATA_DIR: untouched })).stderr).toMatch(
      /is damaged/,
    );
    expect(readdirSync(untouched)).toEqual([]);
  },
);
