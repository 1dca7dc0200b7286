import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createPet } from '@vetpractice/contract/pets';
import pg from 'pg';
import { create, extract } from 'tar';
import { expect, onTestFinished, test, vi } from 'vitest';

import { backUp, contentsOf, emptyDatabase, FIRST_ARCHIVE, restored } from '../../test/archives';
import {
  initPractice,
  launchCli,
  PATIENTLY,
  runCli,
  scratchFolder,
  serveCli,
} from '../../test/cliProcess';
import { steadyWrites } from '../../test/steadyWrites';
import { createEmptyPostgres, TEST_POSTGRES } from '../../test/testDatabase';

test(
  'a practice restores whole, through PostgreSQL where there is one',
  { timeout: 400_000 },
  async () => {
    const home = scratchFolder();
    const demo = await serveCli({ DATA_DIR: home }, 'demo');
    await vi.waitUntil(() => demo.output.stdout.includes('is open at'), PATIENTLY);
    const body = { name: 'Pasted\u2028line\u2029ends', species: 'cat' } as const;
    await (await demo.signIn('anna@example.com')).call(createPet, { body });
    await demo.stop();
    const first = await backUp({ DATA_DIR: path.join(home, 'demo') });
    const { tables, files } = await contentsOf(first);
    expect(tables.vaccinations.length).toBeGreaterThan(3);
    expect(tables.files.length).toBeGreaterThan(0);
    for (const { id } of tables.files) {
      expect(files[id]).toBe(readFileSync(path.join(home, 'demo/files', id), 'base64'));
    }

    const moved = TEST_POSTGRES
      ? await backUp(await restored(first, await emptyDatabase()))
      : first;
    const back = await restored(moved);
    const again = await contentsOf(await backUp(back));
    expect([again.tables, again.files]).toEqual([tables, files]);
    expect((await runCli(['restore', first], back)).stderr).toMatch(/already holds a practice/);
  },
);

test('an archive that is damaged, cut short or from a newer release changes nothing', async () => {
  const cwd = scratchFolder();
  await extract({ file: FIRST_ARCHIVE, cwd });
  const { manifest } = await contentsOf(FIRST_ARCHIVE);
  writeFileSync(
    path.join(cwd, 'manifest.json'),
    JSON.stringify({ ...manifest, schemaVersion: 1000 }),
  );
  const newer = await create({ cwd, gzip: true }, readdirSync(cwd)).concat();
  const whole = readFileSync(FIRST_ARCHIVE);
  const middle = whole.length >> 1;

  for (const [bytes, words] of [
    [whole.with(middle, whole[middle] ^ 1), /is damaged/],
    [whole.subarray(0, middle), /is damaged/],
    [newer, /from a newer release/],
  ] as const) {
    const [file, DATA_DIR] = [path.join(cwd, 'bad.tar.gz'), scratchFolder()];
    writeFileSync(file, bytes);
    const refusal = { code: 1, stderr: expect.stringMatching(words) };
    expect(await runCli(['restore', file], { DATA_DIR })).toMatchObject(refusal);
    expect(readdirSync(DATA_DIR)).toEqual(['backup.lock']);
  }
});

test('a restore or a backup that is killed can be run again, and leaves no scratch files', async () => {
  const settings = { DATA_DIR: scratchFolder(), DATABASE_URL: await emptyDatabase() };
  const scratch = () => readdirSync(settings.DATA_DIR).filter((name) => name.includes('scratch'));

  /** A pipe that nobody reads stops the command when it comes to write that file. */
  async function killAt(file: string, args: string[]) {
    mkdirSync(path.dirname(file), { recursive: true });
    execFileSync('mkfifo', [file]);
    const command = launchCli(args, settings);
    await vi.waitUntil(() => command.output.stdout.includes('vaccinations: '), PATIENTLY);
    await command.stop('SIGKILL');
    rmSync(file);
    expect(scratch()).toHaveLength(1);
  }

  const { files, manifest } = await contentsOf(FIRST_ARCHIVE);
  const firstFile = path.join(settings.DATA_DIR, 'files', Object.keys(files)[0]);
  await killAt(`${firstFile}.part`, ['restore', FIRST_ARCHIVE]);
  await restored(FIRST_ARCHIVE, settings.DATABASE_URL, settings.DATA_DIR);
  expect(scratch()).toEqual([]);

  const target = path.join(scratchFolder(), 'backup.tar.gz');
  await killAt(`${target}.part`, ['backup', target]);
  expect(readdirSync(path.dirname(target))).toEqual([]);
  expect(await contentsOf(await backUp(settings))).toMatchObject({
    files,
    manifest: { rowCounts: manifest.rowCounts },
  });
  expect(scratch()).toEqual([]);
});

test.runIf(TEST_POSTGRES)('a backup beside a busy server is of one instant', async () => {
  const settings = { DATA_DIR: scratchFolder(), DATABASE_URL: await createEmptyPostgres() };
  await initPractice(settings);
  const server = await serveCli(settings);
  const { practice, owner } = await server.practiceAndOwner();
  const writes = await steadyWrites(practice, owner);
  const stopWriting = writes.start(server.url);
  await writes.progress();
  const file = await backUp(settings);
  await stopWriting();
  expect(writes.failures).toEqual([]);

  const { tables, files } = await contentsOf(file);
  const standing = tables.appointments.filter(({ state }) => state !== 'cancelled').length;
  expect([tables.slots[0].booked, tables.documents.length]).toEqual([standing, 4 * standing]);
  expect(tables.medical_records.length).toBeGreaterThan(0);
  expect(tables.medical_records.filter((record) => !files[record.file_id])).toEqual([]);
});

test.runIf(TEST_POSTGRES)(
  "another program's table is never dropped by a restore, and spoils no backup",
  async () => {
    const settings = await restored(FIRST_ARCHIVE, await createEmptyPostgres());
    const shared = new pg.Pool({ connectionString: settings.DATABASE_URL });
    onTestFinished(() => shared.end());
    await shared.query('create table payroll as select 1 as salary');
    const file = await backUp(settings);
    await restored(file, await createEmptyPostgres());

    await shared.query('drop schema public cascade; create schema public');
    await shared.query('create table payroll as select 1 as salary');
    expect((await runCli(['restore', file], settings)).stderr).toMatch(/has data in payroll/);
    expect((await shared.query('table payroll')).rows).toEqual([{ salary: 1 }]);
  },
);
