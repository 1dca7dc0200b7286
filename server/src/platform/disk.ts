import { open } from 'node:fs/promises';

/** Ends the name of a file that is still being written. */
export const PARTIAL_SUFFIX = '.part';

/** Flushes a file, or the names in a folder, so that a power cut can't take them back. */
export async function syncToDisk(target: string): Promise<void> {
  const handle = await open(target, 'r');
  await handle.sync().finally(() => handle.close());
}
