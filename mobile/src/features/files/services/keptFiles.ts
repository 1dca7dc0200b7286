import type { UseQueryOptions } from '@tanstack/react-query';
import { fileIdOf, type FileType } from '@vetpractice/contract/files';

import { queryClient } from '@/services/queries';
import { onAccessEnd, useSession } from '@/services/session';

import { shelfOf } from './shelf';
import type { FileShelf } from './types';

/** A phone's players tell a file's format by its name. */
const EXTENSIONS: Record<FileType, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'application/pdf': 'pdf',
  'video/mp4': 'mp4',
};

export interface PetFile {
  petId: string;
  fileUrl: string;
  mime: FileType;
}

export function copyName({ petId, fileUrl, mime }: PetFile): string {
  return `${petId}_${fileIdOf(fileUrl)}.${EXTENSIONS[mime]}`;
}

export function photoCopyName(photoUrl: string): string {
  return `photo_${fileIdOf(photoUrl)}.jpg`;
}

function ownShelf(): FileShelf | undefined {
  const { user } = useSession.getState();
  return user ? shelfOf(user.id) : undefined;
}

export async function findCopy(name: string): Promise<string | null> {
  return (await ownShelf()?.find(name)) ?? null;
}

const downloads = new Map<string, Promise<void>>();

/** The address of the copy on this device, which is downloaded first if there is none. */
export async function keepCopy(name: string, fileUrl: string): Promise<string | null> {
  const kept = await findCopy(name);
  const shelf = ownShelf();
  if (kept || !shelf) return kept;
  const download =
    downloads.get(name) ?? shelf.download(name, fileUrl).finally(() => downloads.delete(name));
  downloads.set(name, download);
  await download;
  return findCopy(name);
}

const COPY_KEY = 'copy';

/** A stored file never changes, so only a failed read is tried again. */
export const UNTIL_LOADED = {
  staleTime: ({ state }: { state: { data: unknown } }) => (state.data ? ('static' as const) : 0),
};

/** `keepCopy`, for `useQuery`. */
export function copyQuery(name: string, fileUrl: string): UseQueryOptions<string | null> {
  return { ...UNTIL_LOADED, queryKey: [COPY_KEY, name], queryFn: () => keepCopy(name, fileUrl) };
}

/** A copy that can't be removed now goes at the next try, or at sign-out. */
export function dropCopies(unwanted: (name: string) => boolean): void {
  const shelf = ownShelf();
  const drop = (names: string[]): unknown =>
    Promise.all(names.filter(unwanted).map((name) => shelf?.remove(name)));
  void Promise.allSettled([shelf?.names().then(drop)]);
  queryClient.removeQueries({
    queryKey: [COPY_KEY],
    predicate: ({ queryKey }) => unwanted(String(queryKey[1])),
  });
}

onAccessEnd(async (userId) => {
  await shelfOf(userId).wipe();
  await queryClient.resetQueries({ queryKey: [COPY_KEY] });
});
