/* global BUILD -- { version, files, routes }, put in front of this file by build-web.mjs */

self.addEventListener('install', (event) => {
  event.waitUntil(
    caches
      .open(BUILD.version)
      .then((cache) => cache.addAll(BUILD.files))
      .then(() => self.skipWaiting()),
  );
});

// The build before this one stays, since an open page may still ask for its routes.
async function dropOldBuilds() {
  // The caches under user/ hold opened files, and are wiped at sign-out.
  const others = (await caches.keys()).filter(
    (name) => name !== BUILD.version && !name.startsWith('user/'),
  );
  await Promise.all(others.slice(0, -1).map((name) => caches.delete(name)));
}

self.addEventListener('activate', (event) => {
  event.waitUntil(dropOldBuilds().then(() => self.clients.claim()));
});

async function stored(path) {
  const options = { ignoreVary: true };
  const current = await caches.match(path, { ...options, cacheName: BUILD.version });
  return current ?? caches.match(path, options);
}

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin) return;
  if (pathname.startsWith('/api/')) return;

  // The server has pages of its own, such as a certificate's verification.
  const opensPage = request.mode === 'navigate';
  if (opensPage && !BUILD.routes.includes(pathname.split('/')[1])) return;

  event.respondWith(stored(opensPage ? '/' : pathname).then((hit) => hit ?? fetch(request)));
});
