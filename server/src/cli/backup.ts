import path from 'node:path';

import { Command } from 'commander';

import { writeBackup } from '../backup/writeBackup';
import { withDatabase } from './withDatabase';

export const backupCommand = new Command('backup')
  .description('write all rows and files to one archive')
  .argument('<file>', 'the archive to write, such as practice.tar.gz')
  .action(async (file: string) => {
    // Unmigrated: a backup before an upgrade must not be the upgrade.
    await withDatabase((context) => writeBackup(context, path.resolve(file), console.log), {
      unmigrated: true,
    });
    console.log(`Wrote ${file}.`);
  });
