import { createReadStream, existsSync } from 'node:fs';
import { mkdir, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';

import { extract } from 'tar';

import { knownMigrations } from '../platform/database/migrate';
import { SetupError } from '../platform/refusal';
import { withScratch } from '../platform/scratch';
import { ARCHIVE_FORMAT, MANIFEST, manifestSchema, tableEntry, type Manifest } from './archive';

export interface Unpacked {
  folder: string;
  manifest: Manifest;
  files: string[];
}

const ENTRY = /^(manifest\.json|tables\/\w+\.jsonl|files\/[\w-]+)$/;

async function unpack(file: string, folder: string): Promise<Unpacked> {
  // The checksum comes last, after tar has stopped reading, so it gets a pass of its own.
  await pipeline(
    createReadStream(file),
    createGunzip(),
    new Writable({ write: (_chunk, _encoding, done) => done() }),
  );
  await mkdir(path.join(folder, 'files'));
  await extract({
    file,
    cwd: folder,
    strict: true,
    preserveOwner: false,
    filter: (name, entry) => ENTRY.test(name) && 'type' in entry && entry.type === 'File',
  });
  const described = JSON.parse(await readFile(path.join(folder, MANIFEST), 'utf8')) as Manifest;
  if (described.format > ARCHIVE_FORMAT || described.schemaVersion > knownMigrations().length) {
    throw new SetupError(`${file} is from a newer release: upgrade vetpractice to restore it.`);
  }
  const manifest = manifestSchema.parse(described);
  const files = await readdir(path.join(folder, 'files'));
  const hasTables = Object.keys(manifest.rowCounts).every((table) =>
    existsSync(path.join(folder, tableEntry(table))),
  );
  if (!hasTables || files.length !== manifest.fileCount) throw new Error('Parts are missing');
  return { folder, manifest, files };
}

/** Checks the whole archive before `work` sees any of it. */
export async function withUnpacked(
  file: string,
  dataDir: string,
  work: (unpacked: Unpacked) => Promise<void>,
): Promise<void> {
  if (!existsSync(file)) throw new SetupError(`There is no file ${file}.`);
  await withScratch(dataDir, async (folder) => {
    const unpacked = await unpack(file, folder).catch((error: NodeJS.ErrnoException) => {
      if (error instanceof SetupError) throw error;
      const cannotRead = ['ENOSPC', 'EACCES', 'EISDIR'].includes(error.code ?? '');
      const cause = cannotRead
        ? `can't be unpacked (${error.code})`
        : 'is damaged or is not a backup';
      throw new SetupError(`${file} ${cause}; nothing was changed.`);
    });
    await work(unpacked);
  });
}
