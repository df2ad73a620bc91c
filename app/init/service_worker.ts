// The service worker of the production web client, bundled by `scripts/build_service_worker.ts`. It serves the client's files
// from Cache Storage and handles no other request, so it never stores an API response or media.
//
// Installation checks each file against its hash. It fails, and is tried again later, if a server answers with a file of
// another release. Activation reloads no tab, since one may be in a call. So it keeps the previous release's bundles and assets.

import {cleanupOutdatedCaches, PrecacheController, PrecacheRoute, type PrecacheEntry} from 'workbox-precaching';
import {NavigationRoute, registerRoute} from 'workbox-routing';

type LifecycleEvent = {waitUntil: (promise: Promise<unknown>) => void};

/** Defined by the build. URLs are relative to this script. */
declare const PRECACHE_MANIFEST: PrecacheEntry[];

// The type library of service workers cannot be combined with the DOM's, so these declare the globals in use.
declare function skipWaiting(): Promise<void>;
declare function addEventListener(type: 'install' | 'activate', listener: (event: LifecycleEvent) => void): void;
declare function addEventListener(type: 'message', listener: (event: {data: unknown}) => void): void;
declare const clients: {claim: () => Promise<void>};

const PREVIOUS_RELEASE_CACHE_NAME = 'chancery.previous_release';

/** Metro puts a content hash in the name of each file in these directories. */
const BUNDLED_FILE_PREFIXES = ['_expo/', 'assets/'].map((directory) => new URL(directory, location.href).href);

const precache = new PrecacheController();

function isBundledFile({url}: Request): boolean {
    return BUNDLED_FILE_PREFIXES.some((prefix) => url.startsWith(prefix));
}

/** Copies the files that are not part of this release out of the precache, and deletes those of the release before. */
async function keepPreviousRelease(): Promise<void> {
    await caches.delete(PREVIOUS_RELEASE_CACHE_NAME);
    const source = await caches.open(precache.strategy.cacheName);
    const target = await caches.open(PREVIOUS_RELEASE_CACHE_NAME);
    const previousRequests = (await source.keys()).filter((request) => isBundledFile(request) && !precache.getCacheKeyForURL(request.url));
    for (const request of previousRequests) {
        const response = await source.match(request);
        if (response) {
            await target.put(request, response);
        }
    }
}

async function activateRelease(event: LifecycleEvent): Promise<void> {
    await clients.claim();
    await keepPreviousRelease();
    await precache.activate(event);
}

precache.addToCacheList(PRECACHE_MANIFEST);
registerRoute(new PrecacheRoute(precache));
registerRoute(({request}) => isBundledFile(request), async ({request}) => await caches.match(request) ?? fetch(request));
registerRoute(new NavigationRoute(precache.createHandlerBoundToURL('index.html')));
cleanupOutdatedCaches();

addEventListener('install', (event) => event.waitUntil(precache.install(event)));
addEventListener('activate', (event) => event.waitUntil(activateRelease(event)));
addEventListener('message', (event) => {
    if (event.data === 'activate') {
        void skipWaiting();
    }
});
