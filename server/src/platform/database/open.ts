import { access, constants, mkdir } from 'node:fs/promises';

import type { Logger } from 'pino';

import { filesDir, unwritableDataDir, type Settings } from '../settings';
import type { Database } from './types';

/** Opens the engine that the settings name, and loads only that one. It does not migrate. */
export async function openDatabase(settings: Settings, log: Logger): Promise<Database> {
  try {
    await mkdir(filesDir(settings), { recursive: true, mode: 0o700 });
    // It may be there already, and belong to the user who ran the last command.
    await access(filesDir(settings), constants.W_OK);
  } catch (error) {
    throw unwritableDataDir(settings.dataDir, error);
  }
  return settings.databaseUrl
    ? (await import('./postgres')).openPostgres(settings.databaseUrl, log)
    : (await import('./embedded')).openEmbedded(settings.dataDir);
}
