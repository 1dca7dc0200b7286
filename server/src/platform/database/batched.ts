import { setTimeout as sleep } from 'node:timers/promises';

import DataLoader from 'dataloader';

import type { Db } from './types';

const LARGEST_BATCH = 100;
/** So that a stuck connection holds up only the requests that it carries. */
const PATIENCE_MS = 50;

/**
 * Lets requests that arrive together, or while the last statement runs, share the next one.
 * Nothing is kept, and none joins a statement that has begun, so no answer is stale.
 * `run` answers in the order of its keys.
 */
export function batched<Key, Value>(
  run: (db: Db, keys: readonly Key[]) => Promise<Value[]>,
): (db: Db, key: Key) => Promise<Value> {
  const loaders = new WeakMap<Db, DataLoader<Key, Value>>();

  function createLoader(db: Db): DataLoader<Key, Value> {
    let running: Promise<unknown> = Promise.resolve();
    return new DataLoader(
      (keys) => {
        const values = run(db, keys);
        running = Promise.race([Promise.allSettled([values]), sleep(PATIENCE_MS)]);
        return values;
      },
      {
        cache: false,
        maxBatchSize: LARGEST_BATCH,
        batchScheduleFn: (dispatch) => void running.then(() => setImmediate(dispatch)),
      },
    );
  }

  return (db, key) => {
    const loader = loaders.get(db) ?? createLoader(db);
    loaders.set(db, loader);
    return loader.load(key);
  };
}
