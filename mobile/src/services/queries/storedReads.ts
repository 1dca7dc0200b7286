import { userStorage } from '../session';

const PREFIX = 'read/';

export interface StoredRead {
  data: unknown;
  updatedAt: number;
}

export function loadRead(hash: string): Promise<StoredRead | undefined> {
  // Android cannot read back a row above 2 MB. The server's reply then has to do.
  return userStorage.read<StoredRead>(PREFIX + hash).catch(() => undefined);
}

export function dropRead(hash: string): Promise<void> {
  return userStorage.remove(PREFIX + hash);
}

async function storedHashes(): Promise<string[]> {
  return (await userStorage.keys(PREFIX)).map((key) => key.slice(PREFIX.length));
}

export async function dropAllReads(): Promise<void> {
  await Promise.all((await storedHashes()).map(dropRead));
}

async function dropOlderHalf(): Promise<void> {
  const hashes = await storedHashes();
  const rows = await Promise.all(
    hashes.map(async (hash) => ({ hash, updatedAt: (await loadRead(hash))?.updatedAt ?? 0 })),
  );
  rows.sort((a, b) => a.updatedAt - b.updatedAt);
  await Promise.all(rows.slice(0, Math.ceil(rows.length / 2)).map(({ hash }) => dropRead(hash)));
}

/** Reads never expire. Only a full store gives up its older half. */
export async function saveRead(hash: string, read: StoredRead): Promise<void> {
  const write = (): Promise<void> => userStorage.write(PREFIX + hash, read);
  await write().catch(() => Promise.allSettled([dropOlderHalf().then(write)]));
}
