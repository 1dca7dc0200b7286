import { mkdir, open, rm, type FileHandle } from 'node:fs/promises';
import path from 'node:path';

import { tryLock, waitForLock } from 'fs-native-extensions';

import { unwritableDataDir } from './settings';

/** In the data folder, since the system's temporary folder may be small or shared. */
const scratchDir = (dataDir: string): string => path.join(dataDir, 'backup-scratch');

function clearScratch(dataDir: string): Promise<void> {
  return rm(scratchDir(dataDir), { recursive: true, force: true });
}

/** The kernel drops the lock when its holder dies, so scratch files that nobody holds are a crash's. */
async function openLock(dataDir: string): Promise<FileHandle> {
  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    return await open(path.join(dataDir, 'backup.lock'), 'a+');
  } catch (error) {
    throw unwritableDataDir(dataDir, error);
  }
}

/** An empty folder for a backup or a restore. They take turns, across processes too. */
export async function withScratch<Result>(
  dataDir: string,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const lock = await openLock(dataDir);
  try {
    await waitForLock(lock.fd);
    await clearScratch(dataDir);
    await mkdir(scratchDir(dataDir), { mode: 0o700 });
    return await work(scratchDir(dataDir)).finally(() => clearScratch(dataDir));
  } finally {
    await lock.close();
  }
}

/** Clears what a crashed backup or restore left, and runs `work`. Does nothing while one is under way. */
export async function betweenBackups(dataDir: string, work: () => Promise<void>): Promise<void> {
  const lock = await openLock(dataDir);
  try {
    if (!tryLock(lock.fd)) return;
    await clearScratch(dataDir);
    await work();
  } finally {
    await lock.close();
  }
}
