import type { Logger } from 'pino';

import type { Caller } from './caller';
import type { Clock } from './clock';
import type { Db } from './database/types';
import type { Settings } from './settings';

/** What every operation is given. */
export interface Context {
  db: Db;
  clock: Clock;
  settings: Settings;
  log: Logger;
}

export interface CallerContext extends Context {
  caller: Caller;
}

/**
 * Runs `work` atomically. Use only the context it is handed, and wait for no outside service:
 * the embedded database has a single connection.
 */
export function transact<C extends Context, Result>(
  context: C,
  work: (context: C) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction((db) => work({ ...context, db }));
}
