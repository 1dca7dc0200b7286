import { setImmediate as nextTurn } from 'node:timers/promises';

import DataLoader from 'dataloader';

import type { Db } from './types';

const LARGEST_BATCH = 100;
/** So that a stuck connection holds up only the requests that it carries. */
const PATIENCE_MS = 250;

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
    let running: Promise<void> = Promise.resolve();

    async function load(keys: readonly Key[]): Promise<Value[]> {
      const values = run(db, keys);
      running = new Promise((letNextGo) => {
        const timer = setTimeout(letNextGo, PATIENCE_MS);
        void Promise.allSettled([values]).then(() => letNextGo(clearTimeout(timer)));
      });
      // The next statement leaves first, so that the database works while these are answered.
      return nextTurn(await values);
    }

    const batchScheduleFn = (dispatch: () => void): unknown =>
      setImmediate(() => running.then(dispatch));
    return new DataLoader(load, { cache: false, maxBatchSize: LARGEST_BATCH, batchScheduleFn });
  }

  return (db, key) => {
    const loader = loaders.get(db) ?? createLoader(db);
    loaders.set(db, loader);
    return loader.load(key);
  };
}
