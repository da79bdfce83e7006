// Stores the web app's files, one cache for each version. scripts/build-worker.mjs bundles it as sw.js.
/// <reference lib="webworker" />
import { PrecacheController, PrecacheRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

import { type FilesReport, VERSION_PREFIX } from './messages';

declare const self: ServiceWorkerGlobalScope;
declare const BUILD: { version: string; files: { url: string; integrity: string }[] };

/** The app's pages. The API and the sign-in page are left to the server. */
const APP_PAGE = /^\/(app(\/[^.?]*)?)?(\?.*)?$/;

const cacheName = VERSION_PREFIX + BUILD.version;
const precache = new PrecacheController({
  cacheName,
  // The browser's own cache may hold a proxy's page under a file's name, which would fail its hash for good.
  plugins: [{ requestWillFetch: async ({ request }) => new Request(request, { cache: 'no-cache' }) }],
});
precache.addToCacheList(BUILD.files.map((file) => ({ ...file, revision: null })));

/** From the cache, or else from the server and into the cache. Rejects an answer that does not match its hash. */
function load(path: string, event: ExtendableEvent): Promise<Response> {
  const url = new URL(path, self.location.href);
  const params = { cacheKey: url.href, integrity: precache.getIntegrityForCacheKey(url.href) };
  return precache.strategy.handle({ request: new Request(url), event, params, url });
}

/** A version's files stay while any tab runs it, since that tab may yet load a part that it has not needed so far. */
async function removeUnusedVersions(): Promise<void> {
  const [names, { held = [] }] = await Promise.all([caches.keys(), navigator.locks.query()]);
  if (self.registration.installing || self.registration.waiting) return;
  const inUse = [cacheName, ...held.map(({ name }) => name)];
  const unused = names.filter((name) => name.startsWith(VERSION_PREFIX) && !inUse.includes(name));
  await Promise.all(unused.map((name) => caches.delete(name)));
}

async function checkFiles(event: ExtendableMessageEvent): Promise<void> {
  const loads = await Promise.allSettled(BUILD.files.map(({ url }) => load(url, event)));
  const cache = await caches.open(cacheName);
  const report: FilesReport = { version: BUILD.version, stored: (await cache.keys()).length === loads.length };
  event.source?.postMessage(report);
  await removeUnusedVersions();
}

self.addEventListener('install', (event) => void precache.install(event).then(() => self.skipWaiting()));
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('message', (event) => event.waitUntil(checkFiles(event)));

registerRoute(
  // With the cache cleared and a newer app on the server, the page fails its hash. It is shown, but not stored.
  new NavigationRoute(({ event, request }) => load('/app/index.html', event).catch(() => fetch(request)), {
    allowlist: [APP_PAGE],
  }),
);
registerRoute(new PrecacheRoute(precache));
registerRoute(/\/app\/(_expo|assets)\//, async ({ request }) => (await caches.match(request)) ?? fetch(request));
