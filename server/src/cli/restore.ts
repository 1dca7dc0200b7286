import { Command } from 'commander';

import { restoreBackup } from '../backup/restoreBackup';
import { withUnpacked } from '../backup/unpack';
import { readSettings } from '../platform/settings';
import { withDatabase } from './withDatabase';

export const restoreCommand = new Command('restore')
  .description('fill an empty database, of either engine, from an archive')
  .argument('<file>', 'an archive that "backup" or the nightly backup wrote')
  .action(async (file: string) => {
    const settings = readSettings(process.env);
    console.log(`Checking ${file}`);
    await withUnpacked(file, settings.dataDir, (unpacked) =>
      withDatabase((context) => restoreBackup(context, unpacked, console.log), {
        settings,
        unmigrated: true,
      }),
    );
    console.log(`Restored ${file}.`);
  });
