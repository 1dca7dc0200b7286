import { cpSync } from 'node:fs';
import path from 'node:path';

import { listPets } from '@vetpractice/contract/pets';
import { getCertificate } from '@vetpractice/contract/vaccinations';
import { expect, test } from 'vitest';

import { backUp, contentsOf, emptyDatabase, FIRST_ARCHIVE, restored } from '../../test/archives';
import { runCli, scratchFolder, serveCli } from '../../test/cliProcess';
import { withDatabase } from '../cli/withDatabase';
import { knownMigrations, migrate, schemaVersion } from '../platform/database/migrate';
import { filesDir, readSettings } from '../platform/settings';
import { loadRows } from './restoreBackup';
import { withUnpacked } from './unpack';

/** The data as the first release left it, in that release's tables. */
async function firstReleaseData() {
  const environment = { DATA_DIR: scratchFolder(), DATABASE_URL: await emptyDatabase() };
  const settings = readSettings(environment);
  await withUnpacked(FIRST_ARCHIVE, settings.dataDir, (unpacked) =>
    withDatabase(
      async ({ db }) => {
        await migrate(db, unpacked.manifest.schemaVersion);
        await loadRows(db, unpacked, () => {});
        cpSync(path.join(unpacked.folder, 'files'), filesDir(settings), { recursive: true });
        expect(await schemaVersion(db)).toBe(2);
      },
      { settings, unmigrated: true },
    ),
  );
  return environment;
}

/** Later migrations add columns, so the rows are compared by the columns that they had. */
async function expectWholeAndNewest(settings: object) {
  const [old, now] = [await contentsOf(FIRST_ARCHIVE), await contentsOf(await backUp(settings))];
  expect(now.manifest.schemaVersion).toBe(knownMigrations().length);
  expect(now.manifest.rowCounts).toMatchObject(old.manifest.rowCounts);
  for (const [table, rows] of Object.entries(old.tables)) {
    const sameRows = rows.map((row) => expect.objectContaining(row));
    expect(now.tables[table], table).toEqual(expect.arrayContaining(sameRows));
  }
  expect(now.files).toEqual(old.files);
}

test("the first release's archive restores whole at the newest migration", async () => {
  await expectWholeAndNewest(await restored(FIRST_ARCHIVE, await emptyDatabase()));
});

test("the first release's data opens whole at the newest migration, and is served", async () => {
  const settings = await firstReleaseData();
  // Like `serve` it migrates, but it runs no jobs, which would change rows.
  expect((await runCli(['payments'], settings)).code).toBe(0);
  await expectWholeAndNewest(settings);

  const anna = await (await serveCli(settings)).signIn('anna@example.com');
  const { items } = await anna.call(listPets, { query: {} });
  const dog = items.find(({ species }) => species === 'dog')!;
  const { entries } = await anna.call(getCertificate, { params: { id: dog.id } });
  expect(entries.map(({ vaccine }) => vaccine)).toContain('Rabies');
});
