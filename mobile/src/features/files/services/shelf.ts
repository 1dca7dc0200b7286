import { Directory, File, Paths } from 'expo-file-system';

import { fileLink } from './fileLink';
import type { FileShelf } from './types';

/** Under the documents, because the system may empty the cache. */
export function shelfOf(userId: string): FileShelf {
  const folder = new Directory(Paths.document, 'files', userId);
  return {
    async find(name) {
      const file = new File(folder, name);
      return file.exists ? file.uri : null;
    },
    async download(name, fileUrl) {
      folder.create({ intermediates: true, idempotent: true });
      const partial = new File(folder, `${name}.part`);
      try {
        await File.downloadFileAsync(await fileLink(fileUrl), partial, { idempotent: true });
      } catch (error) {
        if (partial.exists) partial.delete();
        throw error;
      }
      partial.rename(name);
    },
    names: async () => (folder.exists ? folder.list().map((entry) => entry.name) : []),
    async remove(name) {
      const file = new File(folder, name);
      if (file.exists) file.delete();
    },
    async wipe() {
      if (folder.exists) folder.delete();
    },
  };
}
