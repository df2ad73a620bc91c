// The service worker of the production web client, bundled by `scripts/build_service_worker.ts`. It serves the files of one release
// from Cache Storage and handles no other request, so it never stores an API response or media.
//
// Installation checks each file against its hash. It fails, and is tried again later, if a server answers with a file of
// another release. The files of the previous release are deleted only on activation.

import {clientsClaim} from 'workbox-core';
import {cleanupOutdatedCaches, createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry} from 'workbox-precaching';
import {NavigationRoute, registerRoute} from 'workbox-routing';

/** Defined by the build. URLs are relative to this script. */
declare const PRECACHE_MANIFEST: PrecacheEntry[];

/** A global of service workers, whose type library cannot be combined with the DOM's. */
declare function skipWaiting(): Promise<void>;

precacheAndRoute(PRECACHE_MANIFEST);
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html')));
cleanupOutdatedCaches();
clientsClaim();

addEventListener('message', (event) => {
    if (event.data === 'activate') {
        void skipWaiting();
    }
});
