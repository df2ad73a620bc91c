// The service worker of the production web client, bundled by `scripts/build_service_worker.ts`. It serves the files of one release
// from Cache Storage and handles no other request, so it never stores an API response or media.
//
// Installation checks each file against its hash. It fails, and is tried again later, if a server answers with a file of
// another release. The files of the previous release are deleted only on activation.

import {cleanupOutdatedCaches, createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry} from 'workbox-precaching';
import {NavigationRoute, registerRoute} from 'workbox-routing';

/** Defined by the build. URLs are relative to this script. */
declare const PRECACHE_MANIFEST: PrecacheEntry[];

// The type library of service workers cannot be combined with the DOM's, so these declare the globals in use.
declare function skipWaiting(): Promise<void>;
declare function addEventListener(type: 'activate', listener: (event: {waitUntil: (promise: Promise<void>) => void}) => void): void;
declare function addEventListener(type: 'message', listener: (event: {data: unknown; source: {id: string}}) => void): void;
declare const clients: {
    claim: () => Promise<void>;
    matchAll: () => Promise<Array<{id: string; url: string; navigate: (url: string) => Promise<unknown>}>>;
};

/** The tab that asked for the activation. It reloads itself, because `url` is only the address at which a tab was loaded. */
let requestingTabId: string | undefined;

/**
 * Reloads the other tabs of the previous release, which may not even have loaded their script yet.
 * A tab without a worker has loaded this release from the network, and is only claimed.
 */
async function takeOverTabs(): Promise<void> {
    const outdatedTabs = (await clients.matchAll()).filter((tab) => tab.id !== requestingTabId);
    await clients.claim();

    // A navigation waits for the activation, so it must not be awaited. With a fragment, it would not reload.
    void Promise.allSettled(outdatedTabs.map((tab) => tab.navigate(tab.url.replace(/#.*/, ''))));
}

precacheAndRoute(PRECACHE_MANIFEST);
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html')));
cleanupOutdatedCaches();

addEventListener('activate', (event) => event.waitUntil(takeOverTabs()));
addEventListener('message', (event) => {
    if (event.data === 'activate') {
        requestingTabId = event.source.id;
        void skipWaiting();
    }
});
