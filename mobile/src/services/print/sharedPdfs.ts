import { Directory, Paths } from 'expo-file-system';

/** Returns the folder, which no longer exists. */
export function removeSharedPdfs(): Directory {
  const folder = new Directory(Paths.cache, 'shared-pdfs');
  if (folder.exists) folder.delete();
  return folder;
}
