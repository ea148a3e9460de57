// Keeps the app's own files, so that it opens with no network. It never keeps a reply of the API, or media.
// The build defines SHELL: the name of this build's cache, and the paths of its files.
/* global self, caches, SHELL */

const PREFIX = 'vlm-shell-';
const HOME = '/app/';
/** How long a page may take before the kept one is shown instead. */
const PATIENCE_MS = 4000;

const { version, paths } = SHELL;
const cacheName = PREFIX + version;

const kept = (path) => caches.match(path, { cacheName, ignoreVary: true });

/** The server's page first, so that an upgrade reaches everyone who can reach the server. */
async function page(request) {
  const fresh = fetch(request);
  const late = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  const response = await Promise.race([fresh, late]).catch(() => undefined);
  if (response && response.status < 500) return response;
  return (await kept(HOME)) ?? fresh;
}

self.addEventListener('install', (event) => {
  // Where the browser can, other requests do not even wake this worker.
  event
    .addRoutes?.([
      { condition: { urlPattern: `${HOME}*` }, source: 'fetch-event' },
      { condition: { urlPattern: '/*' }, source: 'network' },
    ])
    .catch(() => {});
  event.waitUntil(
    caches
      .open(cacheName)
      .then((cache) => cache.addAll([HOME, ...paths]))
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('activate', (event) => {
  const outdated = (name) => name.startsWith(PREFIX) && name !== cacheName;
  event.waitUntil(
    caches
      .keys()
      .then((names) => Promise.all(names.filter(outdated).map((name) => caches.delete(name))))
      .then(() => self.clients.claim()),
  );
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin) return;
  if (paths.includes(pathname)) event.respondWith(kept(pathname).then((file) => file ?? fetch(request)));
  else if (request.mode === 'navigate') event.respondWith(page(request));
});
