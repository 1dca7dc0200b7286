import { systemClock } from '../platform/clock';
import type { Context } from '../platform/context';
import { migrate } from '../platform/database/migrate';
import { openDatabase } from '../platform/database/open';
import type { Database } from '../platform/database/types';
import { createLog } from '../platform/log';
import { readSettings, type Settings } from '../platform/settings';

interface Opening {
  settings?: Settings;
  /** Leaves the tables as they are. */
  unmigrated?: boolean;
}

/** Opens and migrates the database for one command, and closes it after. */
export async function withDatabase<Result>(
  work: (context: Context, database: Database) => Promise<Result>,
  { settings = readSettings(process.env), unmigrated }: Opening = {},
): Promise<Result> {
  const log = createLog(settings.logLevel);
  const database = await openDatabase(settings, log);
  try {
    if (!unmigrated) await migrate(database.db);
    return await work({ db: database.db, clock: systemClock, settings, log }, database);
  } finally {
    await database.close();
  }
}
