import { mkdir } from 'node:fs/promises';

import type { Logger } from 'pino';

import { SetupError } from '../refusal';
import { filesDir, type Settings } from '../settings';
import type { Database } from './types';

/** Opens the engine that the settings name, and loads only that one. It does not migrate. */
export async function openDatabase(settings: Settings, log: Logger): Promise<Database> {
  await mkdir(filesDir(settings), { recursive: true, mode: 0o700 }).catch(
    (error: NodeJS.ErrnoException) => {
      throw new SetupError(`DATA_DIR ${settings.dataDir} can't be written (${error.code}).`);
    },
  );
  return settings.databaseUrl
    ? (await import('./postgres')).openPostgres(settings.databaseUrl, log)
    : (await import('./embedded')).openEmbedded(settings.dataDir);
}
