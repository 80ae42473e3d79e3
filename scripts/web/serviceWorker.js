import { PrecacheController, PrecacheRoute } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';

const release = new PrecacheController();
release.addToCacheList(self.__WB_MANIFEST);

// A new release takes over as soon as all of it is stored. Tabs that are open go on running the one they loaded, so
// its files stay in the cache until no such tab can be left.
self.addEventListener('install', (event) => {
  event.waitUntil(release.install(event).then(() => self.skipWaiting()));
});
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

async function dropOlderReleases(event) {
  const tabs = await self.clients.matchAll({ includeUncontrolled: true });
  const isOnlyTab = tabs.every(({ id }) => id === event.resultingClientId);
  // A release that is still arriving shares the cache, and would lose what it has fetched.
  const { installing, waiting } = self.registration;
  if (isOnlyTab && !installing && !waiting) await release.activate(event);
}

self.addEventListener('fetch', (event) => {
  if (event.request.mode === 'navigate') event.waitUntil(dropOlderReleases(event));
});

registerRoute(new PrecacheRoute(release));

// Names under these two folders carry a hash of the content, so a stored copy is never stale.
registerRoute(
  ({ url }) => url.pathname.startsWith('/_expo/'),
  async ({ request }) => (await caches.match(request, { ignoreVary: true })) ?? fetch(request),
);
// Assets too large to fetch on the chance that they are needed: the Chinese fonts of the PDF.
registerRoute(
  ({ url }) => url.pathname.startsWith('/assets/'),
  new CacheFirst({ cacheName: 'large-assets' }),
);
