import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';

import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';

import { scratchFolder } from '../../../test/cliProcess';
import { openEmbedded } from './embedded';

test('each commit reaches fsync', async () => {
  const { db, close } = await openEmbedded(scratchFolder());
  await db.execute(sql`create table notes (text text)`);
  const fsync = vi.spyOn(fs, 'fsyncSync');
  syncBuiltinESMExports();
  onTestFinished(() => {
    fsync.mockRestore();
    syncBuiltinESMExports();
  });

  for (const text of ['one', 'two', 'three']) {
    fsync.mockClear();
    await db.execute(sql`insert into notes values (${text})`);
    expect(fsync).toHaveBeenCalled();
  }
  await close();
});
