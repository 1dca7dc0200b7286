import { sendRequest } from '@/services/api';

import type { FileShelf } from './types';

/** A copy has one address for as long as it is kept, so showing it again costs no memory. */
const addresses = new Map<string, string>();

function revoke(name: string): void {
  URL.revokeObjectURL(addresses.get(name) ?? '');
  addresses.delete(name);
}

export function shelfOf(userId: string): FileShelf {
  // The service worker leaves caches under `user/` alone.
  const cacheName = `user/${userId}`;
  const pathOf = (name: string): string => `/kept/${name}`;
  const existing = async (): Promise<Cache | undefined> =>
    (await caches.has(cacheName)) ? caches.open(cacheName) : undefined;

  return {
    async find(name) {
      const blob = await (await caches.match(pathOf(name), { cacheName }))?.blob();
      if (blob && !addresses.has(name)) addresses.set(name, URL.createObjectURL(blob));
      return addresses.get(name) ?? null;
    },
    async download(name, fileUrl) {
      // Opened first: after a sign-out in between, the copy goes into a cache that is gone.
      const cache = await caches.open(cacheName);
      const { data } = await sendRequest({ url: fileUrl, responseType: 'blob', timeout: 0 });
      await cache.put(pathOf(name), new Response(data as Blob));
    },
    async names() {
      const requests = (await (await existing())?.keys()) ?? [];
      return requests.map(({ url }) => url.slice(url.lastIndexOf('/') + 1));
    },
    async remove(name) {
      revoke(name);
      await (await existing())?.delete(pathOf(name));
    },
    async wipe() {
      [...addresses.keys()].forEach(revoke);
      await caches.delete(cacheName);
    },
  };
}
